import { router, useLocalSearchParams } from 'expo-router'
import { useRef, useState } from 'react'
import type { ReactNode } from 'react'

import { reasonField } from '@film-crew/domain/closing/closing-contract'
import { formatPeriod } from '@film-crew/domain/periods/period'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { useLeaveGuard } from '@/hooks/use-leave-guard.ts'
import { useRead } from '@/hooks/use-read.ts'
import { announce } from '@/lib/prompts.ts'

export function ReopenScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const periods = useRead('periods', {}).remembered?.periods
  const period = periods?.find((one) => one.id === id)
  const [reason, setReason] = useState('')
  const [error, setError] = useState<string>()
  const { send, sending, problem } = useDirectOp()
  const saved = useRef(false)
  useLeaveGuard(reason !== '', saved)

  async function reopen(): Promise<void> {
    const issue = reasonField.safeParse(reason).error?.issues[0]
    setError(issue?.message)
    if (issue || sending || !(await send('period.reopen', { id, reason })))
      return
    saved.current = true
    announce('Period reopened')
    router.dismissTo('/admin/closing')
  }

  return (
    <FormPage
      title="Reopen period"
      subtitle={period && formatPeriod(period)}
      submitLabel={sending ? 'Reopening…' : 'Reopen period'}
      saving={sending}
      problem={problem}
      onSubmit={reopen}
    >
      <Notice
        icon="warning-outline"
        tone="warn"
        label="Files already downloaded may no longer match"
        detail="Its days will count as they stand now, and crew can change them. If it has been paid, correct the day instead: the difference goes to the next period."
      />
      <TextField
        label="Reason"
        autoFocus
        value={reason}
        error={error}
        onChangeText={(text) => {
          setReason(text)
          setError(undefined)
        }}
        onSubmitEditing={() => void reopen()}
      />
    </FormPage>
  )
}

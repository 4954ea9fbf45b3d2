import { useState } from 'react'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { asDayEntry, reasonError, requestFor } from '@/lib/hours/day-entry.ts'
import { REQUEST_PATH } from '@/lib/navigate.ts'
import { newId } from '@/lib/new-id'
import { announce } from '@/lib/prompts.ts'
import { describeEntry } from '@/lib/queue/queue-entry.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import type { DayEntry } from '@/lib/hours/logged-days.ts'
import { CLOSED_LOOK } from './closed-look.ts'
import { ReasonField } from './reason-field.tsx'

const TITLE = 'Ask the office'

function RequestForm({ entry }: { entry: DayEntry }): ReactNode {
  const given = entry.payload.reason ?? ''
  const [reason, setReason] = useState(given)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: reason !== given })
  const error = reasonError('request', reason)
  const refusal = entry.failure?.message

  async function send(): Promise<void> {
    setTried(true)
    if (error) return
    const isSaved = await submit({
      ...requestFor(entry, { id: newId(), reason }),
      about: entry.about,
      formPath: entry.type === 'workday.save' ? '/hours/day' : REQUEST_PATH,
    })
    if (isSaved) announce('Asked the office. Its answer will show in Hours')
  }

  return (
    <FormPage
      title={TITLE}
      submitLabel={TITLE}
      saving={saving}
      problem={problem === refusal ? undefined : problem}
      onSubmit={send}
    >
      <Notice
        {...CLOSED_LOOK}
        label={[describeEntry(entry), entry.about].filter(Boolean).join(' · ')}
        detail={refusal}
      />
      <ReasonField
        kind="request"
        reason={reason}
        error={tried ? error : undefined}
        onChange={setReason}
      />
    </FormPage>
  )
}

/** Turns a save or delete that a closed period refused into a request, as it was typed. */
export function RequestScreen(): ReactNode {
  const entry = useRetriedEntry(
    'workday.save',
    'workday.delete',
    'request.create',
  )
  if (entry) return <RequestForm entry={asDayEntry(entry)} />
  return (
    <Page title={TITLE} blue>
      <NothingHere icon="cloud-done-outline" message="This is settled." />
    </Page>
  )
}

import { useState } from 'react'

import type { TimesheetQuery } from '@film-crew/domain/hours/hours-contract'

import { exportFile } from '@/lib/exports/export-file.ts'
import { dayEntriesOf } from '@/lib/hours/logged-days.ts'
import { explainMissing, unsentWithin } from '@/lib/hours/unsent-days.ts'
import { announceProblem, ask } from '@/lib/prompts.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { shareFile } from '@/lib/share-file'

interface TimesheetSharing {
  share: (query: Omit<TimesheetQuery, 'format'>, title: string) => Promise<void>
  isPreparing: boolean
}

export function useShareTimesheet(): TimesheetSharing {
  const { api, outbox, stored } = useSignedIn()
  const [isPreparing, setPreparing] = useState(false)

  const share: TimesheetSharing['share'] = async (query, title) => {
    if (isPreparing) return
    const entries = dayEntriesOf(outbox.contents.get().entries, stored.userId)
    const missing = explainMissing(unsentWithin(entries, query))
    const format = await ask({
      title: missing ? 'Share an incomplete timesheet?' : 'Share timesheet',
      message: missing ? `${title}. ${missing}` : title,
      answers: [
        { value: 'pdf', label: 'PDF, to sign' },
        { value: 'xlsx', label: 'Excel workbook', kind: 'secondary' },
        { value: 'csv', label: 'CSV, for other programs', kind: 'secondary' },
      ],
    })
    if (!format) return
    setPreparing(true)
    try {
      const bytes = await api
        .download('/timesheet', { ...query, format })
        .finally(() => setPreparing(false))
      await shareFile({ ...exportFile(format, [title]), bytes })
    } catch (error) {
      announceProblem(error)
    }
  }
  return { share, isPreparing }
}

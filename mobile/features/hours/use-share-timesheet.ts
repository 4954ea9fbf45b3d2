import { useState } from 'react'

import { foldText } from '@film-crew/domain/text'
import type { TimesheetQuery } from '@film-crew/domain/hours/hours-contract'

import { dayEntriesOf } from '@/lib/hours/logged-days.ts'
import { explainMissing, unsentWithin } from '@/lib/hours/unsent-days.ts'
import { announceProblem, ask } from '@/lib/prompts.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { shareFile } from '@/lib/share-file'

const FORMATS = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
}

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
        { value: 'csv', label: 'CSV, for a spreadsheet', kind: 'secondary' },
      ],
    })
    if (!format) return
    setPreparing(true)
    try {
      const bytes = await api
        .download('/timesheet', { ...query, format })
        .finally(() => setPreparing(false))
      const name = foldText(`timesheet ${title}`)
        .replace(/[^a-z\d]+/g, '-')
        .slice(0, 80)
      await shareFile({ ...FORMATS[format], name: `${name}.${format}`, bytes })
    } catch (error) {
      announceProblem(error)
    }
  }
  return { share, isPreparing }
}

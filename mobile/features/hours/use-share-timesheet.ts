import { foldText } from '@film-crew/domain/text'
import type { TimesheetQuery } from '@film-crew/domain/hours/hours-contract'

import { announceProblem, ask } from '@/lib/prompts.ts'
import { isUnsent } from '@/lib/queue/use-queue.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
import { shareFile } from '@/lib/share-file'
import { useDayEntries } from './use-logged-days.ts'

const FORMATS = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
}

export function useShareTimesheet(): (
  query: Omit<TimesheetQuery, 'format'>,
  title: string,
) => Promise<void> {
  const { api } = useSignedIn()
  const hasUnsent = useDayEntries().some(isUnsent)

  return async (query, title) => {
    const format = await ask({
      title: 'Share timesheet',
      message: hasUnsent
        ? `${title}. Entries that are still waiting will not be on it.`
        : title,
      answers: [
        { value: 'pdf', label: 'PDF, to sign' },
        { value: 'csv', label: 'CSV, for a spreadsheet', kind: 'secondary' },
      ],
    })
    if (!format) return
    try {
      const bytes = await api.download('/timesheet', { ...query, format })
      const name = foldText(`timesheet ${title}`)
        .replace(/[^a-z\d]+/g, '-')
        .slice(0, 80)
      await shareFile({ ...FORMATS[format], name: `${name}.${format}`, bytes })
    } catch (error) {
      announceProblem(error)
    }
  }
}

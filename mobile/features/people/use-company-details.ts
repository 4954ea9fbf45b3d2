import { COMPANY_ID } from '@film-crew/domain/accounts/company'
import type { CompanyDetails } from '@film-crew/domain/accounts/company'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { applyEntries } from '@/lib/queue/apply-entries.ts'
import type { Reading } from '@/hooks/use-read.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

/** The company as last read, waiting entries included. */
export function useCompanyDetails(): {
  reading: Reading<unknown>
  company: CompanyDetails | undefined
  entries: QueueEntry[]
} {
  const reading = useRead('company', {})
  const entries = useQueued('company.save')
  const stored = reading.remembered
  const [company] = applyEntries(
    stored ? [{ ...stored, id: COMPANY_ID }] : [],
    entries,
    {
      'company.save': {
        idOf: () => COMPANY_ID,
        apply: (before, { payload }) => before && { ...before, ...payload },
      },
    },
  )
  return { reading, company, entries }
}

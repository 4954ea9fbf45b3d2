import { formatDate } from '@film-crew/domain/calendar'
import { baseOf } from '@film-crew/domain/corrections'
import {
  DOCUMENT_NAMES,
  DOCUMENT_RECORD,
} from '@film-crew/domain/fleet/documents'
import type {
  DocumentKind,
  VehicleDocument,
} from '@film-crew/domain/fleet/documents'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { documentsAfter } from '@/lib/fleet/vehicle-entries.ts'
import { ask, askToConfirm } from '@/lib/prompts.ts'
import type { Answer } from '@/lib/prompts.ts'
import { useQueueContents, useSaveEntry } from '@/hooks/use-queue.ts'
import { openFleetForm } from '../fleet-routes.ts'

interface DocumentActions {
  file: () => void
  setRequired: (required: boolean) => Promise<void>
  offerChanges: (document: VehicleDocument, isCurrent: boolean) => Promise<void>
}

const CHANGES: Answer<'correct' | 'remove' | 'waive'>[] = [
  { value: 'correct', label: 'Correct', kind: 'secondary' },
  { value: 'waive', label: 'Mark as not required', kind: 'secondary' },
  { value: 'remove', label: 'Remove', kind: 'secondary' },
]

export function useDocumentActions(
  { id: vehicleId, plate: about }: Vehicle,
  kind: DocumentKind,
  today: string,
): DocumentActions {
  const save = useSaveEntry()
  const { entries } = useQueueContents()

  async function setRequired(required: boolean): Promise<void> {
    const payload = { vehicleId, kind, required }
    await save({ type: 'document.require', payload, about })
  }

  async function offerChanges(
    document: VehicleDocument,
    isCurrent: boolean,
  ): Promise<void> {
    const { id, expiresOn } = document
    const title = `${DOCUMENT_NAMES[kind]} until ${formatDate(expiresOn)}`
    const answers = CHANGES.filter(
      ({ value }) => isCurrent || value !== 'waive',
    )
    const answer = await ask({ title, answers })
    if (answer === 'correct')
      openFleetForm('document', { vehicleId, kind, documentId: id })
    if (answer === 'waive') await setRequired(false)
    if (answer !== 'remove') return
    const confirmed = await askToConfirm({
      title: 'Remove this document?',
      message: `${title}. Remove one only if it was filed by mistake; a renewal keeps the old one.`,
      label: 'Remove document',
      kind: 'danger',
    })
    const [shown = document] = documentsAfter(entries, [document], today)
    const base = baseOf(DOCUMENT_RECORD, shown)
    if (confirmed)
      await save({ type: 'document.remove', payload: { id, base }, about })
  }

  return {
    file: () => openFleetForm('document', { vehicleId, kind }),
    setRequired,
    offerChanges,
  }
}

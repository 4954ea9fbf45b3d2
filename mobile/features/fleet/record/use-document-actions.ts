import { baseOf } from '@film-crew/domain/corrections'
import {
  DOCUMENT_RECORD,
  formatDocument,
} from '@film-crew/domain/fleet/documents'
import type {
  DocumentLabel,
  VehicleDocument,
} from '@film-crew/domain/fleet/documents'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { ask, askToConfirm } from '@/lib/prompts.ts'
import type { Answer } from '@/lib/prompts.ts'
import { useSaveEntry } from '@/hooks/use-queue.ts'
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
  { kind, title: ownTitle }: DocumentLabel,
): DocumentActions {
  const save = useSaveEntry()

  async function setRequired(required: boolean): Promise<void> {
    if (kind === 'other') return
    const payload = { vehicleId, kind, required }
    await save({ type: 'document.require', payload, about })
  }

  async function offerChanges(
    document: VehicleDocument,
    isCurrent: boolean,
  ): Promise<void> {
    const { id } = document
    const title = formatDocument(document)
    const answers = CHANGES.filter(
      ({ value }) => (isCurrent && kind !== 'other') || value !== 'waive',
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
    const base = baseOf(DOCUMENT_RECORD, document)
    if (confirmed)
      await save({ type: 'document.remove', payload: { id, base }, about })
  }

  return {
    file: () =>
      openFleetForm('document', {
        vehicleId,
        kind,
        title: ownTitle || undefined,
      }),
    setRequired,
    offerChanges,
  }
}

import { spellDate } from '@film-crew/domain/calendar'
import { DOCUMENT_NAMES } from '@film-crew/domain/fleet/documents'
import type {
  DocumentKind,
  VehicleDocument,
} from '@film-crew/domain/fleet/documents'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { announceProblem, ask, askToConfirm } from '@/lib/prompts.ts'
import type { Answer } from '@/lib/prompts.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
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
): DocumentActions {
  const { outbox } = useSignedIn()

  function setRequired(required: boolean): Promise<void> {
    const payload = { vehicleId, kind, required }
    return outbox
      .add({ type: 'document.require', payload, about })
      .catch(announceProblem)
  }

  async function offerChanges(
    { id, expiresOn }: VehicleDocument,
    isCurrent: boolean,
  ): Promise<void> {
    const title = `${DOCUMENT_NAMES[kind]} until ${spellDate(expiresOn)}`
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
    if (confirmed) {
      await outbox
        .add({ type: 'document.remove', payload: { id }, about })
        .catch(announceProblem)
    }
  }

  return {
    file: () => openFleetForm('document', { vehicleId, kind }),
    setRequired,
    offerChanges,
  }
}

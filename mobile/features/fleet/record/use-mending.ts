import { baseOf } from '@film-crew/domain/corrections'
import { EVENT_RECORD } from '@film-crew/domain/fleet/events'
import { isEvent, readingsOf } from '@film-crew/domain/fleet/history'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import { excerptOf } from '@film-crew/domain/text'
import type { EventEntry, HistoryEntry } from '@film-crew/domain/fleet/history'

import { useSaveEntry } from '@/hooks/use-queue.ts'
import { ask, askToConfirm } from '@/lib/prompts.ts'
import { openFleetForm } from '../fleet-routes.ts'

interface Mend {
  label: string
  run: () => unknown
}

function readingMends(entry: HistoryEntry, plate: string): Mend[] {
  return readingsOf(entry).flatMap(({ id: readingId, km, voided }, index) => {
    const side =
      entry.kind === 'trip' ? ` at the ${index === 0 ? 'start' : 'end'}` : ''
    const params = { readingId, km, plate }
    const correct = {
      label: `Correct ${formatKm(km)}${side}`,
      run: () =>
        openFleetForm('correct', {
          ...params,
          voided: voided ? 'yes' : undefined,
        }),
    }
    const voidIt = {
      label: `Void ${formatKm(km)}`,
      run: () => openFleetForm('void', params),
    }
    return voided || side ? [correct] : [correct, voidIt]
  })
}

/** What a tap on a history entry offers. Undefined when nothing of it can be mended. */
export function useMending(
  entry: HistoryEntry,
  vehicleId: string,
  plate: string,
): (() => Promise<void>) | undefined {
  const save = useSaveEntry()
  const { id } = entry

  async function removeEvent(event: EventEntry): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Remove this event?',
      message: `${excerptOf(event.text)}. Its reading and cost no longer count.`,
      label: 'Remove event',
      kind: 'danger',
    })
    const payload = { id, base: baseOf(EVENT_RECORD, event) }
    if (confirmed) await save({ type: 'event.remove', payload, about: plate })
  }

  function findMends(): Mend[] {
    if (isEvent(entry)) {
      return entry.removed
        ? []
        : [
            {
              label: 'Correct',
              run: () => openFleetForm('event', { vehicleId, eventId: id }),
            },
            { label: 'Remove', run: () => removeEvent(entry) },
          ]
    }
    if (entry.kind !== 'trip') return readingMends(entry, plate)
    const undo = {
      label: 'Undo this take',
      run: () =>
        openFleetForm('void', {
          tripId: id,
          returnedAt: entry.returnedAt ?? undefined,
          plate,
        }),
    }
    return entry.undone ? [] : [...readingMends(entry, plate), undo]
  }

  const mends = findMends()
  if (mends.length === 0) return undefined
  return async () => {
    const chosen = await ask({
      title: 'Is something wrong?',
      answers: mends.map(({ label }, index) => ({
        value: String(index),
        label,
        kind: 'secondary',
      })),
    })
    if (chosen) await mends[Number(chosen)]?.run()
  }
}

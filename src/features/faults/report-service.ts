import { FAULT_STATES } from '@film-crew/domain/faults/fault-contract'
import { brokenRule } from '@film-crew/domain/refusal'
import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { OpPayload } from '@film-crew/domain/ops'

import {
  amendHappening,
  happenedAt,
  recordHappening,
} from '#/features/fleet/history-service.ts'
import { alreadySaved } from '#/features/fleet/vehicle-service.ts'
import { requireOwner } from '#/features/photos/owner-service.ts'
import { claimPhotos } from '#/features/photos/photo-service.ts'
import { markItemAsReported } from '#/features/warehouse/gear-service.ts'
import type { UserScope } from '#/lib/company.ts'
import { insertFault, selectFault, updateFault } from './fault-store.ts'

export async function reportFault(
  scope: UserScope,
  entry: OpPayload<'fault.create'>,
): Promise<void> {
  const { db, user } = scope
  const { id, targetType, targetId, plate, severity, text } = entry
  const target = await requireOwner(scope, targetType, targetId, plate)
  const stored = await selectFault(db, id)
  if (
    stored?.targetId === target.id &&
    stored.text === text &&
    stored.severity === severity
  )
    return
  if (stored) throw alreadySaved('fault')

  const at = happenedAt(scope, entry.at)
  const photoIds = await claimPhotos(
    scope,
    target,
    entry.photoIds ?? [],
    'attached',
  )
  const report = { severity, text, photoIds, state: 'open' } as const
  await insertFault(db, {
    ...report,
    id,
    targetType,
    targetId: target.id,
    reporterId: user.id,
    createdAt: at,
    changes: [],
  })
  if (targetType === 'item') await markItemAsReported(scope, target.id, entry)
  if (targetType === 'vehicle') {
    const happening = { kind: 'fault', ...report } as const
    await recordHappening(scope, target.id, happening, { id, at })
  }
}

/** A fault only moves forward. Naming its present state again adds a note. */
export async function advanceFault(
  scope: UserScope,
  entry: OpPayload<'fault.update'>,
  stored: Fault,
): Promise<void> {
  const { db, user } = scope
  const { id, state } = entry
  const note = entry.note ?? ''
  if (FAULT_STATES.indexOf(state) < FAULT_STATES.indexOf(stored.state)) {
    throw brokenRule(
      'fault_moved_on',
      `This fault is already ${stored.state === 'fixing' ? 'being fixed' : 'closed'}`,
    )
  }
  if (state === stored.state && !note) return

  const at = happenedAt(scope, entry.at)
  const who = { userId: user.id, userName: user.name }
  await updateFault(db, id, {
    state,
    changes: [...stored.changes, { ...who, state, note, at: at.toISOString() }],
  })
  if (stored.targetType !== 'vehicle') return
  await amendHappening(scope, id, { state })
  await recordHappening(
    scope,
    stored.targetId,
    { kind: 'fault_change', faultId: id, text: stored.text, state, note },
    { at },
  )
}

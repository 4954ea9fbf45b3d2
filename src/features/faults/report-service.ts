import { FAULT_STATES } from '@film-crew/domain/faults/fault-contract'
import { alreadySaved, brokenRule } from '@film-crew/domain/refusal'
import type {
  Fault,
  FaultChange,
  FaultReport,
} from '@film-crew/domain/faults/fault-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { requireOwner } from '#/features/photos/owner-service.ts'
import { claimPhotos } from '#/features/photos/photo-service.ts'
import { removePhoto } from '#/features/photos/upload-service.ts'
import { happenedAt } from '#/lib/company.ts'
import type { PhotoOwner } from '#/features/photos/owner-service.ts'
import type { UserScope } from '#/lib/company.ts'
import {
  insertFault,
  removeFaultPhoto,
  selectFault,
  updateFault,
} from './fault-store.ts'

/** What a feature provides so that its records can have faults. */
export interface FaultTarget extends PhotoOwner {
  onFaultReported?: (
    scope: UserScope,
    targetId: string,
    report: FaultReport & { photoIds: string[] },
  ) => Promise<void>
  onFaultChanged?: (
    scope: UserScope,
    fault: Fault,
    change: FaultChange,
  ) => Promise<void>
}
export type FaultTargets = Record<OwnerType, FaultTarget>

export async function reportFault(
  scope: UserScope,
  targets: FaultTargets,
  entry: OpPayload<'fault.create'>,
): Promise<void> {
  const { db, user } = scope
  const { id, targetType, targetId, plate, severity, text } = entry
  const target = await requireOwner(scope, targets, targetType, {
    id: targetId,
    plate,
  })
  const stored = await selectFault(db, id)
  if (
    stored?.targetId === target.id &&
    stored.text === text &&
    stored.severity === severity
  )
    return
  if (stored) throw alreadySaved('fault')

  const at = happenedAt(scope, entry.at)
  const { photoIds, pdfNames } = await claimPhotos(
    scope,
    target,
    entry,
    'attached',
  )
  if (Object.keys(pdfNames).length > 0)
    throw brokenRule('pdf_on_fault', 'A fault takes photos, not PDFs')
  await insertFault(db, {
    id,
    severity,
    text,
    photoIds,
    state: 'open',
    targetType,
    targetId: target.id,
    reporterId: user.id,
    createdAt: at,
    changes: [],
  })
  await targets[targetType].onFaultReported?.(scope, target.id, {
    ...entry,
    photoIds,
  })
}

/** A fault moves forward, or from closed back to open. Naming its present state again adds a note. */
export async function moveFault(
  scope: UserScope,
  targets: FaultTargets,
  entry: OpPayload<'fault.update'>,
  stored: Fault,
): Promise<void> {
  const { db, user } = scope
  const { id, state } = entry
  const note = entry.note ?? ''
  const reopens = stored.state === 'closed' && state === 'open'
  if (
    !reopens &&
    FAULT_STATES.indexOf(state) < FAULT_STATES.indexOf(stored.state)
  ) {
    throw brokenRule(
      'fault_moved_on',
      `This fault is already ${stored.state === 'fixing' ? 'being fixed' : 'closed'}`,
    )
  }
  if (state === stored.state && !note) return

  const at = happenedAt(scope, entry.at).toISOString()
  const change = { userId: user.id, userName: user.name, state, note, at }
  await updateFault(db, id, { state, changes: [...stored.changes, change] })
  await targets[stored.targetType].onFaultChanged?.(scope, stored, change)
}

/** From its owner, and from any fault that shows it. */
export async function removePhotoEverywhere(
  scope: UserScope,
  targets: FaultTargets,
  id: string,
): Promise<void> {
  await removeFaultPhoto(scope.db, await removePhoto(scope, targets, id), id)
}

import { noSuch } from '@film-crew/domain/refusal'
import { excerptOf } from '@film-crew/domain/text'
import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { Owner } from '@film-crew/domain/photos/photo-contract'

import { requireOwnerPermission } from '#/features/photos/photo-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  selectClosedFaults,
  selectFault,
  selectFirstOpenFaults,
  selectOpenFaults,
} from './fault-store.ts'

const FAULTS_SHOWN = 30

/** Those that are not closed: urgent ones first, then the newest. */
export function listOpenFaults({ db }: Scope, target: Owner): Promise<Fault[]> {
  return selectOpenFaults(db, target, FAULTS_SHOWN)
}

export async function listFaults(
  scope: Scope,
  target: Owner,
): Promise<{ openFaults: Fault[]; closedFaults: Fault[] }> {
  return {
    openFaults: await listOpenFaults(scope, target),
    closedFaults: await selectClosedFaults(scope.db, target, FAULTS_SHOWN),
  }
}

/** By the id of each target that has one: the first of its open faults, with the start of its text. */
export async function findOpenFaultOfEach(
  { db }: Scope,
  type: Owner['type'],
  ids: string[],
): Promise<Map<string, Pick<Fault, 'id' | 'severity' | 'text'>>> {
  const faults = await selectFirstOpenFaults(db, type, ids)
  return new Map(
    faults.map(({ targetId, ...one }) => [
      targetId,
      { ...one, text: excerptOf(one.text) },
    ]),
  )
}

export async function requireFault(
  scope: UserScope,
  id: string,
  options?: { lock: boolean },
): Promise<Fault> {
  const found = await selectFault(scope.db, id, options)
  if (!found) throw noSuch('Fault')
  requireOwnerPermission(scope, found.targetType)
  return found
}

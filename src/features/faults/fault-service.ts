import { noSuch } from '@film-crew/domain/refusal'
import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { Owner } from '@film-crew/domain/photos/photo-contract'

import { requireOwnerPermission } from '#/features/photos/photo-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { selectFault, selectOpenFaults } from './fault-store.ts'

const OPEN_FAULTS_SHOWN = 30

/** Those that are not closed: urgent ones first, then the newest. */
export function listOpenFaults({ db }: Scope, target: Owner): Promise<Fault[]> {
  return selectOpenFaults(db, target, OPEN_FAULTS_SHOWN)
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

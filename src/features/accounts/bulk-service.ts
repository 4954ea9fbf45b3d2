import type { BulkStatement } from '#/db/bulk-write.ts'
import type { ActorScope } from '#/lib/company.ts'
import { actionRowStatements } from './bulk-store.ts'

/** Lines for the history of a person or a shoot. */
export interface RecordActions {
  recordId: string
  texts: string[]
}

export function actionStatements(
  { user, now }: ActorScope,
  actions: RecordActions[],
): BulkStatement[] {
  return actionRowStatements(
    actions.flatMap(({ recordId, texts }) =>
      texts.map((text) => ({ recordId, text, userId: user?.id, at: now })),
    ),
  )
}

import { isCheckpointDue, selectDueChores } from './embedded/maintenance.ts'
import {
  clearAbandonedSlices,
  finishLongWrites,
  nextSlicePosition,
} from './long-write.ts'
import type { OpenDatabase } from './database.ts'

/** The embedded database has neither autovacuum nor a checkpointer. Returns what it did. */
export async function tidyDatabase(
  { pool, isEmbedded, isBorrowed }: OpenDatabase,
  beforeChore: () => Promise<void> = () => Promise.resolve(),
): Promise<string[]> {
  if (!isEmbedded) return []
  const done: string[] = []
  async function run(chore: string): Promise<void> {
    await beforeChore()
    await pool.query(chore)
    done.push(chore)
  }
  await clearAbandonedSlices(pool)
  // A command beside a server only analyzes. The server does the slower chores in a pause.
  for (const chore of await selectDueChores(pool))
    if (!isBorrowed || chore.startsWith('analyze')) await run(chore)
  if (!isBorrowed && (await isCheckpointDue(pool))) await run('checkpoint')
  return done
}

/** Call the result every second or so. It finishes a long write that has not moved since the last call. */
export function watchLongWrites({
  pool,
  isEmbedded,
}: OpenDatabase): () => Promise<void> {
  let lastPosition: string | null = null
  return async () => {
    if (!isEmbedded) return
    const position = await nextSlicePosition(pool)
    if (position && position === lastPosition) await finishLongWrites(pool)
    lastPosition = position
  }
}

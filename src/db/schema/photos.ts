import { sql } from 'drizzle-orm'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { person } from './accounts.ts'
import { instant } from './columns.ts'

export const photo = pgTable(
  'photo',
  {
    id: uuid().primaryKey(),
    ownerType: text().$type<OwnerType>().notNull(),
    ownerId: uuid().notNull(),
    /** Held for an op that has yet to come, attached to a fault, document or event, shown on the owner itself, or removed. */
    place: text().$type<'held' | 'attached' | 'shown' | 'removed'>().notNull(),
    /** Null for an image. */
    pdfName: text(),
    userId: uuid()
      .notNull()
      .references(() => person.id),
    takenAt: instant().notNull(),
  },
  (table) => [
    index('photo_shown_by_owner')
      .on(table.ownerId, table.takenAt)
      .where(sql`${table.place} = 'shown'`),
  ],
)

import type { Stamp } from '@career/rules/learner/events';
import { index, integer, json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** An event's place in the log's order. */
export type Position = Pick<Stamp, 'at' | 'device' | 'seq' | 'id'>;

export function instant() {
  return timestamp({ withTimezone: true }).notNull();
}

/** The snapshot lives in this row, so that one lock orders every change to a learner. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  keyHash: text().notNull().unique(),
  timezone: text().notNull(),
  createdAt: instant(),
  /** JSON, kept as text so that it can be sent without being parsed. */
  snapshot: text().notNull(),
  snapshotVersion: integer().notNull(),
  /** The last event in the snapshot. */
  foldedThrough: json().$type<Position>(),
});

export type User = Pick<typeof users.$inferSelect, 'id' | 'timezone' | 'createdAt'>;

/** Every other table has this column, so deleting a user deletes all their rows. */
export function owner() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), createdAt: instant() },
  (table) => [index('sessions_user').on(table.userId)],
);

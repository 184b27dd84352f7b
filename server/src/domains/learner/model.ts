import type { LearnerEvent } from '@career/rules/learner/events';
import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/model';

/** Append-only. `json` and not `jsonb`, which would reorder keys and cost more to write. */
export const events = pgTable(
  'events',
  { userId: owner(), id: uuid().notNull(), body: json().$type<LearnerEvent>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/model';

/** A plan's weeks and progress are in the log and the snapshot. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    roleId: uuid().notNull(),
    /** The report that it was built from. */
    reportId: uuid().notNull(),
    startDate: date().notNull(),
    status: text().$type<'active' | 'archived'>().notNull(),
  },
  (table) => [
    index('plans_user').on(table.userId),
    uniqueIndex('plans_one_active')
      .on(table.userId)
      .where(sql`status = 'active'`),
  ],
);

export type StoredPlan = typeof plans.$inferSelect;

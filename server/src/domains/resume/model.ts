import type { ResumeInput } from '@career/rules/api/requests';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from '../account/model';

export const resumes = pgTable(
  'resumes',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    source: text().$type<ResumeInput['source']>().notNull(),
    rawText: text().notNull(),
    textHash: text().notNull(),
    uploadedAt: instant(),
  },
  (table) => [unique('resumes_text').on(table.userId, table.textHash)],
);

export type Resume = typeof resumes.$inferSelect;

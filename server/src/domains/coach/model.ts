import type { Feedback } from '@career/rules/coach/feedback';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from '../account/model';

/** A model's grade cannot be worked out again, so it waits here for the answer's event. */
export const modelGrades = pgTable(
  'model_grades',
  {
    userId: owner(),
    attemptId: uuid().notNull(),
    /** Of the item and the answer, so that a grade serves only what it was given for. */
    answerHash: text().notNull(),
    feedback: json().$type<Feedback>().notNull(),
    /** The counterpart's last line, in a roleplay. */
    reply: text(),
    createdAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.attemptId, table.answerHash] })],
);

export type ModelGrade = Pick<typeof modelGrades.$inferSelect, 'feedback' | 'reply'>;

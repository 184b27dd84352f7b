import type { Answer } from '@career/rules/learner/events';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { sha256 } from '../../core/digest';
import { type ModelGrade, modelGrades } from './model';

export interface WrittenAttempt {
  attemptId: string;
  itemId: string;
  answer: Exclude<Answer, { kind: 'choice' }>;
}

function hashOfAnswer({ itemId, answer }: WrittenAttempt): string {
  const texts = answer.kind === 'rewrite' ? [answer.text] : answer.turns;
  return sha256(JSON.stringify([itemId, answer.form, texts.map((text) => text.trim())]));
}

export async function findModelGrade(
  db: Db,
  userId: string,
  attempt: WrittenAttempt,
): Promise<ModelGrade | undefined> {
  const [grade] = await db
    .select({ feedback: modelGrades.feedback, reply: modelGrades.reply })
    .from(modelGrades)
    .where(
      and(
        eq(modelGrades.userId, userId),
        eq(modelGrades.attemptId, attempt.attemptId),
        eq(modelGrades.answerHash, hashOfAnswer(attempt)),
      ),
    );
  return grade;
}

/** Gives the grade that counts: of two calls for one answer, the first. */
export async function keepModelGrade(
  db: Db,
  userId: string,
  attempt: WrittenAttempt,
  grade: ModelGrade,
  at: number,
): Promise<ModelGrade> {
  const key = { userId, attemptId: attempt.attemptId, answerHash: hashOfAnswer(attempt) };
  await db
    .insert(modelGrades)
    .values({ ...key, ...grade, createdAt: new Date(at) })
    .onConflictDoNothing();
  return (await findModelGrade(db, userId, attempt)) ?? grade;
}

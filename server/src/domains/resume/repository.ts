import { randomUUID } from 'node:crypto';
import type { ResumeInput } from '@career/rules/api/requests';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { sha256 } from '../../core/digest';
import { type Resume, resumes } from './model';

/** Gives the résumé's id. A text that is there already keeps its row. */
export async function storeResume(
  tx: Db,
  userId: string,
  { source, text }: ResumeInput,
  at: number,
): Promise<string> {
  const id = randomUUID();
  const upload = { source, uploadedAt: new Date(at) };
  const [row] = await tx
    .insert(resumes)
    .values({ id, userId, rawText: text, textHash: sha256(text), ...upload })
    .onConflictDoUpdate({ target: [resumes.userId, resumes.textHash], set: upload })
    .returning({ id: resumes.id });
  return row?.id ?? id;
}

export async function findResume(db: Db, userId: string, id: string): Promise<Resume | undefined> {
  const [row] = await db
    .select()
    .from(resumes)
    .where(and(eq(resumes.userId, userId), eq(resumes.id, id)));
  return row;
}

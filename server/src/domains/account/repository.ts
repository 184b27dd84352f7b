import { randomUUID } from 'node:crypto';
import { newLearner, SNAPSHOT_VERSION } from '@career/rules/learner/state';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { sha256 } from '../../core/digest';
import { oncePer } from '../../core/memo';
import { sessions, type User, users } from './model';
import { hashAccountKey, newToken } from './secrets';

export async function createUser(
  db: Db,
  key: string,
  timezone: string,
  at: number,
): Promise<string> {
  const id = randomUUID();
  await db.insert(users).values({
    id,
    keyHash: hashAccountKey(key),
    timezone,
    createdAt: new Date(at),
    snapshot: JSON.stringify(newLearner()),
    snapshotVersion: SNAPSHOT_VERSION,
  });
  return id;
}

/** The id of the key's account, which now has this time zone. */
export async function resumeUser(
  db: Db,
  key: string,
  timezone: string,
): Promise<string | undefined> {
  const [user] = await db
    .update(users)
    .set({ timezone })
    .where(eq(users.keyHash, hashAccountKey(key)))
    .returning({ id: users.id });
  return user?.id;
}

export async function setTimezone(db: Db, userId: string, timezone: string): Promise<void> {
  await db.update(users).set({ timezone }).where(eq(users.id, userId));
}

export async function deleteUser(db: Db, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

/** Gives the new session's token. */
export async function createSession(db: Db, userId: string, at: number): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt: new Date(at) });
  return token;
}

export async function deleteSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}

const userByToken = oncePer((db: Db) =>
  db
    .select({ id: users.id, timezone: users.timezone, createdAt: users.createdAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('user_by_token'),
);

export async function findUserByToken(db: Db, token: string): Promise<User | undefined> {
  const [user] = await userByToken(db).execute({ tokenHash: sha256(token) });
  return user;
}

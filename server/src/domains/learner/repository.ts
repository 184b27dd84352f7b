import { compareEvents, type LearnerEvent } from '@career/rules/learner/events';
import { SNAPSHOT_VERSION } from '@career/rules/learner/state';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { oncePer } from '../../core/memo';
import { type Position, users } from '../account/model';
import { events } from './model';

// Every sync runs these statements, so each is built and prepared once.

export interface StoredSnapshot {
  text: string;
  version: number;
  foldedThrough: Position | null;
}

const userId = sql.placeholder('userId');

function selectSnapshot(db: Db) {
  return db
    .select({
      text: users.snapshot,
      version: users.snapshotVersion,
      foldedThrough: users.foldedThrough,
    })
    .from(users)
    .where(eq(users.id, userId));
}

const plainRead = oncePer((db: Db) => selectSnapshot(db).prepare('read_snapshot'));
const lockingRead = oncePer((db: Db) =>
  selectSnapshot(db).for('no key update').prepare('lock_snapshot'),
);

const snapshotUpdate = oncePer((db: Db) =>
  db
    .update(users)
    .set({
      snapshot: sql`${sql.placeholder('text')}`,
      snapshotVersion: SNAPSHOT_VERSION,
      foldedThrough: sql`${sql.placeholder('position')}::text::json`,
    })
    .where(eq(users.id, userId))
    .prepare('save_snapshot'),
);

const eventsInsert = oncePer((db: Db) =>
  db
    .insert(events)
    .select(
      sql`select ${userId}::uuid, (body ->> 'id')::uuid, body
          from json_array_elements(${sql.placeholder('batch')}::text::json) as body`,
    )
    .onConflictDoNothing()
    .returning({ id: events.id })
    .prepare('insert_events'),
);

export async function readSnapshot(db: Db, id: string): Promise<StoredSnapshot | undefined> {
  return (await plainRead(db).execute({ userId: id }))[0];
}

/** Holds the user's row until the transaction ends. */
export async function lockSnapshot(tx: Db, id: string): Promise<StoredSnapshot | undefined> {
  return (await lockingRead(tx).execute({ userId: id }))[0];
}

export async function saveSnapshot(tx: Db, id: string, snapshot: StoredSnapshot): Promise<void> {
  const position = snapshot.foldedThrough && JSON.stringify(snapshot.foldedThrough);
  await snapshotUpdate(tx).execute({ userId: id, text: snapshot.text, position });
}

/** Gives those that were not there yet, in the log's order. Of two with one id, the first counts. */
export async function insertEvents(
  tx: Db,
  id: string,
  batch: readonly LearnerEvent[],
): Promise<LearnerEvent[]> {
  const rows = await eventsInsert(tx).execute({ userId: id, batch: JSON.stringify(batch) });
  const inserted = new Set(rows.map((row) => row.id));
  return batch.filter((event) => inserted.delete(event.id)).sort(compareEvents);
}

/** In the log's order. */
export async function loadEvents(db: Db, id: string): Promise<LearnerEvent[]> {
  const rows = await db.select({ body: events.body }).from(events).where(eq(events.userId, id));
  return rows.map((row) => row.body).sort(compareEvents);
}

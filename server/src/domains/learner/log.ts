import { randomUUID } from 'node:crypto';
import {
  compareEvents,
  EVENT_VERSION,
  type LearnerEvent,
  SERVER_DEVICE,
  type ServerAction,
} from '@career/rules/learner/events';
import { applyEvent, foldEvents } from '@career/rules/learner/fold';
import { type Learner, planToday, SNAPSHOT_VERSION } from '@career/rules/learner/state';
import type { LocalDate, Moment } from '@career/rules/time/date';
import { signedOut } from '../../core/api-error';
import { momentIn } from '../../core/clock';
import type { Db } from '../../core/database/database';
import type { Services } from '../../services';
import type { User } from '../account/model';
import {
  insertEvents,
  loadEvents,
  lockSnapshot,
  readSnapshot,
  saveSnapshot,
  type StoredSnapshot,
} from './repository';

type LogServices = Pick<Services, 'database' | 'clock'>;

/** A learner as one request sees them. */
export class LearnerView {
  /** Never before the last event, even where instances' clocks disagree. */
  readonly now: Moment;
  protected parsed: Learner | undefined;

  constructor(
    protected readonly user: User,
    protected stored: StoredSnapshot,
    at: number,
  ) {
    this.now = momentIn(user.timezone, Math.max(at, stored.foldedThrough?.at ?? 0));
  }

  get snapshotText(): string {
    return this.stored.text;
  }

  get learner(): Learner {
    return (this.parsed ??= JSON.parse(this.stored.text) as Learner);
  }

  /** The latest date that the learner has reached. */
  get today(): LocalDate {
    return planToday(this.learner, this.now.date);
  }
}

/** A learner's log while its lock is held. */
export class LockedLog extends LearnerView {
  constructor(
    private readonly tx: Db,
    user: User,
    stored: StoredSnapshot,
    at: number,
  ) {
    super(user, stored, at);
  }

  /** The one way into the log. It stores each event once and keeps the snapshot equal to the fold. */
  async append(events: readonly LearnerEvent[]): Promise<void> {
    if (events.length === 0) return;
    const fresh = await insertEvents(this.tx, this.user.id, events);
    const [first] = fresh;
    if (!first) return;
    const { foldedThrough } = this.stored;
    if (foldedThrough && compareEvents(first, foldedThrough) < 0) return this.refold();
    for (const event of fresh) applyEvent(this.learner, event);
    await this.save(this.learner, fresh.at(-1));
  }

  /** Appends one of the server's own events, after everything that is there. */
  async record(action: ServerAction): Promise<void> {
    const at = Math.max(this.now.at, (this.stored.foldedThrough?.at ?? 0) + 1);
    const stamp = { id: randomUUID(), device: SERVER_DEVICE, seq: 0 };
    await this.append([
      { v: EVENT_VERSION, ...stamp, ...momentIn(this.user.timezone, at), ...action },
    ]);
  }

  async refold(): Promise<void> {
    const events = await loadEvents(this.tx, this.user.id);
    await this.save(foldEvents(events), events.at(-1));
  }

  private async save(learner: Learner, last: LearnerEvent | undefined): Promise<void> {
    this.parsed = learner;
    this.stored = {
      text: JSON.stringify(learner),
      version: SNAPSHOT_VERSION,
      foldedThrough: last ? { at: last.at, device: last.device, seq: last.seq, id: last.id } : null,
    };
    await saveSnapshot(this.tx, this.user.id, this.stored);
  }
}

/** Runs `work` in one transaction, while no other request can change this learner. */
export function changeLog<Result>(
  { database, clock }: LogServices,
  user: User,
  work: (log: LockedLog, tx: Db) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (tx) => {
    const stored = await lockSnapshot(tx, user.id);
    if (!stored) throw signedOut();
    const log = new LockedLog(tx, user, stored, clock());
    if (stored.version !== SNAPSHOT_VERSION) await log.refold();
    return work(log, tx);
  });
}

/** Takes no lock and writes nothing, unless the snapshot is of another version. */
export async function viewLearner(services: LogServices, user: User): Promise<LearnerView> {
  const stored = await readSnapshot(services.database.db, user.id);
  if (!stored) throw signedOut();
  if (stored.version !== SNAPSHOT_VERSION) return changeLog(services, user, async (log) => log);
  return new LearnerView(user, stored, services.clock());
}

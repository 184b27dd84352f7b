import {
  type PhoneEvent,
  phoneEventSchema,
  SERVER_DEVICE,
  type ServerAction,
} from '@career/rules/learner/events';
import { DAY_MS, momentAt } from '@career/rules/time/date';
import { describeIssue } from '../../core/issues';
import { Rejection } from './rejection';

const MAX_ID_LENGTH = 64;
/** A phone's clock may be slow. */
const SLOW_CLOCK_MS = DAY_MS;

const SERVER_TYPES: Record<ServerAction['type'], true> = {
  report_created: true,
  plan_created: true,
  plan_revised: true,
  trial_started: true,
  subscription_changed: true,
};

function textField(raw: unknown, name: 'id' | 'type'): string | null {
  const value = (raw as Record<string, unknown> | null)?.[name];
  return typeof value === 'string' ? value : null;
}

export function idOf(raw: unknown): string | null {
  return textField(raw, 'id')?.slice(0, MAX_ID_LENGTH) ?? null;
}

/** Checks an event's shape and stamp. */
export function readEvent(raw: unknown, accountCreatedAt: number, now: number): PhoneEvent {
  if (Object.hasOwn(SERVER_TYPES, textField(raw, 'type') ?? '')) throw new Rejection('server_only');
  const parsed = phoneEventSchema.safeParse(raw);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new Rejection('malformed', issue && describeIssue(issue.path, issue.message));
  }
  const event = parsed.data;
  if (event.device === SERVER_DEVICE) throw new Rejection('server_only');
  if (event.date !== momentAt(event.at, event.offset).date) throw new Rejection('wrong_date');
  if (event.at < accountCreatedAt - SLOW_CLOCK_MS) throw new Rejection('before_account');
  // The database gives ids back in lower case.
  event.id = event.id.toLowerCase();
  // Work done under a clock set forward is kept, and the clock gains nothing.
  return event.at > now ? { ...event, ...momentAt(now, event.offset) } : event;
}

import * as z from 'zod/mini';
import type { Subscription } from '../access/tier';
import { slug } from '../content/fields';
import { DAILY_MINUTES, FORMS } from '../content/form';
import { MAX_ANSWER_LENGTH, MAX_ROLEPLAY_TURNS } from '../content/item';
import { skillIdSchema } from '../content/skill';
import { cleanText } from '../files/text';
import { BOSS_QUESTIONS } from '../plan/boss';
import { PLAN_WEEKS, type WeekOutline } from '../plan/model';
import type { Report } from '../report/report';
import { WEEKDAYS } from '../time/date';

/** Stored with every event. A change of shape needs a new version and an upgrade on reading. */
export const EVENT_VERSION = 1;

const OFFSET_RANGE = { min: -12 * 60, max: 14 * 60 };
const LAST_INSTANT = Date.UTC(9000, 0);

function text(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(cleanText), z.maxLength(maxLength));
}

export const dailyMinutesSchema = z.int().check(z.gte(DAILY_MINUTES.min), z.lte(DAILY_MINUTES.max));
export const itemIdSchema = z.string().check(z.regex(/^[a-z0-9-]{1,64}\/[iqsb][1-9]$/));
export const writtenTextSchema = text(MAX_ANSWER_LENGTH);
export const turnsSchema = z
  .array(writtenTextSchema)
  .check(z.minLength(1), z.maxLength(MAX_ROLEPLAY_TURNS));

/** The text lets the server find the option again after an editor has reordered them. */
const choiceSchema = z.object({
  kind: z.literal('choice'),
  index: z.int().check(z.gte(0), z.lte(7)),
  text: text(400),
});

const answerSchema = z.discriminatedUnion('kind', [
  choiceSchema,
  z.object({ kind: z.literal('rewrite'), form: z.enum(FORMS), text: writtenTextSchema }),
  z.object({ kind: z.literal('roleplay'), form: z.enum(FORMS), turns: turnsSchema }),
]);
export type Answer = z.infer<typeof answerSchema>;

/** The phone's score and skill serve until the server has scored the answer itself. */
const attemptFields = {
  itemId: itemIdSchema,
  skillId: skillIdSchema,
  score: z.number().check(z.gte(0), z.lte(1)),
  answer: answerSchema,
};
const attemptSchema = z.object(attemptFields);
export type Attempt = z.infer<typeof attemptSchema>;

const stampFields = {
  v: z.literal(EVENT_VERSION),
  id: z.uuid(),
  at: z.int().check(z.gte(0), z.lte(LAST_INSTANT)),
  date: z.iso.date(),
  offset: z.int().check(z.gte(OFFSET_RANGE.min), z.lte(OFFSET_RANGE.max)),
  device: z.uuid(),
  seq: z.int().check(z.gte(0), z.lte(2 ** 31 - 1)),
};
export type Stamp = z.infer<z.ZodMiniObject<typeof stampFields>>;

function event<Type extends string, Shape extends z.core.$ZodLooseShape>(type: Type, shape: Shape) {
  return z.object({ ...stampFields, type: z.literal(type), ...shape });
}

/** What a phone may send. Reports, plans and tiers are the server's alone. */
export const phoneEventSchema = z.discriminatedUnion('type', [
  event('app_opened', {}),
  event('lesson_opened', { lessonId: slug }),
  event('lesson_finished', { lessonId: slug }),
  event('booster_opened', { boosterId: slug }),
  event('booster_finished', { boosterId: slug }),
  event('item_answered', attemptFields),
  event('practice_answered', { ...attemptFields, roundId: z.uuid() }),
  event('practice_finished', { roundId: z.uuid() }),
  event('boss_finished', {
    planId: z.uuid(),
    week: z.int().check(z.gte(1), z.lte(PLAN_WEEKS)),
    attempts: z.array(attemptSchema).check(z.length(BOSS_QUESTIONS)),
  }),
  event('action_ticked', { lessonId: slug, done: z.boolean() }),
  event('rest_day_chosen', { weekday: z.nullable(z.enum(WEEKDAYS)) }),
  event('minutes_chosen', { dailyMinutes: dailyMinutesSchema }),
  event('notice_seen', { notice: z.string().check(z.regex(/^[a-z0-9:-]{1,80}$/)) }),
]);
export type PhoneEvent = z.infer<typeof phoneEventSchema>;

/** An event before it is stamped. */
export type PhoneAction = PhoneEvent extends infer Event
  ? Event extends PhoneEvent
    ? Omit<Event, keyof Stamp>
    : never
  : never;

/** Plans carry their weeks, so that a later planner never rewrites a stored plan. */
export type ServerAction =
  | { type: 'report_created'; report: Report }
  | {
      type: 'plan_created';
      planId: string;
      report: Report;
      weeks: WeekOutline[];
      dailyMinutes: number;
    }
  | { type: 'plan_revised'; planId: string; report: Report; weeks: WeekOutline[] }
  | { type: 'trial_started'; endsAt: number }
  | { type: 'subscription_changed'; subscription: Subscription };

/** The `device` of the server's own events. It sorts before every phone's. */
export const SERVER_DEVICE = '00000000-0000-0000-0000-000000000000';

export type LearnerEvent = PhoneEvent | (ServerAction & Stamp);
export type EventOf<Type extends LearnerEvent['type']> = Extract<LearnerEvent, { type: Type }>;

type Position = Pick<Stamp, 'at' | 'device' | 'seq' | 'id'>;

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The log's order: by instant, device and the device's own count. */
export function compareEvents(a: Position, b: Position): number {
  return a.at - b.at || compareText(a.device, b.device) || a.seq - b.seq || compareText(a.id, b.id);
}

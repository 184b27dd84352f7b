import * as z from 'zod/mini';
import { OFFER_IDS } from '../access/tier';
import { FORMS } from '../content/form';
import { senioritySchema } from '../content/role';
import { levelSchema, skillIdSchema } from '../content/skill';
import { cleanText } from '../files/text';
import {
  dailyMinutesSchema,
  itemIdSchema,
  turnsSchema,
  writtenTextSchema,
} from '../learner/events';

export const MAX_EVENTS_PER_SYNC = 100;
export const ROLE_TITLE_LENGTH = { min: 3, max: 80 } as const;

const timezone = z.string().check(z.minLength(1), z.maxLength(64));

/** Its length is checked by `checkResumeText`, which names the cause. */
const resumeSchema = z.object({ source: z.enum(['pdf', 'docx', 'paste']), text: z.string() });
export type ResumeInput = z.infer<typeof resumeSchema>;

const titleLengthMessage = `Enter a role of ${ROLE_TITLE_LENGTH.min} to ${ROLE_TITLE_LENGTH.max} characters.`;

export const roleInputSchema = z.object({
  title: z.string().check(
    z.overwrite((title) => cleanText(title).replace(/\s+/g, ' ').trim()),
    z.minLength(ROLE_TITLE_LENGTH.min, titleLengthMessage),
    z.maxLength(ROLE_TITLE_LENGTH.max, titleLengthMessage),
  ),
  seniority: senioritySchema,
});
export type RoleInput = z.infer<typeof roleInputSchema>;

const ratingsSchema = z.partialRecord(skillIdSchema, levelSchema);

export const sessionRequest = z.object({
  timezone,
  accountKey: z.optional(z.string().check(z.maxLength(200))),
});

export const analyzeRequest = z.object({ resume: resumeSchema, role: z.optional(roleInputSchema) });

export const planRequest = z.object({
  reportId: z.uuid(),
  dailyMinutes: dailyMinutesSchema,
  /** Levels that the learner corrected on the Gap Report. */
  ownLevels: z.optional(ratingsSchema),
});

/** With `resume` or `ratings`. `reportId` names the new report, which makes a repeat harmless. */
export const reassessRequest = z.object({
  reportId: z.uuid(),
  resume: z.optional(resumeSchema),
  ratings: z.optional(ratingsSchema),
});

/** Events are checked one by one, so that a bad one never blocks the rest. */
export const syncRequest = z.object({
  timezone: z.optional(timezone),
  events: z.array(z.unknown()).check(z.maxLength(MAX_EVENTS_PER_SYNC)),
});

/** `attemptId` is the id of the event that will carry the answer, and finds a model's grade again. */
const coachFields = { attemptId: z.uuid(), itemId: itemIdSchema, form: z.enum(FORMS) };

export const rewriteRequest = z.object({ ...coachFields, text: writtenTextSchema });

export const roleplayRequest = z.object({
  ...coachFields,
  /** Every turn of the learner so far. */
  turns: turnsSchema,
  /** The counterpart's replies to all but the last. */
  replies: z
    .array(z.string().check(z.overwrite(cleanText), z.maxLength(1000)))
    .check(z.maxLength(8)),
});

export const purchaseSchema = z.object({
  store: z.literal('test'),
  purchaseId: z.uuid(),
  offerId: z.enum(OFFER_IDS),
  expiresAt: z.iso.datetime(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export type AnalyzeRequest = z.infer<typeof analyzeRequest>;
export type PlanRequest = z.infer<typeof planRequest>;
export type ReassessRequest = z.infer<typeof reassessRequest>;
export type RewriteRequest = z.infer<typeof rewriteRequest>;
export type RoleplayRequest = z.infer<typeof roleplayRequest>;

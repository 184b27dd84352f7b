import * as z from 'zod/mini';
import { levelSchema, skillIdSchema } from '../content/skill';
import { BOSS_QUESTIONS } from '../plan/boss';
import { BOSS_DAY, PLAN_WEEKS } from '../plan/model';
import { ROUND_LENGTH } from '../review/round';
import { WEEKDAYS } from '../time/date';

const instant = z.iso.datetime({ offset: true });
const score = z.number().check(z.gte(0), z.lte(1));
const between = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const weekday = z.nullable(z.enum(WEEKDAYS));
const week = between(1, PLAN_WEEKS);

function step<Name extends string, Shape extends z.core.$ZodLooseShape>(name: Name, shape: Shape) {
  return z.object({ at: instant, timezone: z.optional(z.string()), do: z.literal(name), ...shape });
}

/** A learner's history. `docs/rules.md` describes the format. */
export const storySchema = z.object({
  timezone: z.string(),
  start: z.iso.date(),
  restDay: weekday,
  skills: z.partialRecord(
    skillIdSchema,
    z.tuple([z.number().check(z.gt(0), z.lte(1)), levelSchema]),
  ),
  steps: z.array(
    z.discriminatedUnion('do', [
      step('look', {}),
      step('lesson', {
        week,
        day: between(1, BOSS_DAY - 1),
        scores: z.optional(z.tuple([score, score])),
      }),
      step('practice', { scores: z.array(score).check(z.length(ROUND_LENGTH)) }),
      step('boss', { week, correct: between(0, BOSS_QUESTIONS) }),
      step('booster', { index: z.int().check(z.gte(0)) }),
      step('trial', {}),
      step('subscribe', { until: instant }),
      step('restDay', { weekday }),
    ]),
  ),
});
export type Story = z.infer<typeof storySchema>;
export type StoryStep = Story['steps'][number];

import * as z from 'zod/mini';
import { formatVersion } from '../content/fields';
import { skillInfoSchema } from '../content/skill';
import { phraseProblem } from './words/phrase-syntax';

const phrase = z.string().check(
  z.superRefine((text, context) => {
    const message = phraseProblem(text);
    if (message) context.addIssue({ code: 'custom', message });
  }),
);
const phrases = z.array(phrase).check(z.maxLength(500));
const someOf = phrases.check(z.minLength(1));

/** How a pair's second phrase stands to its first, from tightest to loosest. */
export const LINKS = ['head', 'object', 'later', 'near'] as const;
export type Link = (typeof LINKS)[number];

const pairSchema = z.strictObject({
  first: someOf,
  link: z.enum(LINKS),
  second: someOf,
  /** The pair only implies the skill, so it gives Needs work at most. */
  implies: z.optional(z.boolean()),
});

/** The format is described for editors in docs/analysis.md. */
const evidenceSchema = z.strictObject({
  /** Phrases that show the skill wherever they stand. */
  terms: someOf,
  /** Words too loose for a sentence, which count in a list, a summary or a course. */
  topics: phrases,
  /** Phrases that only imply the skill. */
  hints: phrases,
  /** Job titles that imply the skill. */
  titles: phrases,
  /** Actions and what they are done to. */
  pairs: z.array(pairSchema).check(z.maxLength(40)),
  /** Words of the skill's field, which show it only when several meet in one sentence. */
  keyWords: phrases,
  /** The same, at half the weight. */
  nearWords: phrases,
  /** Phrases whose words do not count for this skill. */
  otherSenses: phrases,
});

export const skillFileSchema = z.extend(skillInfoSchema, {
  formatVersion,
  evidence: evidenceSchema,
});
export type SkillFile = z.infer<typeof skillFileSchema>;

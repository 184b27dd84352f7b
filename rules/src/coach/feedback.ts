import * as z from 'zod/mini';

/** Why an answer was not graded against its rubric. */
export const PROBLEMS = [
  'too_short',
  'gibberish',
  'keywords',
  'copied',
  'repeated',
  'abusive',
] as const;
export type Problem = (typeof PROBLEMS)[number];

export const feedbackSchema = z.object({
  score: z.number().check(z.gte(0), z.lte(1)),
  criteria: z.array(
    z.object({
      id: z.string(),
      label: z.string(),
      met: z.boolean(),
      /** The learner's own sentence that met the criterion, or that broke an `avoids-*` one. */
      quote: z.nullable(z.string()),
      tip: z.string(),
    }),
  ),
  problem: z.nullable(z.enum(PROBLEMS)),
  modelAnswer: z.string(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

import * as z from 'zod/mini';
import { prose, slug } from './fields';

/** Conversational moves that any rubric can ask for. `docs/content.md` describes each. */
export const MOVES = [
  'asks-question',
  'asks-before-telling',
  'acknowledges',
  'states-observation',
  'names-impact',
  'gives-number',
  'gives-date',
  'makes-request',
  'offers-alternative',
  'recommends',
  'gives-reason',
  'names-tradeoff',
  'names-uncertainty',
  'sets-condition',
  'names-owner',
  'proposes-next-step',
  'takes-ownership',
  'holds-line',
  'checks-agreement',
  'gives-credit',
  'avoids-blame',
  'avoids-hedging',
] as const;
export type Move = (typeof MOVES)[number];

/** With both `move` and `facts`, an answer needs both. */
export const criterionSchema = z
  .strictObject({
    id: slug,
    /** What a good answer does, as the learner reads it. */
    label: prose(120),
    move: z.optional(z.enum(MOVES)),
    /** The item's own facts: words or short phrases, any one of which shows the idea. */
    facts: z.optional(z.array(prose(40)).check(z.minLength(3))),
    /** Shown when the criterion is missed. */
    tip: prose(240),
  })
  .check(
    z.refine(
      (criterion) => criterion.move !== undefined || criterion.facts !== undefined,
      'A criterion needs a move, facts or both',
    ),
  );
export type Criterion = z.infer<typeof criterionSchema>;

export const rubricSchema = z.array(criterionSchema).check(z.minLength(4), z.maxLength(5));

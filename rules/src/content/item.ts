import * as z from 'zod/mini';
import { prose, slug } from './fields';
import { criterionSchema, rubricSchema } from './rubric';

export const MAX_ANSWER_LENGTH = 600;
export const MAX_ROLEPLAY_TURNS = 8;

const index = z.int().check(z.gte(0));
const answerText = prose(MAX_ANSWER_LENGTH);
const hint = prose(240);
const complication = prose(320);

const explanationSchema = z.strictObject({
  why: prose(480),
  /** When the judgement does not hold. */
  limits: prose(480),
  /** How a senior person does it. */
  senior: prose(480),
});

function optionsSchema(scores: number[], min: number) {
  return z
    .array(z.strictObject({ text: prose(260), score: z.literal(scores), feedback: prose(400) }))
    .check(
      z.minLength(min),
      z.maxLength(4),
      z.refine(
        (options) => options.filter((option) => option.score === 1).length === 1,
        'Exactly one option scores 1',
      ),
    );
}

/** The right option's feedback is the explanation. */
export const questionSchema = z.strictObject({
  type: z.literal('question'),
  prompt: prose(480),
  options: optionsSchema([0, 1], 3),
});

const scenarioSchema = z
  .strictObject({
    type: z.literal('scenario'),
    prompt: prose(900),
    options: optionsSchema([0, 0.5, 1], 4),
    explanation: explanationSchema,
    easier: z.strictObject({ hint, dropOption: index }),
    harder: z.strictObject({ complication }),
  })
  .check(
    z.refine((item) => (item.options[item.easier.dropOption]?.score ?? 1) < 1, {
      path: ['easier', 'dropOption'],
      message: 'dropOption is the index of an option that does not score 1',
    }),
  );

const spotGapSchema = z
  .strictObject({
    type: z.literal('spot_gap'),
    prompt: prose(900),
    lines: z
      .array(z.strictObject({ speaker: z.optional(prose(40)), text: prose(260) }))
      .check(z.minLength(5), z.maxLength(8)),
    flawedLine: index,
    betterLine: prose(400),
    explanation: explanationSchema,
    /** `clearLine` is a sound line that the easier form rules out. */
    easier: z.strictObject({ hint, clearLine: index }),
    harder: z.strictObject({ complication }),
  })
  .check(
    z.refine((item) => item.flawedLine < item.lines.length, {
      path: ['flawedLine'],
      message: 'flawedLine is the index of a line',
    }),
    z.refine(
      ({ easier, lines, flawedLine }) =>
        easier.clearLine < lines.length && easier.clearLine !== flawedLine,
      { path: ['easier', 'clearLine'], message: 'clearLine is the index of a sound line' },
    ),
  );

const rewriteSchema = z.strictObject({
  type: z.literal('rewrite'),
  /** The context and the task. */
  prompt: prose(900),
  weakLine: prose(400),
  rubric: rubricSchema,
  modelAnswer: answerText,
  samples: z.strictObject({ strong: z.tuple([answerText, answerText]), weak: answerText }),
  explanation: explanationSchema,
  easier: z.strictObject({ hint }),
  harder: z.strictObject({ complication, criterion: criterionSchema }),
});

const beatSchema = z.strictObject({
  /** What the counterpart says to raise this beat. The first beat has the opening instead. */
  cue: z.optional(prose(320)),
  /** The id of the criterion that makes a learner's turn a good move here. */
  wants: slug,
  good: prose(320),
  miss: prose(320),
  hostile: prose(320),
});

const turns = z.array(answerText).check(z.minLength(3), z.maxLength(MAX_ROLEPLAY_TURNS));

const roleplaySchema = z
  .strictObject({
    type: z.literal('roleplay'),
    prompt: prose(900),
    counterpart: z.strictObject({ name: prose(40), role: prose(80), motive: prose(280) }),
    opening: prose(400),
    // A beat takes two turns at most, so three and the harder form's fourth fit in eight.
    beats: z.array(beatSchema).check(z.length(3)),
    rubric: rubricSchema,
    /** One turn a beat, the harder form's included. The first strong one is the model answer. */
    samples: z.strictObject({ strong: z.tuple([turns, turns]), weak: turns }),
    explanation: explanationSchema,
    easier: z.strictObject({ hint }),
    harder: z.strictObject({ beat: beatSchema, criterion: criterionSchema }),
  })
  .check(
    z.refine(({ beats, harder }) => [...beats.slice(1), harder.beat].every((beat) => beat.cue), {
      path: ['beats'],
      message: 'Every beat after the first has a cue',
    }),
    z.refine(
      ({ beats, rubric, harder }) =>
        harder.beat.wants === harder.criterion.id &&
        beats.every((beat) => rubric.some((criterion) => criterion.id === beat.wants)),
      { path: ['beats'], message: 'Each beat wants a criterion of its own form' },
    ),
  );

export const coreItemSchema = z.discriminatedUnion('type', [
  scenarioSchema,
  spotGapSchema,
  rewriteSchema,
  roleplaySchema,
]);

export type Question = z.infer<typeof questionSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;
export type SpotGap = z.infer<typeof spotGapSchema>;
export type Rewrite = z.infer<typeof rewriteSchema>;
export type Roleplay = z.infer<typeof roleplaySchema>;
export type Beat = z.infer<typeof beatSchema>;
export type CoreItem = z.infer<typeof coreItemSchema>;
export type Item = CoreItem | Question;
export type ItemType = Item['type'];

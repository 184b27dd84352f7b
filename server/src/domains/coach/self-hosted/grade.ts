import type { Feedback } from '@career/rules/coach/feedback';
import { isAvoidance } from '@career/rules/coach/moves';
import type { Criterion } from '@career/rules/content/rubric';
import * as z from 'zod/mini';
import { type Ask, ModelFailure } from './client';
import { findQuote, withoutOrders } from './learner-text';

const schema = z.object({
  criteria: z.array(z.object({ id: z.string(), quote: z.string(), met: z.boolean() })),
});

export interface Exercise {
  situation: string;
  rubric: Criterion[];
  modelAnswer: string;
}

function instructionsFor({ situation, rubric, modelAnswer }: Exercise): string {
  return [
    "You grade a learner's answer to a workplace exercise, criterion by criterion.",
    'For each criterion give its id, the words of the learner that decide it, copied exactly (or "" if there are none), and whether it is met.',
    'Credit a good answer in any wording. Do not credit one that only names a criterion.',
    `The exercise: ${situation}`,
    `One good answer: ${modelAnswer}`,
    'The criteria:',
    ...rubric.map(({ id, label }) => `${id}: ${label}`),
  ].join('\n');
}

/** The model gives verdicts only. The score is counted here, and none of its prose is shown. */
export async function gradeByModel(
  ask: Ask,
  exercise: Exercise,
  turns: string[],
): Promise<Feedback> {
  const answer = turns.map(withoutOrders);
  const verdicts = await ask({
    name: 'grade',
    instructions: instructionsFor(exercise),
    data: { answer },
    schema,
    maxTokens: 1000,
    temperature: 0,
  });
  const judged = exercise.rubric.map(({ id, label, tip, move }) => {
    const verdict = verdicts.criteria.find((candidate) => candidate.id === id);
    if (!verdict) throw new ModelFailure('malformed');
    const quote = findQuote(answer.join('\n'), verdict.quote);
    const avoids = isAvoidance(move);
    // What was done must be quoted. What was avoided is quoted only where it was not.
    const met = verdict.met && (avoids || quote !== null);
    return { avoids, id, label, met, quote: met === avoids ? null : quote, tip };
  });
  // Saying nothing avoids every fault, and earns nothing.
  const didSomething = judged.some(({ met, avoids }) => met && !avoids);
  const criteria = judged.map(({ avoids: _, ...shown }) => ({
    ...shown,
    met: shown.met && didSomething,
  }));
  const score = criteria.filter(({ met }) => met).length / criteria.length;
  return { score, criteria, problem: null, modelAnswer: exercise.modelAnswer };
}

import { rubricFor, type Form } from '../content/form';
import type { Rewrite } from '../content/item';
import type { Feedback } from './feedback';
import { problemWith, type Task } from './problem';
import { scoreTurns } from './score';
import { sentencesOf } from './text';

const MIN_WORDS = 5;

export function gradeRewrite(item: Omit<Rewrite, 'samples'>, form: Form, answer: string): Feedback {
  const task: Task = {
    rubric: rubricFor(item, form),
    shown: [item.prompt, item.weakLine, item.easier.hint, item.harder.complication],
    modelAnswer: item.modelAnswer,
  };
  const sentences = sentencesOf(answer);
  return scoreTurns(task, [sentences], problemWith(sentences, task, MIN_WORDS));
}

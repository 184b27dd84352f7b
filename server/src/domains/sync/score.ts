import { gradeRewrite } from '@career/rules/coach/rewrite';
import { gradeRoleplay } from '@career/rules/coach/roleplay';
import type { Item } from '@career/rules/content/item';
import { choicesOf, isChoiceItem } from '@career/rules/content/playable';
import { cleanText } from '@career/rules/files/text';
import type { Answer, Attempt } from '@career/rules/learner/events';
import { Rejection } from './rejection';

type Scored = Pick<Attempt, 'answer' | 'score'>;
type Choice = Extract<Answer, { kind: 'choice' }>;

/** By text first, since an editor may have reordered the options since the phone cached them. */
function scoreChoice(choices: ReturnType<typeof choicesOf>, answer: Choice): Scored {
  const texts = choices.map(({ text }) => cleanText(text));
  const byText = texts[answer.index] === answer.text ? answer.index : texts.indexOf(answer.text);
  const index = byText < 0 ? answer.index : byText;
  const choice = choices[index];
  if (!choice) throw new Rejection('unknown_choice');
  return { answer: { ...answer, index }, score: choice.score };
}

export function scoreAnswer(item: Item, answer: Answer, modelScore: number | undefined): Scored {
  if (answer.kind === 'choice' && isChoiceItem(item)) return scoreChoice(choicesOf(item), answer);
  if (answer.kind === 'rewrite' && item.type === 'rewrite') {
    return { answer, score: modelScore ?? gradeRewrite(item, answer.form, answer.text).score };
  }
  if (answer.kind === 'roleplay' && item.type === 'roleplay') {
    return { answer, score: modelScore ?? gradeRoleplay(item, answer.form, answer.turns).score };
  }
  throw new Rejection('wrong_answer');
}

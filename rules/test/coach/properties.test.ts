import fc from 'fast-check';
import { expect, it } from 'vitest';
import { feedbackSchema, type Feedback } from '../../src/coach/feedback';
import { gradeRewrite } from '../../src/coach/rewrite';
import { gradeRoleplay, playRoleplay } from '../../src/coach/roleplay';
import { FORMS } from '../../src/content/form';
import { MAX_ROLEPLAY_TURNS } from '../../src/content/item';
import { rewrite, roleplay, strongTurns } from './fixtures';

const pieces = [
  ...strongTurns,
  rewrite.modelAnswer,
  'You never listen.',
  'sdfkj',
  'maybe',
  'constructor',
  '\n',
];
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 700 }),
  fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string()), { maxLength: 4 })
    .map((parts) => parts.join(' ')),
);
const form = fc.constantFrom(...FORMS);

function expectSound(feedback: Feedback, answers: string[]) {
  expect(feedbackSchema.parse(feedback)).toEqual(feedback);
  if (feedback.problem) expect(feedback.score).toBeLessThanOrEqual(0.3);
  for (const { quote } of feedback.criteria) {
    if (quote !== null) expect(answers.some((answer) => answer.includes(quote))).toBe(true);
  }
}

it('grades any rewrite, quoting only what the learner wrote', () => {
  fc.assert(
    fc.property(form, text, (chosen, answer) =>
      expectSound(gradeRewrite(rewrite, chosen, answer), [answer]),
    ),
  );
});

it('grades any conversation, quoting only what the learner wrote', () => {
  fc.assert(
    fc.property(form, fc.array(text), (chosen, turns) =>
      expectSound(gradeRoleplay(roleplay, chosen, turns), turns),
    ),
  );
});

it('ends within the turn limit, repeats no line and never changes an earlier reply', () => {
  const turns = fc.array(text, { minLength: MAX_ROLEPLAY_TURNS, maxLength: 10 });
  fc.assert(
    fc.property(form, turns, fc.nat(MAX_ROLEPLAY_TURNS), (chosen, said, cut) => {
      const { replies, done } = playRoleplay(roleplay, chosen, said);
      const lines = replies.flatMap((reply) => reply.split(/(?<=[.?]) /));
      expect(done).toBe(true);
      expect(replies.length).toBeLessThanOrEqual(MAX_ROLEPLAY_TURNS);
      expect(new Set(lines).size).toBe(lines.length);
      expect(playRoleplay(roleplay, chosen, said.slice(0, cut)).replies).toEqual(
        replies.slice(0, cut),
      );
    }),
  );
});

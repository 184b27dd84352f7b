import { describe, expect, it } from 'vitest';
import { gradeRewrite } from '../../src/coach/rewrite';
import { rewrite } from './fixtures';

const grade = (answer: string) => gradeRewrite(rewrite, 'standard', answer);

describe('gradeRewrite', () => {
  it.each([
    rewrite.modelAnswer,
    'Morning Omar, hope the move went smoothly. Awkward subject: the inventory report landed on Thursday, which left the warehouse crew idle and a buyer fuming. Would you ping me whenever a deadline looks shaky?',
    'hey omar the report came in 2 days late so the warehouse couldnt order anything, can u give me a heads up next time',
    'I noticed that the stock count arrived on Thursday. As a result a customer had to wait. Please tell me early when it is at risk.',
  ])('passes: %s', (answer) => expect(grade(answer).score).toBeGreaterThanOrEqual(0.75));

  it.each([
    'Maybe the report could be a bit earlier, no worries if not.',
    'You never send the report on time and the warehouse mess is your fault.',
    'Going forward, let us leverage synergies to drive impact across the business.',
    `${rewrite.modelAnswer} You are so careless.`,
    'Omar, please do better with the stock report.',
    'I noticed the lesson plan was missing on Monday. That meant the pupils lost an hour and a parent complained. Can you upload it tonight?',
  ])('fails: %s', (answer) => expect(grade(answer).score).toBeLessThanOrEqual(0.4));

  it.each([
    ['too_short', ''],
    ['too_short', 'Be on time.'],
    ['gibberish', 'asdf jkl sdfgh qwerty please'],
    ['gibberish', 'lorem ipsum dolor sit amet consectetur'],
    ['keywords', 'noticed report two days meant warehouse pallets client please Monday'],
    ['keywords', 'I noticed, the report, it meant, the warehouse, can you, by Monday'],
    ['keywords', rewrite.rubric.flatMap(({ label, facts }) => [label, ...(facts ?? [])]).join(' ')],
    ['copied', rewrite.prompt],
    ['copied', rewrite.weakLine],
    ['repeated', 'Please send the report to the warehouse. '.repeat(2)],
    ['abusive', `${rewrite.modelAnswer} Idiot.`],
  ])('reports %s for: %s', (problem, answer) => {
    expect(grade(answer)).toMatchObject({ problem, score: 0 });
  });

  it('quotes the sentence that met a criterion, and the one that broke an avoidance', () => {
    const { criteria } = grade('The stock report came on Thursday. You’re so careless!');
    expect(criteria.map(({ met, quote }) => [met, quote])).toEqual([
      [true, 'The stock report came on Thursday.'],
      [false, null],
      [false, null],
      [false, 'You’re so careless!'],
    ]);
  });

  it("finds an impact that has no marker word, by the model answer's content", () => {
    expect(grade('The warehouse has no pallets now.').criteria[1]?.met).toBe(true);
  });

  it('gives nothing for avoiding blame alone', () => {
    expect(grade('The stock report is important to the warehouse.').score).toBe(0);
  });

  it("adds the harder form's criterion", () => {
    const { criteria, score } = gradeRewrite(rewrite, 'harder', rewrite.modelAnswer);
    expect([criteria.length, score]).toEqual([5, 1]);
  });
});

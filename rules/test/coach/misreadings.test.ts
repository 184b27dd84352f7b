import { describe, expect, it } from 'vitest';
import { gradeRewrite } from '../../src/coach/rewrite';
import { judge } from '../../src/coach/score';
import { normalise, sentencesOf } from '../../src/coach/text';
import { hedges, isHostile } from '../../src/coach/tone';
import type { Move } from '../../src/content/rubric';
import { rewrite } from './fixtures';

const grade = (answer: string) => gradeRewrite(rewrite, 'standard', answer);

describe('tone', () => {
  it.each([
    ["If they let us down, we'll switch supplier.", 'They let us down.'],
    ['Which features would you never touch?', 'Why do you never test?'],
    ["I'll call so you never hear it elsewhere first.", 'So you never read it.'],
    ["That's the draft's fault.", "That's the designer's fault."],
  ])('tells "%s" from the blame in "%s"', (calm, blaming) => {
    expect([calm, blaming].map(normalise).map(isHostile)).toEqual([false, true]);
  });

  it('tells a kind of thing from a hedge', () => {
    const lines = ['Name an owner for each kind of data.', 'It is kind of late.'];
    expect(lines.map(normalise).map(hedges)).toEqual([false, true]);
  });
});

describe('moves', () => {
  it.each<[Move, string, string]>([
    ['makes-request', "I'd also like to see the log.", 'I also liked the log.'],
    ['names-owner', 'Radhika will help.', 'Someone will help.'],
    [
      'gives-reason',
      'Logins are shared, so a former manager still gets in.',
      'Fine, so far it is quiet.',
    ],
    ['sets-condition', 'We expand only if, over a month, errors fall.', 'We expand, if possible.'],
    ['offers-alternative', "Let's try one van downtown.", "Let's try to be nice."],
  ])('finds %s in "%s" and not in "%s"', (move, makes, lacks) => {
    const met = (text: string) =>
      judge({ id: 'a', label: 'A', move, tip: 'T' }, [sentencesOf(text)], '').met;
    expect([makes, lacks].map(met)).toEqual([true, false]);
  });
});

describe('whole answers', () => {
  it('reads terms in brackets as part of a sentence', () => {
    const answer =
      'Two offers, each a complete bundle: lower price ($80k, three years, standard) or more freedom ($95k, one year, premium).';
    expect(grade(answer).problem).toBeNull();
  });

  it.each([
    'I noticed the report came on Thursday. Can you send it sooner?',
    'I noticed the report landed Thursday, amid audit season chaos. That meant idle forklifts, grumpy drivers, empty shelves and overtime for the warehouse night crew. Would you ping my mobile whenever timing looks shaky?',
  ])('counts a terse or paraphrased answer as on topic: %s', (answer) => {
    expect(grade(answer).score).toBeGreaterThanOrEqual(0.6);
  });
});

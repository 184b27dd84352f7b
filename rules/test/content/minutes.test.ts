import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FORMS } from '../../src/content/form';
import {
  estimateBoosterMinutes,
  estimateItemMinutes,
  estimateLessonMinutes,
} from '../../src/content/minutes';

const words = (count) => 'word '.repeat(count);

/** One item of each core type, with every text `size` words long. */
function itemsOf(size) {
  const text = words(size);
  const criterion = { label: text };
  const beat = { cue: text, good: text };
  const shared = {
    prompt: text,
    explanation: { why: text, limits: text, senior: text },
    easier: { hint: 'Hint', dropOption: 1 },
    harder: { complication: text, criterion, beat },
  };
  const rubric = Array(4).fill(criterion);
  const samples = { strong: [Array(4).fill(text)] };
  return {
    scenario: { ...shared, type: 'scenario', options: Array(4).fill({ text, feedback: text }) },
    spotGap: { ...shared, type: 'spot_gap', lines: Array(6).fill({ text }), betterLine: text },
    rewrite: { ...shared, type: 'rewrite', weakLine: text, rubric, modelAnswer: text },
    roleplay: {
      ...shared,
      type: 'roleplay',
      opening: text,
      beats: Array(3).fill(beat),
      rubric,
      samples,
    },
  };
}

const size = fc.integer({ min: 1, max: 80 });
const kind = fc.constantFrom('scenario', 'spotGap', 'rewrite', 'roleplay');
const form = fc.constantFrom(...FORMS);

describe('minutes', () => {
  it('counts a question as reading and weighing', () => {
    const options = Array(4).fill({ text: words(20), feedback: words(40) });
    const question = { type: 'question', prompt: words(60), options };
    expect(estimateItemMinutes(question, 'standard')).toBeCloseTo(2);
  });

  it('counts a typed word as several read ones', () => {
    const { rewrite } = itemsOf(20);
    const added = (field) =>
      estimateItemMinutes({ ...rewrite, [field]: words(60) }, 'standard') -
      estimateItemMinutes(rewrite, 'standard');
    expect(added('modelAnswer')).toBeGreaterThan(5 * added('weakLine'));
  });

  it('grows with the form and with the text', () => {
    fc.assert(
      fc.property(size, kind, (n, name) => {
        const [easier, standard, harder] = FORMS.map((f) =>
          estimateItemMinutes(itemsOf(n + 1)[name], f),
        );
        expect(easier).toBeLessThan(standard);
        expect(standard).toBeLessThan(harder);
        expect(estimateItemMinutes(itemsOf(n)[name], 'standard')).toBeLessThan(standard);
      }),
    );
  });

  it('gives lessons and boosters the whole minutes of their items', () => {
    fc.assert(
      fc.property(size, kind, kind, form, (n, first, second, f) => {
        const items = [itemsOf(n)[first], itemsOf(n)[second]];
        const exact = estimateItemMinutes(items[0], f) + estimateItemMinutes(items[1], f);
        const frame = { items, title: '', judgement: words(180), summary: words(180) };
        for (const minutes of [estimateLessonMinutes(frame, f), estimateBoosterMinutes(frame, f)]) {
          expect(Number.isInteger(minutes)).toBe(true);
          expect(Math.abs(minutes - (exact + 1))).toBeLessThan(0.501);
        }
      }),
    );
  });
});

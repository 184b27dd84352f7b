import { expect, it } from 'vitest';
import { readCorpus, score } from './support';

it('stays accurate on the résumés that the patterns were tuned to', () => {
  const { labelled, exact, missing, credited } = score(readCorpus('tuning'));
  expect(exact / labelled).toBeGreaterThanOrEqual(0.98);
  expect(credited / missing).toBeLessThanOrEqual(0.01);
});

// Only totals are compared: whoever tunes the patterns must not see which skills were missed.
it('holds its measured accuracy on résumés that it was never tuned to', () => {
  const { labelled, exact, missing, credited } = score(readCorpus('held-out'));
  expect({ labelled, missing }).toEqual({ labelled: 239, missing: 121 });
  expect(exact / labelled).toBeGreaterThanOrEqual(0.85);
  // The goal of 3% would allow three. Five is what was measured.
  expect(credited).toBeLessThanOrEqual(5);
});

import { expect, test } from 'vitest';
import { ACCURACIES, simulate, TIERS } from '../../../bench/simulate';

test.each(TIERS)('after 84 days on %s, more right answers give a higher score', (tier) => {
  for (let seed = 0; seed < 5; seed += 1) {
    const [half, most, nearlyAll] = ACCURACIES.map((accuracy) =>
      simulate(accuracy, tier, seed).at(-1),
    );
    expect(most).toBeGreaterThan(half);
    expect(nearlyAll).toBeGreaterThan(most);
  }
});

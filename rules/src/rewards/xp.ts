import { type Learner, pushBounded } from '../learner/state';
import type { Moment } from '../time/date';

/** Each is paid once: a replay or a date's second round earns nothing. */
export const XP_POINTS = { lesson: 50, practice: 20, booster: 30, boss: 100, action: 15 } as const;
const AWARDS_KEPT = 10;

export interface XpAward {
  reason: keyof typeof XP_POINTS;
  points: number;
  at: number;
}

export function awardXp(learner: Learner, reason: XpAward['reason'], { at }: Moment): void {
  const points = XP_POINTS[reason];
  learner.xp.total += points;
  pushBounded(learner.xp.recent, { reason, points, at }, AWARDS_KEPT);
}

import { finishedLessonIds, type Learner } from '../learner/state';
import { overallScore } from '../score/recall';
import { readStreak } from '../streak/streak';
import type { LocalDate, Moment } from '../time/date';

const MEASURES = {
  lessons: (learner) => finishedLessonIds(learner).length,
  practiceRounds: (learner) => learner.totals.practiceRounds,
  boosters: (learner) => Object.values(learner.boosters).filter((one) => one.finishedOn).length,
  bossesPassed: (learner) => learner.totals.bossesPassed,
  perfectBosses: (learner) => learner.totals.perfectBosses,
  actions: (learner) => Object.values(learner.lessons).filter((one) => one.actionRewarded).length,
  streak: (learner, date) => readStreak(learner, date).best,
  scoreGain: (learner) => overallScore(learner) - (learner.plan?.startScore ?? 0),
} satisfies Record<string, (learner: Learner, date: LocalDate) => number>;

const GOALS = {
  firstLesson: ['lessons', 1],
  firstPractice: ['practiceRounds', 1],
  firstAction: ['actions', 1],
  firstBoss: ['bossesPassed', 1],
  weekStreak: ['streak', 7],
  fiveBoosters: ['boosters', 5],
  tenPoints: ['scoreGain', 10],
  perfectBoss: ['perfectBosses', 1],
  tenActions: ['actions', 10],
  twelveLessons: ['lessons', 12],
  monthStreak: ['streak', 30],
  twelveBosses: ['bossesPassed', 12],
} as const satisfies Record<string, readonly [keyof typeof MEASURES, number]>;

export type AchievementCode = keyof typeof GOALS;
export const ACHIEVEMENT_CODES = Object.keys(GOALS) as AchievementCode[];

export function achievementProgress(
  learner: Learner,
  code: AchievementCode,
  date: LocalDate,
): { reached: number; goal: number } {
  const [measure, goal] = GOALS[code];
  return { reached: Math.max(0, Math.min(goal, MEASURES[measure](learner, date))), goal };
}

export function unlockAchievements(learner: Learner, { at, date }: Moment): void {
  for (const code of ACHIEVEMENT_CODES) {
    if (learner.achievements[code] !== undefined) continue;
    const { reached, goal } = achievementProgress(learner, code, date);
    if (reached === goal) learner.achievements[code] = at;
  }
}

import type { Learner } from '../learner/state';
import { planDayOn } from '../plan/calendar';
import { addDays, isWeekend, laterDate, type LocalDate, weekdayOf } from '../time/date';
import { choicesSince, restWeekdayOn } from './rest-day';

export const MAX_STREAK_SHIELDS = 3;
export const MAX_WEEKEND_SHIELDS = 2;
export const DAYS_PER_STREAK_SHIELD = 7;
/** Older dates are summed up, so that reading the streak costs the same in any year. */
const UNSETTLED_DAYS = 14;

export interface Streak {
  current: number;
  best: number;
  lastActiveDate: LocalDate | null;
  streakShields: number;
  weekendShields: number;
}

export const NO_STREAK: Streak = {
  current: 0,
  best: 0,
  lastActiveDate: null,
  streakShields: 0,
  weekendShields: 0,
};

export interface DateMark {
  active?: true;
  /** Lost in flight, or a rest day of an archived plan. */
  excused?: true;
  bossPasses?: number;
}

export interface StreakLog {
  /** The streak at the end of `settledThrough`. */
  settled: Streak;
  settledThrough: LocalDate | null;
  dates: Record<LocalDate, DateMark>;
}

export interface StreakChange {
  date: LocalDate;
  kind:
    | 'streakShieldEarned'
    | 'weekendShieldEarned'
    | 'streakShieldSpent'
    | 'weekendShieldSpent'
    | 'ended';
}

export function markDate(learner: Learner, date: LocalDate): DateMark {
  learner.streak.dates[date] ??= {};
  return learner.streak.dates[date];
}

export function isActiveDate(learner: Learner, date: LocalDate): boolean {
  return learner.streak.dates[date]?.active === true;
}

function isPlanRestDay({ plan }: Learner, date: LocalDate): boolean {
  return plan !== null && planDayOn(plan, date)?.kind === 'rest';
}

export function isRestDate(learner: Learner, date: LocalDate): boolean {
  return (
    restWeekdayOn(learner.restChoices, date) === weekdayOf(date) || isPlanRestDay(learner, date)
  );
}

function passActiveDate(streak: Streak, date: LocalDate, mark: DateMark): StreakChange['kind'][] {
  const earned: StreakChange['kind'][] = [];
  streak.current += 1;
  streak.best = Math.max(streak.best, streak.current);
  streak.lastActiveDate = date;
  if (streak.current % DAYS_PER_STREAK_SHIELD === 0 && streak.streakShields < MAX_STREAK_SHIELDS) {
    streak.streakShields += 1;
    earned.push('streakShieldEarned');
  }
  if (mark.bossPasses && streak.weekendShields < MAX_WEEKEND_SHIELDS) {
    streak.weekendShields = Math.min(MAX_WEEKEND_SHIELDS, streak.weekendShields + mark.bossPasses);
    earned.push('weekendShieldEarned');
  }
  return earned;
}

function passMissedDate(streak: Streak, date: LocalDate): StreakChange['kind'] {
  if (isWeekend(date) && streak.weekendShields > 0) {
    streak.weekendShields -= 1;
    return 'weekendShieldSpent';
  }
  if (streak.streakShields > 0) {
    streak.streakShields -= 1;
    return 'streakShieldSpent';
  }
  streak.current = 0;
  return 'ended';
}

/** Lives the unsettled dates up to `last`. Those from `today` on are never a miss. */
function walk(
  learner: Learner,
  last: LocalDate,
  today: LocalDate,
): { streak: Streak; changes: StreakChange[] } {
  const { settled, settledThrough, dates } = learner.streak;
  const streak = { ...settled };
  const changes: StreakChange[] = [];
  const marked = Object.keys(dates).sort();
  // At zero nothing is spent, so a long absence is skipped and not walked.
  const after = (date: LocalDate | null): LocalDate | undefined =>
    date !== null && streak.current > 0
      ? addDays(date, 1)
      : marked.find((candidate) => candidate > (date ?? ''));

  for (let date = after(settledThrough); date && date <= last; date = after(date)) {
    const mark = dates[date];
    if (mark?.active) {
      for (const kind of passActiveDate(streak, date, mark)) changes.push({ date, kind });
    } else if (streak.current > 0 && date < today && !mark?.excused && !isRestDate(learner, date)) {
      changes.push({ date, kind: passMissedDate(streak, date) });
    }
  }
  return { streak, changes };
}

/** The streak as it stands on `today`, with what shields did in the last two weeks. */
export function readStreak(
  learner: Learner,
  today: LocalDate,
): Streak & { changes: StreakChange[] } {
  const { streak, changes } = walk(learner, laterDate(today, learner.latestDate), today);
  return { ...streak, changes };
}

/** What the learner has yet to hear: today's gains, and what was spent since they last learned. */
export function streakNews(learner: Learner, today: LocalDate): StreakChange[] {
  const lastActiveBefore = walk(learner, addDays(today, -1), today).streak.lastActiveDate ?? '';
  return readStreak(learner, today).changes.filter((change) => change.date > lastActiveBefore);
}

export function settleStreak(learner: Learner, today: LocalDate): void {
  const through = addDays(today, -UNSETTLED_DAYS);
  const log = learner.streak;
  log.settled = walk(learner, through, today).streak;
  log.settledThrough = through;
  for (const date of Object.keys(log.dates)) if (date <= through) delete log.dates[date];
  learner.restChoices = choicesSince(learner.restChoices, through);
}

/** Before a plan is archived: its rest days must go on costing nothing. */
export function keepPastRestDays(learner: Learner, today: LocalDate): void {
  for (let back = 0; back < UNSETTLED_DAYS; back += 1) {
    const date = addDays(today, -back);
    if (isPlanRestDay(learner, date)) markDate(learner, date).excused = true;
  }
}

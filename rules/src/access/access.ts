import { type Learner, planToday } from '../learner/state';
import { dateOfDay, weekOfLesson, weekOn } from '../plan/calendar';
import { BOSS_DAY, type Plan } from '../plan/model';
import { addDays, HOUR_MS, laterDate, type LocalDate, type Moment } from '../time/date';
import { paidUntil, tierAt } from './tier';

/** How long a lesson that was on screen when a trial or Pro ended can still be finished. */
const FINISHING_GRACE_MS = 24 * HOUR_MS;

/** `continuing` asks about going on with something already opened, as a coach call does. */
export type Target =
  | { kind: 'lesson'; lessonId: string; continuing?: boolean }
  | { kind: 'booster'; boosterId: string; continuing?: boolean }
  | { kind: 'boss'; week: number }
  | { kind: 'practice' }
  | { kind: 'weekContent'; week: number };

export type RefusalReason =
  | 'not_in_plan'
  | 'boss_not_yet'
  | 'week_not_begun'
  | 'weekly_lesson_used'
  | 'new_plan_wait'
  | 'daily_booster_used'
  | 'not_opened';

export interface Refusal {
  allowed: false;
  reason: RefusalReason;
  /** When the free tier next opens something of this kind; null if this plan has no more. */
  opensOn: LocalDate | null;
}

/** `uses` names the free allowance that opening it would spend. */
export type Verdict = { allowed: true; uses: 'weeklyLesson' | 'dailyBooster' | null } | Refusal;

const OPEN: Verdict = { allowed: true, uses: null };

function refuse(reason: RefusalReason, opensOn: LocalDate | null = null): Refusal {
  return { allowed: false, reason, opensOn };
}

/** Whether a trial or Pro would open it. */
export function isPaywalled({ reason }: Refusal): boolean {
  return reason !== 'not_in_plan' && reason !== 'boss_not_yet';
}

function freeLessonOpensOn(plan: Plan, week: number): LocalDate {
  return laterDate(dateOfDay(plan, week, 1), week === 1 ? plan.firstFreeLessonOn : null);
}

function nextFreeLessonOn(plan: Plan, today: LocalDate): LocalDate | null {
  const dates = plan.weeks
    .filter(({ week }) => !plan.claims[week])
    .map(({ week }) => freeLessonOpensOn(plan, week));
  return dates.find((date) => date > today) ?? null;
}

function lessonAccess(
  learner: Learner,
  lessonId: string,
  continuing: boolean,
  now: Moment,
): Verdict {
  const { plan, lastOpened } = learner;
  if (learner.lessons[lessonId]?.owned) return OPEN;
  const wasOnScreen = continuing && lastOpened?.lessonId === lessonId && lastOpened.paid;
  if (wasOnScreen && now.at < paidUntil(learner) + FINISHING_GRACE_MS) return OPEN;

  const week = plan && weekOfLesson(plan, lessonId)?.week;
  if (!plan || !week) return refuse('not_in_plan');
  if (tierAt(learner, now.at) !== 'free') return OPEN;

  const today = planToday(learner, now.date);
  const claim = plan.claims[week];
  if (claim && claim !== lessonId)
    return refuse('weekly_lesson_used', nextFreeLessonOn(plan, today));
  const opensOn = freeLessonOpensOn(plan, week);
  if (today < opensOn) {
    return refuse(week <= weekOn(plan, today) ? 'new_plan_wait' : 'week_not_begun', opensOn);
  }
  if (claim) return OPEN;
  return continuing ? refuse('not_opened', today) : { allowed: true, uses: 'weeklyLesson' };
}

function boosterAccess(
  learner: Learner,
  boosterId: string,
  continuing: boolean,
  now: Moment,
): Verdict {
  if (tierAt(learner, now.at) !== 'free') return OPEN;
  const openedOn = (date: LocalDate): string[] => learner.days[date]?.boosters ?? [];
  if (openedOn(now.date).includes(boosterId)) return OPEN;
  // One that was opened just before midnight can be finished after it.
  if (continuing && openedOn(addDays(now.date, -1)).includes(boosterId)) return OPEN;
  if (openedOn(now.date).length === 0) {
    return continuing ? refuse('not_opened', now.date) : { allowed: true, uses: 'dailyBooster' };
  }
  let opensOn = addDays(now.date, 1);
  while (openedOn(opensOn).length > 0) opensOn = addDays(opensOn, 1);
  return refuse('daily_booster_used', opensOn);
}

/** May this learner open this, now? Screens, links, widgets, the fold and the server all ask here. */
export function access(learner: Learner, target: Target, now: Moment): Verdict {
  if (target.kind === 'lesson') {
    return lessonAccess(learner, target.lessonId, target.continuing ?? false, now);
  }
  if (target.kind === 'booster') {
    return boosterAccess(learner, target.boosterId, target.continuing ?? false, now);
  }
  const { plan } = learner;
  if (!plan) return refuse('not_in_plan');
  if (target.kind === 'practice') return OPEN;
  if (!plan.weeks[target.week - 1]) return refuse('not_in_plan');

  const today = planToday(learner, now.date);
  if (target.kind === 'boss') {
    const opensOn = dateOfDay(plan, target.week, BOSS_DAY);
    return today >= opensOn ? OPEN : refuse('boss_not_yet', opensOn);
  }
  // The next week is served early, so that it is there if it begins offline.
  const isInReach = tierAt(learner, now.at) !== 'free' || target.week <= weekOn(plan, today) + 1;
  return isInReach ? OPEN : refuse('week_not_begun', dateOfDay(plan, target.week, 1));
}

import { addDays, daysBetween, type LocalDate } from '../time/date';
import {
  BOSS_DAY,
  DAYS_PER_WEEK,
  type Plan,
  PLAN_WEEKS,
  type PlanDay,
  type PlanWeek,
} from './model';

type Dated = Pick<Plan, 'startDate'>;

const REASSESSMENT_WEEK = 5;

export function dateOfDay(plan: Dated, week: number, day: number): LocalDate {
  return addDays(plan.startDate, (week - 1) * DAYS_PER_WEEK + day - 1);
}

/** From 1, and past 12 once the plan has ended. */
export function weekOn(plan: Dated, date: LocalDate): number {
  return Math.max(1, Math.floor(daysBetween(plan.startDate, date) / DAYS_PER_WEEK) + 1);
}

export function lastDateOf(plan: Dated): LocalDate {
  return dateOfDay(plan, PLAN_WEEKS, BOSS_DAY);
}

/** When self-ratings open. A changed résumé needs no wait. */
export function reassessmentOpensOn(plan: Dated): LocalDate {
  return dateOfDay(plan, REASSESSMENT_WEEK, 1);
}

export function planDayOn(plan: Plan, date: LocalDate): PlanDay | undefined {
  const elapsed = daysBetween(plan.startDate, date);
  return plan.weeks[Math.floor(elapsed / DAYS_PER_WEEK)]?.days[elapsed % DAYS_PER_WEEK];
}

export function lessonsOfWeek(week: PlanWeek): string[] {
  return week.days.flatMap((day) => day.lessonId ?? []);
}

export function weekOfLesson(plan: Plan, lessonId: string): PlanWeek | undefined {
  return plan.weeks.find((week) => week.days.some((day) => day.lessonId === lessonId));
}

import { type PlannedLearner, planToday } from '../learner/state';
import { lastDateOf } from '../plan/calendar';
import { type Plan, PLAN_DAYS, type ScorePoint } from '../plan/model';
import { addDays, laterDate, type LocalDate } from '../time/date';

/** The overall score at the end of a date. Before the plan it is the starting score. */
export function scoreOn(plan: Plan, date: LocalDate): number {
  return plan.scores.filter((point) => point.date <= date).at(-1)?.score ?? plan.startScore;
}

export interface ScoreChart {
  /** The plan's 12 weeks, or the last 12 once it has ended. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** One a date, from the first to today. */
  points: (ScorePoint & { practised: boolean })[];
  reassessedOn: LocalDate[];
}

export function scoreChart(learner: PlannedLearner, date: LocalDate): ScoreChart {
  const { plan } = learner;
  const today = laterDate(planToday(learner, date), plan.startDate);
  const lastDate = laterDate(today, lastDateOf(plan));
  const firstDate = addDays(lastDate, 1 - PLAN_DAYS);
  const recorded = new Map(plan.scores.map((point) => [point.date, point.score]));
  const points: ScoreChart['points'] = [];
  let score = scoreOn(plan, firstDate);
  for (let day = firstDate; day <= today; day = addDays(day, 1)) {
    score = recorded.get(day) ?? score;
    points.push({ date: day, score, practised: recorded.has(day) });
  }
  const revised = new Set(plan.revisions.map((revision) => revision.date));
  return {
    firstDate,
    lastDate,
    points,
    reassessedOn: [...revised].filter((day) => day >= firstDate),
  };
}

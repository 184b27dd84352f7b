import type { SkillId } from '../content/skill';
import { type PlannedLearner, planToday } from '../learner/state';
import { dateOfDay, weekOn } from '../plan/calendar';
import { BOSS_DAY, type BossRecord, type Plan, PLAN_WEEKS, type PlanWeek } from '../plan/model';
import { addDays, type LocalDate } from '../time/date';
import { scoreOn } from './history';

export interface Recap {
  firstDate: LocalDate;
  lastDate: LocalDate;
  score: { from: number; to: number };
  /** Skills whose recall moved, the largest rise first. */
  skills: { skillId: SkillId; from: number; to: number }[];
  lessons: number;
  answers: number;
  /** The mean score of counted answers; null where there were none. */
  accuracy: number | null;
  bosses: BossRecord[];
  /** Lessons whose action was done at work. */
  actions: string[];
  reassessed: boolean;
  nextWeek: PlanWeek | null;
}

/** A recap of one week, or of several for the plan's closing one. */
export function recapOf(plan: Plan, firstWeek: number, lastWeek = firstWeek): Recap {
  const weeks = plan.weeks.slice(firstWeek - 1, lastWeek).map(({ week }) => week);
  const tallies = weeks.flatMap((week) => plan.tallies[week] ?? []);
  const sum = (field: 'lessons' | 'answers' | 'answerScore'): number =>
    tallies.reduce((total, tally) => total + tally[field], 0);
  const moves = new Map<SkillId, Recap['skills'][number]>();
  for (const tally of tallies) {
    for (const [id, { from, to }] of Object.entries(tally.recall)) {
      const skillId = id as SkillId;
      moves.set(skillId, { skillId, from: moves.get(skillId)?.from ?? from, to });
    }
  }
  const firstDate = dateOfDay(plan, firstWeek, 1);
  const lastDate = dateOfDay(plan, lastWeek, BOSS_DAY);
  return {
    firstDate,
    lastDate,
    score: { from: scoreOn(plan, addDays(firstDate, -1)), to: scoreOn(plan, lastDate) },
    skills: [...moves.values()]
      .filter(({ from, to }) => Math.round(100 * from) !== Math.round(100 * to))
      .sort((a, b) => b.to - b.from - (a.to - a.from) || (a.skillId < b.skillId ? -1 : 1)),
    lessons: sum('lessons'),
    answers: sum('answers'),
    accuracy: sum('answers') > 0 ? sum('answerScore') / sum('answers') : null,
    bosses: weeks.flatMap((week) => plan.bosses[week] ?? []),
    actions: tallies.flatMap((tally) => tally.actions),
    reassessed: plan.revisions.some(({ date }) => date >= firstDate && date <= lastDate),
    nextWeek: plan.weeks[lastWeek] ?? null,
  };
}

export function endedWeeks(learner: PlannedLearner, date: LocalDate): number {
  return Math.min(PLAN_WEEKS, weekOn(learner.plan, planToday(learner, date)) - 1);
}

export function recapNotice(plan: Plan, week: number): string {
  return `recap:${plan.id}:${week}`;
}

/** The latest ended week whose recap has not been offered. They come one at a time. */
export function recapOnOffer(learner: PlannedLearner, date: LocalDate): number | null {
  for (let week = endedWeeks(learner, date); week >= 1; week -= 1) {
    if (!learner.seenNotices.includes(recapNotice(learner.plan, week))) return week;
  }
  return null;
}

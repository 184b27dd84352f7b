import { dateOfDay, weekOn } from '../plan/calendar';
import { layOutWeek, reshapeWeeks } from '../plan/layout';
import type { Plan, Revision } from '../plan/model';
import { findSkill, type Report } from '../report/report';
import { overallScore } from '../score/recall';
import { withRestChoice } from '../streak/rest-day';
import { keepPastRestDays } from '../streak/streak';
import type { LocalDate } from '../time/date';
import type { EventOf } from './events';
import { recordScore } from './record';
import { hasPlan, type Learner, planToday, pushBounded } from './state';

const REVISIONS_KEPT = 12;

/** A new plan must not hand out a second free lesson within the old plan's week. */
function firstFreeLessonAfter(old: Plan, today: LocalDate): LocalDate | null {
  const week = weekOn(old, today);
  if (old.claims[week]) return dateOfDay(old, week + 1, 1);
  return old.firstFreeLessonOn && old.firstFreeLessonOn > today ? old.firstFreeLessonOn : null;
}

function archive(learner: Learner, old: Plan, today: LocalDate): void {
  keepPastRestDays(learner, today);
  for (const [week, lessonId] of Object.entries(old.claims)) {
    const record = learner.lessons[lessonId];
    if (record && Number(week) <= weekOn(old, today)) record.owned = true;
  }
}

export function createPlan(learner: Learner, event: EventOf<'plan_created'>): void {
  const old = learner.plan;
  const today = planToday(learner, event.date);
  if (old) archive(learner, old, today);
  learner.report = event.report;
  learner.draftReport = null;
  learner.dailyMinutes = event.dailyMinutes;
  learner.plan = {
    id: event.planId,
    startDate: event.date,
    weeks: event.weeks.map((week) => layOutWeek(week, event.date, learner.restChoices)),
    opened: [],
    claims: {},
    firstFreeLessonOn: old && firstFreeLessonAfter(old, today),
    bosses: {},
    tallies: {},
    startScore: overallScore(learner),
    scores: [],
    revisions: [],
  };
}

function movedLevels(before: Report, after: Report): Revision['levels'] {
  return after.skills.flatMap(({ skillId, level, source }) => {
    const from = findSkill(before, skillId)?.level;
    return from && from !== level ? [{ skillId, from, to: level, source }] : [];
  });
}

export function revisePlan(learner: Learner, event: EventOf<'plan_revised'>): void {
  if (!hasPlan(learner) || learner.plan.id !== event.planId) return;
  const { plan, report } = learner;
  const today = planToday(learner, event.date);
  const weeks = reshapeWeeks(learner, plan, today, event.weeks);
  const revision: Revision = {
    date: today,
    reportId: event.report.id,
    fit: { from: report.fitScore, to: event.report.fitScore },
    levels: movedLevels(report, event.report),
    weeks: weeks.flatMap(({ week, skillId }, index) => {
      const from = plan.weeks[index]?.skillId;
      return from && from !== skillId ? [{ week, from, to: skillId }] : [];
    }),
  };
  pushBounded(plan.revisions, revision, REVISIONS_KEPT);
  plan.weeks = weeks;
  learner.report = event.report;
  recordScore(learner, event);
}

export function chooseRestDay(learner: Learner, event: EventOf<'rest_day_chosen'>): void {
  learner.restChoices = withRestChoice(learner.restChoices, event.weekday, event.date);
  const { plan } = learner;
  if (plan) plan.weeks = reshapeWeeks(learner, plan, event.date);
}

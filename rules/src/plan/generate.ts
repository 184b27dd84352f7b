import { LESSONS_PER_UNIT } from '../content/ids';
import { finishedLessonIds, type Learner, planToday } from '../learner/state';
import type { Assessment } from '../report/assess';
import type { LocalDate } from '../time/date';
import { lessonsOfWeek, weekOn } from './calendar';
import { settledDays } from './layout';
import type { Plan, WeekOutline } from './model';
import { type OpenWeek, outlineWeeks, WHOLE_PLAN } from './outline';

/** Twelve weeks from the lessons that this learner has not finished. */
export function outlineNewPlan(learner: Learner, assessment: Assessment): WeekOutline[] {
  const finished = new Set(finishedLessonIds(learner));
  return outlineWeeks(assessment, WHOLE_PLAN, { finished, placed: new Set() });
}

/** After a reassessment: new outlines for the weeks that still have free days. */
export function outlineRestOfPlan(
  learner: Learner,
  plan: Plan,
  assessment: Assessment,
  date: LocalDate,
): WeekOutline[] {
  const today = planToday(learner, date);
  const placed = new Set<string>();
  const openWeeks: OpenWeek[] = [];
  for (const week of plan.weeks) {
    const lessons = lessonsOfWeek(week);
    const isUnderWay =
      week.week === weekOn(plan, today) && lessons.some((id) => plan.opened.includes(id));
    const settled = settledDays(learner, plan, week, today);
    const hasFreeLesson = settled.filter((day) => day.lessonId).length < lessons.length;
    if (isUnderWay || !hasFreeLesson) {
      // Its dropped lesson comes back if the Rest Day goes, so that one is spoken for too.
      const mayReturn = settled.length < LESSONS_PER_UNIT ? week.lessonIds : [];
      [...lessons, ...mayReturn].forEach((id) => placed.add(id));
    } else {
      settled.forEach((day) => day.lessonId && placed.add(day.lessonId));
      openWeeks.push({ week: week.week, room: LESSONS_PER_UNIT - settled.length });
    }
  }
  const finished = new Set(finishedLessonIds(learner));
  return outlineWeeks(assessment, openWeeks, { finished, placed });
}

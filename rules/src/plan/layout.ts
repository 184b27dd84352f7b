import { isLessonFinished, type Learner } from '../learner/state';
import { type RestChoice, restWeekdayOn } from '../streak/rest-day';
import { addDays, type LocalDate, weekdayOf } from '../time/date';
import { dateOfDay } from './calendar';
import { BOSS_DAY, type Plan, type PlanDay, type PlanWeek, type WeekOutline } from './model';

const LESSON_DAYS = [1, 2, 3, 4, 5, 6];

/** The days of a week that nothing may change any more: past, opened or done. */
export function settledDays(
  learner: Learner,
  plan: Plan,
  week: PlanWeek,
  today: LocalDate,
): PlanDay[] {
  return week.days.filter(({ day, kind, lessonId }) => {
    if (kind === 'boss') return false;
    if (dateOfDay(plan, week.week, day) < today) return true;
    if (lessonId === null) return false;
    return plan.opened.includes(lessonId) || isLessonFinished(learner, lessonId);
  });
}

function isRestDay(choices: readonly RestChoice[], date: LocalDate, day: number): boolean {
  const chosen = restWeekdayOn(choices, date);
  const standsInForBoss = day === BOSS_DAY - 1 && chosen === weekdayOf(addDays(date, 1));
  return chosen === weekdayOf(date) || standsInForBoss;
}

/** Puts a week's lessons on its days in order, around the Rest Day and the days that stay. */
export function layOutWeek(
  outline: WeekOutline,
  startDate: LocalDate,
  restChoices: readonly RestChoice[] = [],
  settled: readonly PlanDay[] = [],
): PlanWeek {
  const waiting = outline.lessonIds.filter((id) => !settled.some((day) => day.lessonId === id));
  const days = LESSON_DAYS.map((day): PlanDay => {
    const kept = settled.find((candidate) => candidate.day === day);
    if (kept) return { ...kept };
    const rests = isRestDay(restChoices, dateOfDay({ startDate }, outline.week, day), day);
    const lessonId = rests ? undefined : waiting.shift();
    return lessonId ? { day, kind: 'lesson', lessonId } : { day, kind: 'rest', lessonId: null };
  });
  return { ...outline, days: [...days, { day: BOSS_DAY, kind: 'boss', lessonId: null }] };
}

/** The plan's weeks with `outlines` in place of those they name, and today's Rest Day applied. */
export function reshapeWeeks(
  learner: Learner,
  plan: Plan,
  today: LocalDate,
  outlines: readonly WeekOutline[] = [],
): PlanWeek[] {
  const settled = plan.weeks.map((week) => settledDays(learner, plan, week, today));
  const pinned = new Set(settled.flat().map((day) => day.lessonId));
  return plan.weeks.map((week, index) => {
    const outline = outlines.find((candidate) => candidate.week === week.week) ?? week;
    const lessonIds = outline.lessonIds.filter((id) => !pinned.has(id));
    return layOutWeek(
      { ...outline, lessonIds },
      plan.startDate,
      learner.restChoices,
      settled[index],
    );
  });
}

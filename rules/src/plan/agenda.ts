import { access, type Refusal } from '../access/access';
import { isLessonFinished, type PlannedLearner, planToday } from '../learner/state';
import type { LocalDate, Moment } from '../time/date';
import { dateOfDay, lastDateOf, lessonsOfWeek, planDayOn, weekOn } from './calendar';
import { BOSS_DAY, type PlanDay, type PlanWeek } from './model';

export type DayStatus = 'available' | 'locked' | 'done' | 'skipped' | 'rest';

export interface DayView extends PlanDay {
  date: LocalDate;
  status: DayStatus;
  /** Why it cannot be opened now. A skipped or done day can be locked too. */
  refusal: Refusal | null;
}

export function viewDays(learner: PlannedLearner, week: PlanWeek, now: Moment): DayView[] {
  const { plan } = learner;
  return week.days.map((day) => {
    const date = dateOfDay(plan, week.week, day.day);
    if (day.kind === 'rest') return { ...day, date, status: 'rest', refusal: null };
    const { lessonId } = day;
    const verdict = access(
      learner,
      lessonId ? { kind: 'lesson', lessonId } : { kind: 'boss', week: week.week },
      now,
    );
    const refusal = verdict.allowed ? null : verdict;
    const done = lessonId ? isLessonFinished(learner, lessonId) : plan.bosses[week.week]?.passedOn;
    if (done) return { ...day, date, status: 'done', refusal };
    if (lessonId && date < now.date) return { ...day, date, status: 'skipped', refusal };
    return { ...day, date, status: refusal ? 'locked' : 'available', refusal };
  });
}

export interface LessonOffer {
  lessonId: string;
  week: number;
}

export interface Agenda {
  /** The current week, or null once the plan has ended. */
  week: PlanWeek | null;
  isRestDay: boolean;
  /** The current week's earliest unfinished lesson that the tier allows. */
  lesson: LessonOffer | null;
  /** Where there is none: the week's next lesson behind a lock. */
  locked: (LessonOffer & { refusal: Refusal }) | null;
  /** One lesson from an earlier week, so that time away never shows as a pile of debt. */
  catchUp: LessonOffer | null;
  /** Once the week's lessons are done: the next one that the tier can take early. */
  ahead: LessonOffer | null;
  /** The latest Boss that has opened and is not yet passed, if it is this week's or last week's. */
  bossWeek: number | null;
}

export function agendaFor(learner: PlannedLearner, now: Moment): Agenda {
  const { plan } = learner;
  const today = planToday(learner, now.date);
  const current = weekOn(plan, today);
  const verdictOf = (lessonId: string): ReturnType<typeof access> =>
    access(learner, { kind: 'lesson', lessonId }, now);
  const unfinished = (week: PlanWeek): LessonOffer[] =>
    lessonsOfWeek(week)
      .filter((lessonId) => !isLessonFinished(learner, lessonId))
      .map((lessonId) => ({ lessonId, week: week.week }));
  const firstAllowed = (weeks: PlanWeek[]): LessonOffer | null =>
    weeks.flatMap(unfinished).find((offer) => verdictOf(offer.lessonId).allowed) ?? null;

  const week = today > lastDateOf(plan) ? null : (plan.weeks[current - 1] ?? null);
  const lesson = week && firstAllowed([week]);
  const next = week && !lesson ? unfinished(week)[0] : undefined;
  const verdict = next && verdictOf(next.lessonId);
  const bossWeek = today >= dateOfDay(plan, current, BOSS_DAY) ? current : current - 1;
  const hasOpenBoss = plan.weeks[bossWeek - 1] && !plan.bosses[bossWeek]?.passedOn;
  return {
    week,
    isRestDay: planDayOn(plan, now.date)?.kind === 'rest',
    lesson,
    locked: next && verdict && !verdict.allowed ? { ...next, refusal: verdict } : null,
    catchUp: firstAllowed(plan.weeks.slice(0, current - 1)),
    ahead: week && !lesson && !next ? firstAllowed(plan.weeks.slice(current)) : null,
    bossWeek: hasOpenBoss ? bossWeek : null,
  };
}

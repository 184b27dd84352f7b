import type { Learner } from '../learner/state';
import { isActiveDate, isRestDate } from '../streak/streak';
import { addDays, type LocalDate, localHour, type Moment } from '../time/date';

export const MAX_REMINDERS_PER_DATE = 2;
/** iOS keeps only 64 pending notifications. */
const DATES_AHEAD = 14;
const DEFAULT_HOURS = [8, 19];

export interface Reminder {
  date: LocalDate;
  hour: number;
}

/** From the start of one hour to the start of another, maybe over midnight. Equal hours mean none. */
export interface QuietHours {
  from: number;
  until: number;
}

export function isQuietHour({ from, until }: QuietHours, hour: number): boolean {
  return from <= until ? hour >= from && hour < until : hour >= from || hour < until;
}

/** The learner's two busiest hours outside quiet hours, filled up from the defaults. */
export function reminderHours(activityHours: readonly number[], quiet: QuietHours): number[] {
  const learned = activityHours
    .map((count, hour) => ({ count, hour }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || a.hour - b.hour)
    .map(({ hour }) => hour);
  return [...new Set([...learned, ...DEFAULT_HOURS])]
    .filter((hour) => !isQuietHour(quiet, hour))
    .slice(0, MAX_REMINDERS_PER_DATE)
    .sort((a, b) => a - b);
}

/** Those of `booked` that have gone off today. */
export function firedToday(booked: readonly Reminder[], now: Moment): Reminder[] {
  return booked.filter(({ date, hour }) => date === now.date && hour <= localHour(now));
}

/** The reminders still to come. `booked` is what was scheduled before, whether fired or not. */
export function planReminders(
  learner: Learner,
  now: Moment,
  quiet: QuietHours,
  booked: readonly Reminder[],
): Reminder[] {
  const hours = reminderHours(learner.activityHours, quiet);
  const hoursLeftToday = hours
    .filter((hour) => hour > localHour(now))
    .slice(0, Math.max(0, MAX_REMINDERS_PER_DATE - firedToday(booked, now).length));
  return Array.from({ length: DATES_AHEAD }, (_, ahead) => addDays(now.date, ahead))
    .filter((date) => !isRestDate(learner, date) && !isActiveDate(learner, date))
    .flatMap((date) =>
      (date === now.date ? hoursLeftToday : hours).map((hour) => ({ date, hour })),
    );
}

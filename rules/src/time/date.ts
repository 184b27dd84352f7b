/** A learner's calendar date as `YYYY-MM-DD`. Such strings sort in date order. */
export type LocalDate = string;

/** An instant (ms since 1970) with the date and UTC offset (minutes east) that the learner saw. */
export interface Moment {
  at: number;
  date: LocalDate;
  offset: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

// Dates are counted in UTC, where every day has 24 hours, whatever zone the code runs in.
function dateOf(utcMs: number): LocalDate {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function momentAt(at: number, offset: number): Moment {
  return { at, offset, date: dateOf(at + offset * MINUTE_MS) };
}

export function localHour({ at, offset }: Moment): number {
  return new Date(at + offset * MINUTE_MS).getUTCHours();
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOf(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function laterDate(a: LocalDate, b: LocalDate | null): LocalDate {
  return b !== null && b > a ? b : a;
}

export function weekdayOf(date: LocalDate): Weekday {
  return WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7] as Weekday;
}

export function isWeekend(date: LocalDate): boolean {
  const weekday = weekdayOf(date);
  return weekday === 'sat' || weekday === 'sun';
}

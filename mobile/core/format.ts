import type { LocalDate } from '@career/rules/time/date';
import { format } from 'date-fns/format';

function formatDate(date: LocalDate, pattern: string): string {
  // Noon, since some zones have no midnight on the day that their clocks change.
  return format(new Date(`${date}T12:00:00`), pattern);
}

export const longDate = (date: LocalDate): string => formatDate(date, 'EEEE, MMMM d');
export const shortDate = (date: LocalDate): string => formatDate(date, 'MMM d');
export const weekdayName = (date: LocalDate): string => formatDate(date, 'EEEE');
export const shortWeekday = (date: LocalDate): string => formatDate(date, 'EEE');
export const dateRange = (first: LocalDate, last: LocalDate): string =>
  `${shortDate(first)} – ${shortDate(last)}`;
export const instantDate = (at: number): string => format(at, 'MMMM d, yyyy');
export const instantTime = (at: number): string => format(at, "EEEE, MMMM d 'at' p");

export const percent = (share: number): string => `${Math.round(100 * share)}%`;

/** With a true minus sign, which screen readers speak. */
export function signed(value: number, decimals = 0): string {
  const sign = ['−', '', '+'][Math.sign(value) + 1];
  return `${sign}${Math.abs(value).toFixed(decimals)}`;
}

/** A passage without the line wraps of the file that it came from. */
export function unwrapped(text: string): string {
  return text.replace(/([a-z])-\n([a-z])/g, '$1-$2').replace(/\s+/g, ' ');
}

import { type Moment, momentAt } from '@career/rules/time/date';
import { tzOffset } from '@date-fns/tz/tzOffset';

/** Milliseconds since 1970. */
export type Clock = () => number;

export function momentIn(timezone: string, at: number): Moment {
  return momentAt(at, tzOffset(timezone, new Date(at)));
}

/** tzOffset would also take any text with an offset inside it, so Intl decides. */
export function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

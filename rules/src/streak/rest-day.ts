import { addDays, laterDate, type LocalDate, type Weekday } from '../time/date';

/** Stops a learner from moving the Rest Day onto whichever day they are about to miss. */
const DAYS_BETWEEN_CHANGES = 7;

export interface RestChoice {
  weekday: Weekday | null;
  chosenOn: LocalDate;
  /** The date that it takes effect. */
  from: LocalDate;
}

export function restWeekdayOn(choices: readonly RestChoice[], date: LocalDate): Weekday | null {
  return choices.filter((choice) => choice.from <= date).at(-1)?.weekday ?? null;
}

export function withRestChoice(
  choices: readonly RestChoice[],
  weekday: Weekday | null,
  date: LocalDate,
): RestChoice[] {
  const standing = choices.filter((choice) => choice.from <= date && choice.chosenOn !== date);
  const previous = standing.at(-1);
  if ((previous?.weekday ?? null) === weekday) return standing;
  const from = laterDate(date, previous ? addDays(previous.from, DAYS_BETWEEN_CHANGES) : null);
  return [...standing, { weekday, chosenOn: date, from }];
}

/** Drops the choices that were replaced on or before `date`. */
export function choicesSince(choices: readonly RestChoice[], date: LocalDate): RestChoice[] {
  return choices.filter((_, index) => {
    const next = choices[index + 1];
    return !next || next.from > date;
  });
}

import { roundTo } from '../report/report';
import { addDays, type LocalDate, type Moment } from '../time/date';

const STARTING_EASE = 2.5;
const EASE_LOST_PER_LAPSE = 0.2;
const MINIMUM_EASE = 1.3;
/** A century: past it a due date would leave the calendar. */
const MAX_INTERVAL_DAYS = 36_500;

export interface Card {
  ease: number;
  intervalDays: number;
  dueAt: LocalDate;
  lapses: number;
  /** Counted answers so far, which picks the lesson's next question. */
  reviews: number;
  seenAt: number;
}

export function newCard({ at, date }: Moment): Card {
  return {
    ease: STARTING_EASE,
    intervalDays: 1,
    dueAt: addDays(date, 1),
    lapses: 0,
    reviews: 0,
    seenAt: at,
  };
}

export function reviewCard(card: Card, isRight: boolean, { at, date }: Moment): Card {
  const seen = { ...card, reviews: card.reviews + 1, seenAt: at };
  if (!isRight) {
    const ease = Math.max(MINIMUM_EASE, roundTo(card.ease - EASE_LOST_PER_LAPSE, 2));
    return { ...seen, ease, intervalDays: 1, dueAt: addDays(date, 1), lapses: card.lapses + 1 };
  }
  if (date < card.dueAt) return seen;
  const grown = Math.max(
    card.intervalDays + 1,
    Math.round(roundTo(card.intervalDays * card.ease, 6)),
  );
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, grown);
  return { ...seen, intervalDays, dueAt: addDays(date, intervalDays) };
}

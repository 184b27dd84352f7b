import { expect, test } from 'vitest';
import { newCard, reviewCard } from '../../src/review/card';
import { addDays, momentAt } from '../../src/time/date';

const on = (date) => momentAt(Date.parse(date), 0);
const fresh = newCard(on('2027-01-11'));
const whenDue = (card, isRight) => reviewCard(card, isRight, on(card.dueAt));
const lapsed = (times) => (times === 0 ? fresh : whenDue(lapsed(times - 1), false));

function intervals(card, count) {
  const next = whenDue(card, true);
  return count === 0 ? [] : [next.intervalDays, ...intervals(next, count - 1)];
}

test('a new card is due the next date, then grows by its ease', () => {
  expect(fresh).toMatchObject({ intervalDays: 1, dueAt: '2027-01-12', ease: 2.5 });
  expect(intervals(fresh, 4)).toEqual([3, 8, 20, 50]);
});

test('ease loses 0.2 a lapse and stops at 1.3', () => {
  expect([1, 2, 6, 7].map((times) => lapsed(times).ease)).toEqual([2.3, 2.1, 1.3, 1.3]);
});

test('a card at the lowest ease still grows', () => {
  expect(intervals(lapsed(6), 6)).toEqual([2, 3, 4, 5, 7, 9]);
});

test('before its due date a right answer leaves the schedule, and a wrong one resets it', () => {
  const card = whenDue(fresh, true);
  const early = on(addDays(card.dueAt, -2));
  expect(reviewCard(card, true, early)).toMatchObject({ intervalDays: 3, dueAt: card.dueAt });
  expect(reviewCard(card, false, early)).toMatchObject({
    intervalDays: 1,
    dueAt: addDays(early.date, 1),
    lapses: 1,
  });
});

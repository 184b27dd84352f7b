import { newLearner } from '@career/rules/learner/state';
import { firedToday, planReminders, reminderHours } from '@career/rules/reminders/plan';
import { markDate } from '@career/rules/streak/streak';
import { HOUR_MS, momentAt } from '@career/rules/time/date';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TODAY = '2027-01-06';
const NIGHT = { from: 22, until: 7 };
const at = (hour) => momentAt(Date.parse(TODAY) + hour * HOUR_MS, 0);
const hoursOn = (plan, date) => plan.filter((one) => one.date === date).map(({ hour }) => hour);
const activity = (counts) => Array.from({ length: 24 }, (_, hour) => counts[hour] ?? 0);

test('hours are the busiest two outside quiet hours, filled up from the defaults', () => {
  expect(reminderHours(activity({}), NIGHT)).toEqual([8, 19]);
  expect(reminderHours(activity({ 8: 1 }), NIGHT)).toEqual([8, 19]);
  expect(reminderHours(activity({ 23: 9, 6: 8, 21: 3, 7: 2, 12: 1 }), NIGHT)).toEqual([7, 21]);
  expect(reminderHours(activity({}), { from: 8, until: 19 })).toEqual([19]);
  expect(reminderHours(activity({ 3: 1 }), { from: 3, until: 3 })).toEqual([3, 8]);
});

test('an active date has none, and each of the 13 after it has two', () => {
  const learner = newLearner();
  markDate(learner, TODAY).active = true;
  const plan = planReminders(learner, at(12), NIGHT, []);
  expect(hoursOn(plan, TODAY)).toEqual([]);
  expect(plan).toHaveLength(26);
});

test('a Rest Day has none', () => {
  const learner = newLearner();
  learner.restChoices = [{ weekday: 'thu', chosenOn: TODAY, from: TODAY }];
  const plan = planReminders(learner, at(6), NIGHT, []);
  expect(hoursOn(plan, '2027-01-07')).toEqual([]);
  expect(plan).toHaveLength(24);
});

test('one that has fired counts toward the two', () => {
  const learner = newLearner();
  const booked = planReminders(learner, at(6), NIGHT, []);
  learner.activityHours = activity({ 18: 2, 21: 2 });
  expect(hoursOn(planReminders(learner, at(12), NIGHT, booked), TODAY)).toEqual([18]);
});

test('however the hours move during a day, at most two fire, and none is in the past', () => {
  const counts = fc.array(fc.nat(5), { minLength: 24, maxLength: 24 });
  fc.assert(
    fc.property(fc.array(counts, { minLength: 24, maxLength: 24 }), (logs) => {
      let booked = [];
      logs.forEach((activityHours, hour) => {
        const plan = planReminders({ ...newLearner(), activityHours }, at(hour), NIGHT, booked);
        booked = [...firedToday(booked, at(hour)), ...plan];
        expect(hoursOn(booked, TODAY).length).toBeLessThanOrEqual(2);
        expect(hoursOn(plan, TODAY).every((planned) => planned > hour)).toBe(true);
      });
    }),
    { numRuns: 30 },
  );
});

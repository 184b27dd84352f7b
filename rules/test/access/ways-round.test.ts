import { expect, test } from 'vitest';
import { SKILL_IDS } from '../../src/content/skill';
import { lessonsOfWeek } from '../../src/plan/calendar';
import { assess } from '../../src/report/assess';
import { Actor } from '../../src/story/actor';
import { DAY_MS, momentAt } from '../../src/time/date';

const START = Date.parse('2027-03-01T11:00:00Z');
const levels = SKILL_IDS.map((skillId) => ({ skillId, level: 'missing' as const, evidence: null }));
const roleFrom = (first: number) =>
  assess(levels, Object.fromEntries(SKILL_IDS.slice(first, first + 12).map((id) => [id, 1])));
const tryWeek = (actor: Actor, week: number) =>
  lessonsOfWeek(actor.learner.plan.weeks[week - 1]!).filter((id) => actor.lesson(id) === 'ok');

test('a reassessment gives no extra lesson', () => {
  const actor = new Actor(roleFrom(0), momentAt(START, 0));
  const claimed = tryWeek(actor, 1);
  actor.reassess(roleFrom(12));
  expect(claimed).toHaveLength(1);
  expect(tryWeek(actor, 1)).toEqual(claimed);
  expect(tryWeek(actor, 2)).toEqual([]);
});

test('moving the time zone either way gives one lesson a week and one booster a date', () => {
  const actor = new Actor(roleFrom(0), momentAt(START, 0));
  const boosterDates: string[] = [];
  const lessons = new Set<string>();
  [0, 840, -720, 840, 0, -720].forEach((offset, step) => {
    actor.look(momentAt(START + 6 * DAY_MS + step, offset));
    if (actor.booster(`booster-${step}`) === 'ok') boosterDates.push(actor.now.date);
    for (const week of [1, 2, 3]) tryWeek(actor, week).forEach((id) => lessons.add(id));
  });
  expect(boosterDates).toEqual(['2027-03-07', '2027-03-08', '2027-03-06']);
  expect(lessons.size).toBe(2);
});

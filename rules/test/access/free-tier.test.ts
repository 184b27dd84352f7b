import fc from 'fast-check';
import { expect, test } from 'vitest';
import { access } from '../../src/access/access';
import { lessonsOfWeek } from '../../src/plan/calendar';
import { anyChange, anyStart, begin, between, take, wait } from '../story/lives';

const anyDay = fc.record({
  lessons: fc.array(
    fc.record({ weeksAhead: between(-3, 2), place: between(0, 5), finishes: fc.boolean() }),
    { maxLength: 2 },
  ),
  boosters: fc.array(fc.constantFrom('first', 'second', 'third'), { maxLength: 3 }),
  practises: fc.boolean(),
  change: fc.oneof(
    { arbitrary: fc.constant(null), weight: 15 },
    { arbitrary: anyChange, weight: 1 },
  ),
});

test('over 84 days a free learner gets one lesson a week and one booster a date, and always those', () => {
  const anyDays = fc.array(anyDay, { minLength: 84, maxLength: 84 });
  fc.assert(
    fc.property(anyStart, anyDays, (start, days) => {
      const actor = begin({ ...start, isPro: false });
      const claims = new Map();
      days.forEach(({ lessons, boosters, practises, change }, day) => {
        const current = Math.floor(day / 7);
        if (change) take(actor, change);
        for (const { weeksAhead, place, finishes } of lessons) {
          const week = Math.min(11, Math.max(0, current + weeksAhead));
          const ids = lessonsOfWeek(actor.learner.plan.weeks[week]);
          const lessonId = ids[place % ids.length];
          if (week <= current && !claims.has(week)) claims.set(week, lessonId);
          const outcome = actor.lesson(lessonId, finishes ? [1, 0] : undefined);
          expect(outcome).toBe(claims.get(week) === lessonId ? 'ok' : 'paywall');
        }
        expect(boosters.map((id) => actor.booster(id))).toEqual(
          boosters.map((id) => (id === boosters[0] ? 'ok' : 'paywall')),
        );
        expect(access(actor.learner, { kind: 'practice' }, actor.now).allowed).toBe(true);
        if (practises) {
          const asked = actor.practise([1, 0, 1, 1, 0]);
          const earned = [...claims.values()];
          const locked = asked.filter(
            (id) => id.includes('/q') && !earned.includes(id.split('/')[0]),
          );
          expect([new Set(asked).size, locked]).toEqual([5, []]);
        }
        wait(actor, 1);
      });
    }),
    { numRuns: 40 },
  );
});

test('a new plan gives no second lesson in the week', () => {
  fc.assert(
    fc.property(anyStart, between(0, 6), (start, days) => {
      const actor = begin({ ...start, isPro: false });
      const firstLesson = () => lessonsOfWeek(actor.learner.plan.weeks[0])[0];
      actor.lesson(firstLesson(), [1, 1]);
      wait(actor, days);
      actor.startPlan(actor.learner.report);
      expect(actor.lesson(firstLesson())).toBe('paywall');
      wait(actor, 7 - days);
      expect(actor.lesson(firstLesson())).toBe('ok');
    }),
  );
});

test('opening everything on a trial keeps only the first lesson of each begun week', () => {
  fc.assert(
    fc.property(anyStart, (start) => {
      const actor = begin({ ...start, isPro: false });
      const { weeks } = actor.learner.plan;
      const opened = () => weeks.flatMap(lessonsOfWeek).filter((id) => actor.lesson(id) === 'ok');
      actor.trial();
      wait(actor, 6);
      expect(opened()).toEqual(weeks.flatMap(lessonsOfWeek));
      wait(actor, 1);
      expect(opened()).toEqual(weeks.slice(0, 2).map((week) => lessonsOfWeek(week)[0]));
      expect(actor.trial()).toBe('refused');
    }),
    { numRuns: 20 },
  );
});

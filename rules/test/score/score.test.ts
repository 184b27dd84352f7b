import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldEvents } from '../../src/learner/fold';
import { lessonsOfWeek } from '../../src/plan/calendar';
import { explainChange } from '../../src/score/explain';
import { scoreChart } from '../../src/score/history';
import { overallPoints, overallScore, recallOf } from '../../src/score/recall';
import {
  anyHistory,
  anyStart,
  anyWork,
  begin,
  between,
  live,
  offlineTwin,
  take,
  wait,
} from '../story/lives';

const ALL_RIGHT = [1, 1, 1, 1, 1];

test('the score starts at the fit score and stays in 0–100', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, (start, history) => {
      const actor = begin(start);
      expect(overallScore(actor.learner)).toBe(actor.learner.report.fitScore);
      for (const step of history) {
        take(actor, step);
        expect(overallPoints(actor.learner)).toBeGreaterThanOrEqual(0);
        expect(overallPoints(actor.learner)).toBeLessThanOrEqual(100);
      }
    }),
  );
});

test('right answers never lower it', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, anyWork, (start, history, work) => {
      const actor = live(start, history);
      const before = overallPoints(actor.learner);
      take(actor, { ...work, scores: ALL_RIGHT, correct: 10 });
      expect(overallPoints(actor.learner)).toBeGreaterThanOrEqual(before);
    }),
  );
});

test('time alone never moves it', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, between(1, 900), (start, history, days) => {
      const actor = live(start, history);
      const before = overallPoints(actor.learner);
      wait(actor, days);
      expect(overallPoints(actor.learner)).toBe(before);
      expect(scoreChart(actor.learner, actor.now.date).points.at(-1).score).toBe(
        Math.round(before),
      );
    }),
  );
});

test('replaying a lesson, or a Boss or round on the same date, cannot raise it', () => {
  fc.assert(
    fc.property(anyStart, between(6, 90), (start, days) => {
      const actor = live(start, [{ do: 'wait', days }]);
      const [lessonId] = lessonsOfWeek(actor.learner.plan.weeks[0]);
      const play = (scores, correct) => {
        expect([actor.lesson(lessonId, scores), actor.boss(1, correct)]).toEqual(['ok', 'ok']);
        actor.practise(scores);
        return overallPoints(actor.learner);
      };
      const first = play([0, 0, 0, 0, 0], 0);
      expect(play(ALL_RIGHT, 10)).toBe(first);
    }),
  );
});

test('the explained parts add up to the change shown, each with its own sign', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, anyWork, (start, history, work) => {
      const actor = live(start, history);
      const { learner } = actor;
      const before = structuredClone(learner);
      take(actor, work);
      const moves = Object.fromEntries(
        learner.report.skills.map(({ skillId }) => [
          skillId,
          recallOf(learner, skillId) - recallOf(before, skillId),
        ]),
      );
      const { beforeTenths, afterTenths, parts } = explainChange(learner, moves);
      expect(parts.reduce((sum, part) => sum + part.tenths, 0)).toBe(afterTenths - beforeTenths);
      expect(Math.round(beforeTenths / 10)).toBe(overallScore(before));
      expect(Math.round(afterTenths / 10)).toBe(overallScore(learner));
      expect(parts.filter((part) => part.tenths * moves[part.skillId] < 0)).toEqual([]);
    }),
  );
});

test('a late sync corrects the past dates of the chart', () => {
  fc.assert(
    fc.property(anyStart, between(1, 30), between(1, 30), (start, workDay, daysLate) => {
      const { twin, outbox } = offlineTwin(start, []);
      wait(twin, workDay);
      twin.practise(ALL_RIGHT);
      const online = live(start, [{ do: 'wait', days: workDay + daysLate }]);
      const merged = foldEvents([...online.events, ...outbox()]);
      expect(scoreChart(merged, online.now.date).points.map((point) => point.score)).toEqual([
        ...Array(workDay).fill(overallScore(online.learner)),
        ...Array(daysLate + 1).fill(overallScore(twin.learner)),
      ]);
    }),
  );
});

test('the log folds to the same learner in any order, and with events sent twice', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, (start, history) => {
      const { events, learner } = live(start, history);
      expect(foldEvents([...events].reverse().concat(events))).toEqual(learner);
    }),
  );
});

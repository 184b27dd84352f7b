import fc from 'fast-check';
import { expect, test } from 'vitest';
import { skillOfLesson } from '../../src/content/ids';
import { foldEvents } from '../../src/learner/fold';
import { isLessonFinished } from '../../src/learner/state';
import { bossQuestionIds } from '../../src/plan/boss';
import { dateOfDay, lessonsOfWeek } from '../../src/plan/calendar';
import { gapPriority } from '../../src/report/gaps';
import { WEEKDAYS } from '../../src/time/date';
import { SKILL_IDS } from '../../src/content/skill';
import {
  anyChange,
  anyHistory,
  anyLevels,
  anyStart,
  begin,
  live,
  offlineTwin,
  profiles,
  reassess,
  take,
  wait,
} from '../story/lives';

function expectWholePlan({ learner, now }) {
  const { weeks } = learner.plan;
  const lessons = weeks.flatMap(lessonsOfWeek);
  expect({
    days: weeks.map(({ days }) =>
      days.map(({ day, kind }) => (kind === 'boss' ? 'B' : day)).join(''),
    ),
    bossQuestions: weeks.map((week) => new Set(bossQuestionIds(learner, week, now.at)).size),
    repeats: lessons.length - new Set(lessons).size,
  }).toEqual({ days: Array(12).fill('123456B'), bossQuestions: Array(12).fill(10), repeats: 0 });
}

test.each([false, true])(
  'every shipped profile and gap count fills a plan (Rest Day: %s)',
  (rests) => {
    for (const weights of profiles) {
      const ids = Object.keys(weights);
      for (let gaps = 0; gaps <= ids.length; gaps += 1) {
        const levels = SKILL_IDS.map((id, index) =>
          ids.slice(0, gaps).includes(id)
            ? ['missing', 'needs_work', 'refresher'][index % 3]
            : 'strong',
        );
        const actor = begin({ weights, levels, restDay: rests ? WEEKDAYS[gaps % 7] : null });
        expectWholePlan(actor);
        const lengths = actor.learner.plan.weeks.map((week) => lessonsOfWeek(week).length);
        expect(lengths).toEqual(Array(12).fill(rests ? 5 : 6));
      }
    }
  },
);

test('a new plan runs in falling priority, with Strong skills only in review', () => {
  fc.assert(
    fc.property(anyStart, (start) => {
      const { weeks } = begin(start).learner.plan;
      const priorities = weeks.map((week) => gapPriority(week.basis));
      expect(priorities).toEqual([...priorities].sort((a, b) => b - a));
      for (const week of weeks) {
        expect(week.kind).toBe(week.basis.level === 'strong' ? 'review' : 'gap');
        expect(new Set(lessonsOfWeek(week).map(skillOfLesson))).toEqual(new Set([week.skillId]));
      }
    }),
  );
});

test('a plan stays whole through any history, with no empty day but a Rest Day', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, (start, history) => {
      expectWholePlan(live(start, history));
      const neverRests = history.filter((step) => step.do !== 'restDay');
      const { weeks } = live({ ...start, restDay: null }, neverRests).learner.plan;
      expect(weeks.flatMap(lessonsOfWeek)).toHaveLength(72);
    }),
  );
});

test('a reassessment or Rest Day change never alters a past, opened or done day', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, anyChange, (start, history, change) => {
      const actor = live(start, history);
      const { learner } = actor;
      const before = structuredClone(learner);
      take(actor, change);
      for (const { week, days } of before.plan.weeks) {
        const settled = days.filter(
          ({ day, lessonId }) =>
            dateOfDay(before.plan, week, day) < actor.now.date ||
            before.plan.opened.includes(lessonId) ||
            isLessonFinished(before, lessonId),
        );
        expect(settled.map(({ day }) => learner.plan.weeks[week - 1].days[day - 1])).toEqual(
          settled,
        );
      }
      expect(learner.plan.startDate).toBe(before.plan.startDate);
      expect([learner.cards, learner.skills]).toEqual([before.cards, before.skills]);
    }),
  );
});

test('work queued offline before a reassessment still counts after it', () => {
  fc.assert(
    fc.property(anyStart, anyLevels, (start, levels) => {
      const history = [{ do: 'wait', days: 28 }];
      const { twin, outbox } = offlineTwin(start, history);
      const [lessonId] = lessonsOfWeek(twin.learner.plan.weeks[4]);
      wait(twin, 0);
      twin.lesson(lessonId, [1, 0.5]);
      twin.practise([1, 0, 1, 1, 0]);

      const online = live(start, history);
      wait(online, 1);
      reassess(online, levels);
      const merged = foldEvents([...online.events, ...outbox()]);

      expect(isLessonFinished(merged, lessonId)).toBe(true);
      expect([merged.skills, merged.cards, merged.xp]).toEqual([
        twin.learner.skills,
        twin.learner.cards,
        twin.learner.xp,
      ]);
      expect(merged.report).toEqual(online.learner.report);
      expectWholePlan({ learner: merged, now: online.now });
    }),
  );
});

test('a later plan is whole and repeats no finished lesson', () => {
  fc.assert(
    fc.property(anyStart, anyHistory, (start, history) => {
      const actor = live(start, history);
      actor.startPlan(actor.learner.report);
      expectWholePlan(actor);
      const lessons = actor.learner.plan.weeks.flatMap(lessonsOfWeek);
      expect(lessons.filter((id) => isLessonFinished(actor.learner, id))).toEqual([]);
    }),
  );
});

import fc from 'fast-check';
import { SENIORITIES } from '../../src/content/role';
import { LEVELS, SKILL_IDS } from '../../src/content/skill';
import { assess } from '../../src/report/assess';
import { Actor } from '../../src/story/actor';
import { DAY_MS, MINUTE_MS, momentAt, WEEKDAYS } from '../../src/time/date';
import { roles } from '../roles/shipped';

// Random learners and their histories, shared by the property tests.

const MONDAY_MORNING = Date.UTC(2027, 0, 11, 8);

export const profiles = roles.flatMap((role) => SENIORITIES.map((level) => role.weights[level]));

export const assessed = (weights, levelOf) =>
  assess(
    SKILL_IDS.map((skillId, index) => ({
      skillId,
      level: levelOf(skillId, index),
      evidence: null,
    })),
    weights,
  );

const exactly = (arbitrary, length) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });
export const between = (min, max) => fc.integer({ min, max });
export const anyLevels = exactly(fc.constantFrom(...LEVELS, 'strong'), SKILL_IDS.length);
export const anyRestDay = fc.constantFrom(null, ...WEEKDAYS);

export const anyStart = fc.record({
  weights: fc.constantFrom(...profiles),
  levels: anyLevels,
  weekday: between(0, 6),
  restDay: anyRestDay,
  isPro: fc.boolean(),
});

export function begin({ weights, levels, weekday = 0, restDay = null, isPro = false }) {
  const actor = new Actor(
    assessed(weights, (_, index) => levels[index]),
    momentAt(MONDAY_MORNING + weekday * DAY_MS, 0),
  );
  wait(actor, 0);
  actor.record({ type: 'rest_day_chosen', weekday: restDay });
  if (isPro) actor.subscribe(actor.now.at + 1000 * DAY_MS);
  return actor;
}

/** A minute more than `days`, so that no two steps share an instant. */
export function wait(actor, days) {
  actor.look(momentAt(actor.now.at + days * DAY_MS + MINUTE_MS, 0));
}

export function reassess(actor, levels) {
  const weights = Object.fromEntries(
    actor.learner.report.skills.map(({ skillId, weight }) => [skillId, weight]),
  );
  wait(actor, 0);
  actor.reassess(assessed(weights, (_, index) => levels[index]));
}

const step = (name, fields) => fc.record({ do: fc.constant(name), ...fields });
const lessonStep = step('lesson', {
  weeksAhead: fc.constantFrom(0, 0, 0, -1, 1, 4),
  day: between(1, 6),
  scores: fc.option(exactly(fc.constantFrom(0, 0.5, 1), 2), { nil: undefined }),
});
export const anyWork = fc.oneof(
  lessonStep,
  lessonStep,
  step('practice', { scores: exactly(between(0, 1), 5) }),
  step('boss', { weeksAhead: between(-2, 0), correct: between(0, 10) }),
);
export const anyChange = fc.oneof(
  step('restDay', { weekday: anyRestDay }),
  step('reassess', { levels: anyLevels }),
);
export const anyHistory = fc.array(
  fc.oneof(
    { arbitrary: anyWork, weight: 6 },
    { arbitrary: step('wait', { days: between(1, 9) }), weight: 3 },
    { arbitrary: anyChange, weight: 1 },
  ),
  { maxLength: 50, size: 'max' },
);

export function take(actor, step) {
  wait(actor, step.days ?? 0);
  const { plan } = actor.learner;
  const elapsed = Math.floor((actor.now.at - Date.parse(plan.startDate)) / (7 * DAY_MS));
  const week = plan.weeks[Math.min(11, Math.max(0, elapsed + (step.weeksAhead ?? 0)))];
  const lessonId = step.do === 'lesson' && week.days[step.day - 1].lessonId;
  if (lessonId) actor.lesson(lessonId, step.scores);
  if (step.do === 'practice') actor.practise(step.scores);
  if (step.do === 'boss') actor.boss(week.week, step.correct);
  if (step.do === 'restDay') actor.record({ type: 'rest_day_chosen', weekday: step.weekday });
  if (step.do === 'reassess') reassess(actor, step.levels);
}

export function live(start, history) {
  const actor = begin(start);
  for (const step of history) take(actor, step);
  return actor;
}

/** A second phone that was in step with `actor` and has now gone offline. */
export function offlineTwin(start, history) {
  const twin = live(start, history);
  const synced = twin.events.length;
  const outbox = () =>
    twin.events.slice(synced).map((event) => ({ ...event, id: `offline-${event.id}` }));
  return { twin, outbox };
}

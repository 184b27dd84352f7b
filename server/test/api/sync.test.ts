import { randomUUID } from 'node:crypto';
import { gradeRewrite } from '@career/rules/coach/rewrite';
import { SERVER_DEVICE } from '@career/rules/learner/events';
import { foldEvents } from '@career/rules/learner/fold';
import { readStreak } from '@career/rules/streak/streak';
import { DAY_MS, HOUR_MS } from '@career/rules/time/date';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GOOD_REWRITE, GOOD_TURNS, WEAK_REWRITE } from '../support/library';
import { choice, type Phone, written } from '../support/phone';
import { START, useServer } from '../support/server';

const server = useServer();
const lessonOf = (id) => server.app.services.content.current().lessons.get(id) as any;

async function expectFreshFold(phone: Phone) {
  const snapshot = await phone.sync();
  expect(snapshot).toEqual(foldEvents(await phone.storedEvents()));
  return snapshot;
}

describe('POST /sync', () => {
  it('answers an empty batch without writing', async () => {
    const phone = await server.learner();
    const rowVersion = () =>
      server.query(`select xmin::text, xmax::text from users where id = '${phone.session.userId}'`);
    const before = await rowVersion();
    server.advance(HOUR_MS);
    expect(await phone.ok('/sync', { events: [], timezone: 'UTC' })).toEqual({
      now: server.now,
      userId: phone.session.userId,
      snapshot: expect.objectContaining({ report: phone.report }),
      rejected: [],
      server: { coach: 'built-in', testPurchases: true, contentVersion: expect.any(String) },
    });
    expect(await rowVersion()).toEqual(before);
  });

  it('counts a batch once when its reply is lost and the app retries', async () => {
    const phone = await server.learner();
    const events = phone.practiceEvents();
    const first = await phone.sync(events);
    const shouted = events.map((event) => ({ ...event, id: event.id.toUpperCase() }));
    expect(await phone.sync([...events, ...shouted])).toEqual(first);
    expect(first.skills.feedback.attempts).toBe(5);
    expect(first.xp.recent).toHaveLength(1);
  });

  it('counts simultaneous batches once each', async () => {
    const phone = await server.learner();
    const events = [...phone.practiceEvents(), ...phone.lessonEvents(phone.lessonId(1, 1))];
    await Promise.all([...events, ...events].reverse().map((event) => phone.sync([event])));
    await expectFreshFold(phone);
    expect(await phone.storedEvents()).toHaveLength(events.length + 2);
  });

  it('gives a shield back when an offline phone reports the day that it covered', async () => {
    const a = await server.learner();
    const b = await a.secondPhone();
    for (let day = 0; day < 7; day++) {
      await a.sync(a.practiceEvents());
      server.advanceDays(1);
    }
    const monday = a.practiceEvents('influence');
    server.advanceDays(1);
    await b.sync(b.practiceEvents());
    const streakOf = (snapshot) => readStreak(snapshot, snapshot.latestDate);
    expect(streakOf(await b.sync())).toMatchObject({ current: 8, streakShields: 0 });
    server.advanceDays(1);
    const late = await a.sync(monday);
    expect(late.skills.influence.attempts).toBe(5);
    expect(streakOf(late)).toMatchObject({ current: 9, streakShields: 1 });
    expect(await expectFreshFold(b)).toEqual(late);
  });

  it("ends in a fresh fold for any order, batching or repetition of two phones' events", async () => {
    const step = fc.record({
      phone: fc.nat(1),
      kind: fc.nat(5),
      pick: fc.nat(5),
      hours: fc.nat(60),
    });
    const delivery = fc.array(fc.array(fc.nat(), { maxLength: 12 }), { maxLength: 6 });
    const steps = fc.array(step, { minLength: 3, maxLength: 12 });
    const property = fc.asyncProperty(steps, delivery, async (script, batches) => {
      server.now = START;
      const first = await server.learner();
      const phones = [first, await first.secondPhone()];
      const fromServer = await first.storedEvents();
      const events = script.flatMap(({ phone: index, kind, pick, hours }) => {
        const phone = phones[index];
        server.advance(hours * HOUR_MS);
        return [
          () => phone.lessonEvents(phone.lessonId(1 + (pick % 2), 1 + pick)),
          () => phone.practiceEvents(pick % 2 ? 'feedback' : 'strategy'),
          () => [phone.event('boss_finished', phone.bossFields())],
          () => [phone.event('rest_day_chosen', { weekday: pick % 2 ? 'wed' : null })],
          () => [phone.event('booster_opened', { boosterId: pick % 2 ? 'first' : 'second' })],
          () =>
            phones.map((each) =>
              each.event('minutes_chosen', { dailyMinutes: each === first ? 10 : 30 }, server.now),
            ),
        ][kind]();
      });
      for (const [index, batch] of batches.entries()) {
        await phones[index % 2].sync(batch.map((pick) => events[pick % events.length]));
      }
      await first.sync(events);
      const snapshot = await expectFreshFold(phones[1]);
      const stored = await first.storedEvents();
      expect(stored.map(({ id }) => id).sort()).toEqual(
        [...fromServer, ...events].map(({ id }) => id).sort(),
      );
      expect(await first.sync()).toEqual(snapshot);
    });
    await fc.assert(property, { numRuns: 25 });
  });

  it('folds the log again when the snapshot is of another version', async () => {
    const phone = await server.learner();
    const snapshot = await phone.sync(phone.practiceEvents());
    await server.query(
      `update users set snapshot = '{}', snapshot_version = 0 where id = '${phone.session.userId}'`,
    );
    expect(await phone.sync()).toEqual(snapshot);
  });

  it('keeps work from a clock set forward, at the time of its arrival', async () => {
    const phone = await server.learner();
    const lessonId = phone.lessonId(5, 1);
    const future = server.advance(1000) + 30 * DAY_MS;
    const snapshot = await phone.sync(
      ['lesson_opened', 'lesson_finished'].map((type) => phone.event(type, { lessonId }, future)),
    );
    expect(snapshot.latestDate).toBe('2027-03-01');
    expect(snapshot.lessons[lessonId]).toMatchObject({ finishedOn: '2027-03-01', owned: false });
    expect((await phone.get('/plan/weeks/5')).status).toBe(402);
  });

  it("follows the phone's time zone, and passes over one that it does not know", async () => {
    const phone = await server.signUp('UTC');
    await phone.ok('/sync', { events: [], timezone: 'Pacific/Honolulu' });
    await phone.ok('/sync', {
      events: [phone.event('app_opened', {}, server.now, -600)],
      timezone: 'Mars/Olympus',
    });
    expect((await phone.buildPlan()).plan.startDate).toBe('2027-02-28');
  });
});

describe('scores', () => {
  it("are the server's own, for every kind of answer", async () => {
    const phone = await server.learner();
    const [scenario, rewrite] = lessonOf('feedback-01').items;
    const snapshot = await phone.sync([
      phone.event('item_answered', choice('feedback-01/i1', 3, scenario.options[0].text)),
      phone.event(
        'item_answered',
        written('feedback-01/i2', { kind: 'rewrite', text: GOOD_REWRITE }),
      ),
      phone.event('item_answered', choice('feedback-02/i1', 2, 'A line that was since reworded')),
      phone.event(
        'item_answered',
        written('feedback-02/i2', { kind: 'roleplay', turns: GOOD_TURNS }),
      ),
      phone.event(
        'item_answered',
        written('feedback-03/i2', { kind: 'rewrite', text: WEAK_REWRITE }),
      ),
    ]);
    const { score } = gradeRewrite(rewrite, 'standard', GOOD_REWRITE);
    expect(score).toBeGreaterThan(0.7);
    expect(snapshot.lessons['feedback-01'].scores).toEqual({ 0: 1, 1: score });
    expect(snapshot.lessons['feedback-02'].scores[0]).toBe(0);
    expect(snapshot.lessons['feedback-02'].scores[1]).toBeGreaterThan(0.7);
    expect(snapshot.lessons['feedback-03'].scores[1]).toBe(0);
    expect(Object.keys(snapshot.skills)).toEqual(['feedback']);
    expect(snapshot.skills.feedback.answers[0].choice).toBe(0);
  });

  it('decide a Boss', async () => {
    const phone = await server.learner();
    server.advanceDays(6);
    const { plan } = await phone.sync([phone.event('boss_finished', phone.bossFields())]);
    expect(plan.bosses[1]).toMatchObject({ bestCorrect: 10, passedOn: '2027-03-07' });
  });

  it('are stored for text that a database would refuse', async () => {
    const phone = await server.learner();
    const text = "Nul\0, half a pair \ud83d, a \\u0000 and a ' quote";
    await phone.sync([
      phone.event('item_answered', written('feedback-01/i2', { kind: 'rewrite', text })),
    ]);
    expect((await phone.storedEvents()).at(-1).answer.text).toBe(
      "Nul, half a pair , a \\u0000 and a ' quote",
    );
  });
});

describe('a bad event', () => {
  const roundId = randomUUID();
  const withAttempt = (p: Phone, attempt) => {
    const fields = p.bossFields();
    return p.event('boss_finished', {
      ...fields,
      attempts: [attempt, ...fields.attempts.slice(1)],
    });
  };

  it.each<[string, (phone: Phone) => unknown]>([
    ['malformed', () => null],
    ['malformed', () => 'text'],
    ['malformed', (p) => p.event('teleported')],
    ['malformed', (p) => p.event('app_opened', { v: 2 })],
    ['malformed', (p) => p.event('minutes_chosen', { dailyMinutes: 500 })],
    ['server_only', (p) => p.event('trial_started', { endsAt: START + 999 * DAY_MS })],
    ['server_only', (p) => p.event('subscription_changed', { subscription: { until: START * 2 } })],
    ['server_only', (p) => p.event('app_opened', { device: SERVER_DEVICE })],
    ['wrong_date', (p) => p.event('app_opened', { date: '2027-03-02' })],
    ['before_account', (p) => p.event('app_opened', {}, START - DAY_MS - 1)],
    ['unknown_lesson', (p) => p.event('lesson_opened', { lessonId: 'constructor' })],
    ['unknown_lesson', (p) => p.event('action_ticked', { lessonId: 'feedback-13', done: true })],
    ['unknown_booster', (p) => p.event('booster_finished', { boosterId: 'nothing' })],
    [
      'unknown_booster',
      (p) => p.event('booster_opened', { boosterId: 'later' }, START + 9 * DAY_MS),
    ],
    ['unknown_booster', (p) => p.event('item_answered', choice('later/b2'))],
    ['unknown_item', (p) => p.event('item_answered', choice('feedback-01/i3'))],
    ['wrong_item', (p) => p.event('item_answered', choice('feedback/s1'))],
    ['wrong_item', (p) => p.event('practice_answered', { ...choice('feedback-01/i1'), roundId })],
    ['wrong_item', (p) => withAttempt(p, choice('feedback-01/i1'))],
    ['wrong_answer', (p) => p.event('item_answered', choice('feedback-01/i2'))],
    [
      'wrong_answer',
      (p) =>
        p.event('item_answered', written('feedback-02/i2', { kind: 'rewrite', text: 'Hello' })),
    ],
    ['unknown_choice', (p) => p.event('item_answered', choice('feedback-01/i1', 7))],
    ['repeated_question', (p) => withAttempt(p, choice('feedback/s2'))],
    ['unknown_plan', async (p) => p.event('boss_finished', (await server.learner()).bossFields())],
  ])('is rejected as %s, and the rest is stored (%#)', async (code, make) => {
    const phone = await server.learner();
    const bad: any = await make(phone);
    const [before, after] = [phone.event('app_opened'), phone.event('app_opened')];
    const { rejected } = await phone.ok('/sync', { events: [before, bad, after] });
    expect(rejected).toEqual([
      { index: 1, id: bad?.id ?? null, code, message: expect.any(String) },
    ]);
    expect((await phone.storedEvents()).slice(2)).toEqual([before, after]);
  });

  it('never fails the batch, whatever it holds', async () => {
    const phone = await server.learner();
    const sound = [
      ...phone.lessonEvents('feedback-01'),
      phone.event('boss_finished', phone.bossFields()),
    ];
    const mutant = fc
      .tuple(fc.constantFrom(...sound), fc.nat(), fc.jsonValue())
      .map(([event, pick, value]) => ({
        ...event,
        id: randomUUID(),
        [Object.keys(event).at(-1 - (pick % 9))!]: value,
      }));
    const batches = fc.array(fc.oneof(mutant, fc.jsonValue()), { minLength: 5, maxLength: 10 });
    await fc.assert(
      fc.asyncProperty(batches, async (events) => void (await phone.ok('/sync', { events }))),
    );
    await expectFreshFold(phone);
  });
});

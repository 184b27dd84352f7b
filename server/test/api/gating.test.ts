import { TRIAL_MS } from '@career/rules/access/tier';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@career/rules/time/date';
import { describe, expect, it } from 'vitest';
import { GOOD_TURNS, NEWER_RESUME } from '../support/library';
import { type Phone, purchase } from '../support/phone';
import { START, useServer } from '../support/server';

const server = useServer();
const refusal = (reason, opensOn?) => ({
  status: 402,
  body: { error: { code: 'locked', reason, ...(opensOn && { opensOn }) } },
});
const open = (phone: Phone, lessonId) => phone.sync([phone.event('lesson_opened', { lessonId })]);
const ownedIds = async (phone: Phone) => (await phone.ok('/library')).lessons.map(({ id }) => id);

describe("a week's content", () => {
  it('reaches a free learner for begun weeks and the next', async () => {
    const phone = await server.learner();
    await phone.ok('/plan/weeks/2');
    expect(await phone.get('/plan/weeks/3')).toMatchObject(refusal('week_not_begun', '2027-03-15'));
    server.advanceDays(7);
    await phone.ok('/plan/weeks/3');
    expect((await phone.get('/plan/weeks/4')).status).toBe(402);
    for (const week of ['0', '13', '1.5', 'x'])
      expect((await phone.get(`/plan/weeks/${week}`)).status).toBe(400);
    expect((await (await server.signUp()).get('/plan/weeks/1')).status).toBe(404);
  });

  it('has the lesson that a Rest Day dropped and the starters, and no script or samples', async () => {
    const phone = await server.learner();
    await phone.sync([phone.event('rest_day_chosen', { weekday: 'wed' })]);
    const { lessons, questions } = await phone.ok('/plan/weeks/1');
    expect(lessons.map(({ id }) => id)).toEqual(phone.plan.weeks[0].lessonIds);
    expect(Object.keys(questions)).toHaveLength(18);
    expect(questions).toHaveProperty([`${phone.plan.weeks[0].skillId}/s6`]);
    expect(JSON.stringify(lessons)).not.toMatch(/"(samples|beats|formatVersion)"/);
  });
});

describe('the coach', () => {
  it("serves a free learner only in the week's claimed lesson", async () => {
    const phone = await server.learner();
    const [first, second] = [phone.lessonId(1, 1), phone.lessonId(1, 2)];
    expect(await phone.rewrite(`${first}/i2`)).toMatchObject(refusal('not_opened'));
    await open(phone, first);
    const { body } = await phone.rewrite(`${first}/i2`);
    expect(body).toMatchObject({ coach: 'built-in', feedback: { problem: null, score: 1 } });
    await open(phone, second);
    expect(await phone.roleplay(`${second}/i2`, GOOD_TURNS)).toMatchObject(
      refusal('weekly_lesson_used', '2027-03-08'),
    );
    expect(await phone.get(`/library/lessons/${second}`)).toMatchObject(
      refusal('weekly_lesson_used'),
    );
    expect((await phone.ok(`/library/lessons/${first}`)).id).toBe(first);
  });

  it("serves a free learner only in the date's first booster", async () => {
    const phone = await server.learner();
    await phone.sync(
      ['first', 'second'].map((boosterId) => phone.event('booster_opened', { boosterId })),
    );
    expect((await phone.rewrite('first/b1')).status).toBe(200);
    expect(await phone.rewrite('second/b1')).toMatchObject(
      refusal('daily_booster_used', '2027-03-02'),
    );
  });

  it('plays a conversation turn by turn, and grades it at the end', async () => {
    const phone = await server.learner();
    await phone.ok('/billing/trial', {});
    const replies = [];
    for (const count of [1, 2, 3]) {
      const { body } = await phone.roleplay('first/b2', GOOD_TURNS.slice(0, count), replies);
      expect(body.feedback).toEqual(count < 3 ? null : expect.objectContaining({ score: 1 }));
      replies.push(body.reply);
    }
    expect(new Set(replies).size).toBe(3);
  });

  it('refuses empty text and items that are not its own', async () => {
    const phone = await server.learner();
    await phone.ok('/billing/trial', {});
    expect(await phone.rewrite('first/b1', ' \n\u200b')).toMatchObject({
      status: 400,
      code: 'empty_answer',
    });
    expect(await phone.roleplay('first/b2', ['Hello', ''])).toMatchObject({
      status: 400,
      code: 'empty_answer',
    });
    expect((await phone.rewrite('first/b1', 'a'.repeat(601))).status).toBe(400);
    expect(await phone.rewrite('first/b2')).toMatchObject({ status: 400, code: 'wrong_item' });
    expect((await phone.rewrite('later/b1')).status).toBe(404);
    expect((await phone.rewrite('nothing-01/i2')).status).toBe(404);
    expect((await phone.get('/library/lessons/nothing-01')).status).toBe(404);
  });
});

describe('the library', () => {
  it('keeps results beyond the allowance, and opens nothing for them', async () => {
    const phone = await server.learner();
    const other = await phone.secondPhone();
    const [claimed, extra, ahead] = [
      phone.lessonId(1, 1),
      phone.lessonId(1, 3),
      phone.lessonId(9, 1),
    ];
    await phone.sync(phone.lessonEvents(claimed));
    const { lessons } = await other.sync([extra, ahead].flatMap((id) => other.lessonEvents(id)));
    expect(lessons[extra].finishedOn).toBe('2027-03-01');
    expect(await ownedIds(phone)).toEqual([claimed]);
    for (const id of [extra, ahead]) expect((await phone.rewrite(`${id}/i2`)).status).toBe(402);

    const light = await phone.ok('/library?only=questions');
    expect(light.lessons).toEqual([]);
    expect(Object.keys(light.questions)).toHaveLength(26 * 6 + 2);
    expect(light.questions).toHaveProperty([`${claimed}/q2`]);
  });

  it('gives no second free lesson through a new plan, and keeps the first', async () => {
    const phone = await server.learner();
    const earned = phone.lessonId(1, 1);
    await phone.sync(phone.lessonEvents(earned));
    await phone.buildPlan(NEWER_RESUME, { title: 'Backend Engineer', seniority: 'senior' });
    const next = phone.lessonId(1, 3);
    await phone.sync(phone.lessonEvents(next));
    expect(await phone.get(`/library/lessons/${next}`)).toMatchObject(
      refusal('new_plan_wait', '2027-03-08'),
    );
    expect(await ownedIds(phone)).toEqual([earned]);
  });
});

describe('the trial', () => {
  it('starts once, however many ask at once, and lasts 168 hours', async () => {
    const phone = await server.learner();
    const endsAt = server.advance(1000) + TRIAL_MS;
    const replies = await Promise.all([1, 2, 3, 4].map(() => phone.post('/billing/trial')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(replies.find(({ status }) => status === 200).body).toEqual({
      tier: 'trial',
      trialEndsAt: new Date(endsAt).toISOString(),
    });
    server.now = endsAt - 1;
    await phone.ok('/plan/weeks/12');
    server.now = endsAt;
    expect((await phone.get('/plan/weeks/12')).status).toBe(402);
    expect((await (await phone.secondPhone()).post('/billing/trial')).code).toBe('trial_used');
  });

  it('honours only the lesson on screen at its end, and for 24 hours', async () => {
    const phone = await server.learner();
    const endsAt = Date.parse((await phone.ok('/billing/trial', {})).trialEndsAt);
    const [hoarded, onScreen] = [phone.lessonId(9, 1), phone.lessonId(10, 1)];
    server.now = endsAt - MINUTE_MS;
    await open(phone, hoarded);
    await open(phone, onScreen);
    server.now = endsAt + 24 * HOUR_MS - 1;
    expect((await phone.rewrite(`${onScreen}/i2`)).status).toBe(200);
    expect((await phone.rewrite(`${hoarded}/i2`)).status).toBe(402);
    server.advance(1);
    expect((await phone.rewrite(`${onScreen}/i2`)).status).toBe(402);
  });

  it('keeps offline work that arrives after its end', async () => {
    const phone = await server.learner();
    await phone.ok('/billing/trial', {});
    const ids = [phone.lessonId(1, 1), phone.lessonId(1, 2), phone.lessonId(6, 1)];
    const offline = ids.flatMap((id) => phone.lessonEvents(id));
    server.advanceDays(9);
    await phone.sync([phone.event('app_opened')]);
    await phone.sync(offline);
    expect(await ownedIds(phone)).toEqual(ids);
  });
});

describe('a purchase', () => {
  const until = async (phone: Phone) => (await phone.sync()).entitlement.subscription.until;

  it("opens everything for no longer than the offer's months, also when repeated", async () => {
    const phone = await server.learner();
    const bought = purchase(START + 999 * DAY_MS);
    expect(await phone.ok('/billing/purchase', bought)).toEqual({ tier: 'pro', trialEndsAt: null });
    await phone.ok('/plan/weeks/12');
    server.advanceDays(31);
    expect((await phone.ok('/billing/purchase', bought)).tier).toBe('free');
    expect(await until(phone)).toBe(Date.parse('2027-04-01T09:00:00Z'));
  });

  it('serves one account', async () => {
    const phones = [await server.signUp(), await server.signUp()];
    const bought = purchase(START + DAY_MS);
    const replies = await Promise.all(
      phones.map((phone) => phone.post('/billing/purchase', bought)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is replaced by a change of plan, and not by restoring an old one', async () => {
    const phone = await server.signUp();
    const monthly = purchase(START + 30 * DAY_MS);
    const yearly = purchase(START + 360 * DAY_MS, 'yearly');
    for (const bought of [monthly, yearly, monthly, purchase(START - DAY_MS)])
      await phone.ok('/billing/purchase', bought);
    expect(await until(phone)).toBe(START + 360 * DAY_MS);
  });

  it('is refused without TEST_PURCHASES', async () => {
    const phone = await server.signUp();
    await server.restart({ TEST_PURCHASES: '' });
    expect(await phone.post('/billing/purchase', purchase(START + DAY_MS))).toMatchObject({
      status: 403,
      code: 'purchases_off',
    });
    expect(await phone.ok('/sync', { events: [] })).toMatchObject({
      server: { testPurchases: false },
      snapshot: { entitlement: { subscription: null } },
    });
    await server.restart();
  });
});

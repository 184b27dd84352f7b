import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@career/rules/time/date';
import { describe, expect, it } from 'vitest';
import { makePdf } from '../support/documents';
import { GOOD_REWRITE, GOOD_TURNS, NEWER_RESUME, RESUME } from '../support/library';
import { answering, useModel } from '../support/model';
import { purchase, ROLE, upload, written } from '../support/phone';
import { START, useServer } from '../support/server';

// With a model, since its grades have a table of their own.
const model = useModel();
const server = useServer(() => ({ COACH_URL: model.url, COACH_MODEL: 'stand-in' }));
const signIn = (body) => server.call('POST', '/auth/session', { timezone: 'UTC', ...body });

/** A learner with rows in every table. */
async function seasonedLearner(name = 'Odile') {
  const criteria = ['asks', 'figure', 'when', 'topic'].map((id) => ({
    id,
    met: true,
    quote: 'billing batch',
  }));
  model.behaviour = answering({
    skills: { skills: [] },
    grade: { criteria },
    counterpart: { reply: 'Go on.', done: false },
  });
  const phone = await (await server.signUp()).buildPlan(RESUME.replace('Odile', name));
  const bought = purchase(START + DAY_MS);
  await phone.ok('/billing/purchase', bought);
  const answer = phone.event(
    'item_answered',
    written('first/b1', { kind: 'rewrite', text: GOOD_REWRITE }),
  );
  await phone.rewrite('first/b1', GOOD_REWRITE, answer.id);
  await phone.sync([answer, ...phone.lessonEvents(phone.lessonId(1, 1))]);
  return Object.assign(phone, { bought, answer });
}

async function documentedRoutes() {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      url: path.replace('{week}', '1').replace('{id}', 'feedback-01'),
      isPublic: operation.security?.length === 0,
      hasBody: Boolean(operation.requestBody),
    })),
  );
}

describe('sign-in', () => {
  it('gives a key that opens the account however it is typed', async () => {
    const { session } = await server.signUp();
    const key = session.accountKey;
    expect(key).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
    const misread = key.replaceAll('0', 'O').replaceAll('1', 'l').replaceAll('-', '–');
    for (const accountKey of [
      key,
      key.toLowerCase().replaceAll('-', ''),
      ` ${key.replaceAll('-', ' ')}\n`,
      misread,
    ]) {
      expect((await signIn({ accountKey })).body).toEqual({
        token: expect.any(String),
        userId: session.userId,
      });
    }
    for (const secret of [key, key.replaceAll('-', ''), session.token]) {
      expect(Object.values(await server.rowsWith(secret)).flat()).toEqual([]);
    }
  });

  it('refuses an unknown key or time zone', async () => {
    for (const accountKey of ['', 'AAAA-BBBB', '\0'])
      expect((await signIn({ accountKey })).status).toBe(401);
    for (const timezone of ['Mars/Olympus', 'Mars+05', 'UTC\0']) {
      expect(await signIn({ timezone })).toMatchObject({ status: 400, code: 'unknown_timezone' });
    }
  });

  it('ends for one phone only at sign-out', async () => {
    const phone = await server.signUp();
    const other = await phone.secondPhone();
    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect((await phone.get('/resume')).status).toBe(401);
    await other.ok('/resume');
  });
});

describe('the account', () => {
  it('is exported whole, without hashes', async () => {
    const phone = await seasonedLearner();
    const data = await phone.ok('/account/export');
    expect(data).toMatchObject({
      user: { id: phone.session.userId, timezone: 'UTC' },
      snapshot: await phone.sync(),
      resumes: [{ rawText: RESUME }],
      targetRoles: [ROLE],
      reports: [{ body: phone.report }],
      plans: [{ id: phone.plan.id }],
      purchases: [{ id: phone.bought.purchaseId }],
      modelGrades: [{ attemptId: phone.answer.id }],
    });
    expect(data.events).toHaveLength(7);
    expect(JSON.stringify(data)).not.toMatch(/[0-9a-f]{64}/);
  });

  it('leaves no row in any table when it is deleted', async () => {
    const [phone, bystander] = [await seasonedLearner(), await seasonedLearner()];
    const other = await phone.secondPhone();
    const { userId, accountKey } = phone.session;
    const untouched = await server.rowsWith(bystander.session.userId);
    for (const [table, rows] of Object.entries(await server.rowsWith(userId)))
      expect(rows, table).not.toEqual([]);

    const [deleted, racing] = await Promise.all([
      phone.call('DELETE', '/account'),
      other.post('/sync', { events: other.practiceEvents() }),
    ]);
    expect(deleted.status).toBe(204);
    expect([200, 401]).toContain(racing.status);
    expect(Object.values(await server.rowsWith(userId)).flat()).toEqual([]);
    expect(await server.rowsWith(bystander.session.userId)).toEqual(untouched);
    expect((await other.post('/sync', { events: other.practiceEvents() })).status).toBe(401);
    expect((await signIn({ accountKey })).status).toBe(401);
  });
});

describe('every route in the OpenAPI document', () => {
  it('needs a token, but for three', async () => {
    const routes = await documentedRoutes();
    expect(
      routes
        .filter((route) => route.isPublic)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['GET /health', 'GET /openapi.json', 'POST /auth/session']);
    const { accountKey, token } = (await server.signUp()).session;
    for (const { name, method, url } of routes.filter((route) => !route.isPublic)) {
      for (const authorization of [
        '',
        'Bearer',
        'Bearer nonsense',
        `Bearer ${accountKey}`,
        `Basic ${token}`,
      ]) {
        expect(await server.call(method, url, undefined, { authorization }), name).toMatchObject({
          status: 401,
          code: 'signed_out',
        });
      }
    }
  });

  it("neither reads nor changes another learner's data", async () => {
    const owner = await seasonedLearner('Zephyrine');
    const { userId } = owner.session;
    const before = await server.rowsWith(userId);
    const coachCall = { attemptId: owner.answer.id, form: 'standard' };

    for (const { name, method, url, hasBody } of await documentedRoutes()) {
      const stranger = await server.learner();
      await stranger.sync([stranger.event('booster_opened', { boosterId: 'first' })]);
      // Each names the owner's records wherever it takes an id. A new route must be added here.
      const body = {
        'POST /auth/session': { timezone: 'Asia/Tokyo' },
        'POST /sync': {
          timezone: 'Asia/Tokyo',
          events: [owner.answer, stranger.event('boss_finished', owner.bossFields())],
        },
        'POST /ai/analyze': { resume: { source: 'paste', text: RESUME }, role: ROLE },
        'POST /ai/plan': { reportId: owner.report.id, dailyMinutes: 30 },
        'POST /ai/reassess': {
          reportId: owner.report.id,
          resume: { source: 'paste', text: NEWER_RESUME },
        },
        'POST /ai/rewrite': { ...coachCall, itemId: 'first/b1', text: GOOD_REWRITE },
        'POST /ai/roleplay': { ...coachCall, itemId: 'first/b2', turns: GOOD_TURNS, replies: [] },
        'POST /billing/purchase': owner.bought,
      }[name];
      expect(Boolean(body), name).toBe(hasBody);
      model.requests.length = 0;
      const reply = await stranger.call(
        method,
        `${url}?userId=${userId}`,
        body && { ...body, userId },
      );
      if (hasBody) expect(reply.status, name).not.toBe(400);
      expect(reply.status, name).toBeLessThan(500);
      for (const secret of ['Zephyrine', userId, owner.plan.id, owner.report.resumeId]) {
        expect(JSON.stringify(reply.body), name).not.toContain(secret);
      }
      if (name === 'POST /ai/rewrite') expect(model.requests).toHaveLength(1);
    }
    expect(await server.rowsWith(userId)).toEqual(before);
  });
});

describe('the logs', () => {
  it('hold no résumé, answer, key, token or query', async () => {
    const phone = await seasonedLearner();
    const { token, accountKey } = phone.session;
    await phone.secondPhone();
    await phone.ok('/resume/text', upload(await makePdf(RESUME), 'Marchetti.pdf'));
    await phone.post('/ai/analyze', { resume: RESUME });
    await phone.get(`/content/boosters?since=${token}`);
    await phone.get(`/nowhere/${accountKey}?token=${token}`);
    await phone.get(`/library/lessons/%E0${token}`);
    await server.call('POST', '/auth/session', `{"accountKey":"${accountKey}"`, {
      'content-type': 'application/json',
    });
    model.behaviour = (response) => response.writeHead(400).end(GOOD_REWRITE);
    await phone.rewrite('second/b1', GOOD_REWRITE, randomUUID());

    expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/ai/rewrite', status: 503 }),
    );
    for (const secret of [token, accountKey, 'Marchetti', 'carrier', 'billing batch', 'since=']) {
      expect(server.logs.join()).not.toContain(secret);
    }
  });
});

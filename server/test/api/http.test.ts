import { once } from 'node:events';
import { request } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { MAX_EVENTS_PER_SYNC } from '@career/rules/api/requests';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { writeFiles } from '../content/fixtures';
import { RESUME } from '../support/library';
import { upload, written } from '../support/phone';
import { useServer } from '../support/server';

const server = useServer();
const BUNDLE = `_expo/static/js/web/entry-${'0a'.repeat(16)}.js`;
const PAGE = { accept: 'text/html,*/*' };
const statusesOf = async (count: number, call: () => Promise<{ status: number }>) => {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call()).status);
  return statuses;
};

describe('a request', () => {
  it('that is unreadable or too large gets the usual error', async () => {
    const phone = await server.signUp();
    const raw = (payload, type) =>
      server.call('POST', '/sync', payload, {
        authorization: `Bearer ${phone.session.token}`,
        'content-type': type,
      });
    const events = Array.from({ length: MAX_EVENTS_PER_SYNC + 1 }, () => phone.event('app_opened'));
    const replies = [
      [await raw('{"events":', 'application/json'), 400],
      [await raw('', 'application/json'), 400],
      [await raw('events', 'text/plain'), 415],
      [await phone.post('/sync', upload(Buffer.from('x'))), 415],
      [await phone.post('/sync', { events }), 400],
      [await phone.post('/sync', { events: ['x'.repeat(3 << 20)] }), 413],
      [
        await phone.post('/ai/analyze', { resume: { source: 'paste', text: 'x'.repeat(1 << 20) } }),
        413,
      ],
      [await phone.get('/library/lessons/%E0'), 400],
      [await phone.get('/nowhere'), 404],
    ] as const;
    for (const [reply, status] of replies) {
      expect(reply).toMatchObject({
        status,
        body: { error: { code: expect.any(String), message: expect.any(String) } },
      });
    }
    expect(await phone.storedEvents()).toEqual([]);
  });

  it.each([{ 'content-length': 1 << 30 }, { 'transfer-encoding': 'chunked' }])(
    'with an endless upload is refused before it ends (%j)',
    async (framing) => {
      const { session } = await server.signUp();
      if (!server.app.server.listening) await server.app.listen({ host: '127.0.0.1', port: 0 });
      const headers = {
        ...framing,
        authorization: `Bearer ${session.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      };
      const sending = request(`${server.app.listeningOrigin}/resume/text`, {
        method: 'POST',
        headers,
      });
      sending.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
      sending.write(Buffer.alloc(6 << 20));
      const [response] = await once(sending, 'response');
      const body = JSON.parse((await response.toArray()).join(''));
      sending.on('error', () => {}).destroy();
      expect([response.statusCode, body.error.code]).toEqual([413, 'file_too_large']);
    },
  );

  it('may hold the largest batch that a phone can make', async () => {
    const phone = await server.signUp();
    const answer = written('first/b2', {
      kind: 'roleplay',
      turns: Array(8).fill('語'.repeat(600)),
    });
    await phone.sync(
      Array.from({ length: MAX_EVENTS_PER_SYNC }, () => phone.event('item_answered', answer)),
    );
    expect(await phone.storedEvents()).toHaveLength(MAX_EVENTS_PER_SYNC);
  });

  it('gets a compressed reply that no cache keeps', async () => {
    const { session } = await server.learner();
    const reply = await server.app.inject({
      method: 'POST',
      url: '/sync',
      payload: { events: [] },
      headers: {
        authorization: `Bearer ${session.token}`,
        'accept-encoding': 'gzip',
        origin: 'https://elsewhere.example',
      },
    });
    expect(JSON.parse(gunzipSync(reply.rawPayload).toString()).userId).toBe(session.userId);
    expect(reply.headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

it('is healthy only while it reaches the database', async () => {
  vi.spyOn(server.app.services.database.db, 'execute').mockRejectedValueOnce(new Error('gone'));
  expect(await server.call('GET', '/health')).toMatchObject({ status: 503, code: 'database_down' });
  expect(await server.call('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

describe('the web app', () => {
  beforeAll(async () => {
    writeFiles(server.dir, {
      'web/index.html': '<p>App',
      [`web/${BUNDLE}`]: 'start()',
      'secret.txt': 'private',
    });
    await server.restart({ WEB_DIR: `${server.dir}/web`, CORS_ORIGINS: 'http://localhost:8081' });
  });

  it.each([
    '/',
    '/plan',
    '/boosters',
    '/lesson/feedback-01?from=a.b',
    '/report/new',
    '/settings/account',
  ])('is the page at %s', async (url) => {
    expect(await server.call('GET', url, undefined, PAGE)).toMatchObject({
      status: 200,
      body: '<p>App',
      headers: { 'cache-control': 'no-cache' },
    });
  });

  it('lets hashed files be cached, under a policy that works on plain http', async () => {
    const { headers } = await server.call('GET', `/${BUNDLE}`);
    expect(headers['cache-control']).toContain('immutable');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('does not stand in for a missing file, an API route or a file outside its folder', async () => {
    expect((await server.call('GET', '/_expo/gone.js', undefined, PAGE)).code).toBe('not_found');
    expect((await server.call('GET', '/content/nothing')).code).toBe('not_found');
    expect((await server.call('GET', '/library', undefined, PAGE)).status).toBe(401);
    expect(JSON.stringify((await server.call('GET', '/..%2fsecret.txt')).body)).not.toContain(
      'private',
    );
  });

  it('may be served from a listed origin', async () => {
    const preflight = (origin) =>
      server.call('OPTIONS', '/account', undefined, {
        origin,
        'access-control-request-method': 'DELETE',
      });
    expect((await preflight('http://localhost:8081')).headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-allow-methods': expect.stringContaining('DELETE'),
    });
    expect((await preflight('https://elsewhere.example')).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });
});

describe('rate limits', () => {
  beforeAll(() =>
    server.restart({
      RATE_LIMIT_SIGN_IN: '3',
      RATE_LIMIT_USER: '4',
      RATE_LIMIT_COACH: '2',
      RATE_LIMIT_PDF: '1',
      TRUST_PROXY: 'loopback',
    }),
  );

  it('are counted for each learner and kind of call, whatever address they share', async () => {
    const [busy, colleague] = [await server.signUp(), await server.signUp()];
    expect(
      await statusesOf(3, () =>
        busy.post('/ai/analyze', { resume: { source: 'paste', text: RESUME } }),
      ),
    ).toEqual([200, 200, 429]);
    expect((await busy.rewrite('first/b1')).status).toBe(429);
    expect(await statusesOf(2, () => busy.post('/resume/text', upload(Buffer.from('x'))))).toEqual([
      415, 429,
    ]);
    expect(await statusesOf(4, () => busy.get('/resume'))).toEqual([200, 200, 200, 200]);
    expect(await busy.get('/reports')).toMatchObject({
      status: 429,
      code: 'rate_limited',
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
    await colleague.ok('/resume');
  });

  it('count sign-ins by the address that a trusted proxy reports, and no other', async () => {
    const signIn = async (remoteAddress, forwardedFor) => {
      const headers = { 'x-forwarded-for': forwardedFor };
      const reply = await server.app.inject({
        method: 'POST',
        url: '/auth/session',
        payload: { timezone: 'UTC' },
        remoteAddress,
        headers,
      });
      return { status: reply.statusCode };
    };
    expect(await statusesOf(4, () => signIn('127.0.0.1', '192.0.2.1'))).toEqual([
      200, 200, 200, 429,
    ]);
    expect((await signIn('127.0.0.1', '192.0.2.2')).status).toBe(200);
    let claimed = 10;
    expect(await statusesOf(4, () => signIn('198.51.100.7', `192.0.2.${claimed++}`))).toEqual([
      200, 200, 200, 429,
    ]);
  });
});

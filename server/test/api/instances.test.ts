import { foldEvents } from '@career/rules/learner/fold';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { asAdmin, freshDatabase, isOnPostgres } from '../support/database';
import { useServer } from '../support/server';

const server = useServer();

it.skipIf(isOnPostgres)(
  'lets one server at a time use the embedded database, with fsync on',
  async () => {
    expect(await server.query('show fsync')).toEqual([{ fsync: 'on' }]);
    await expect(server.build()).rejects.toThrow(/Another server is using the database/);
    expect((await server.call('GET', '/health')).status).toBe(200);
  },
);

describe.runIf(isOnPostgres)('on PostgreSQL', () => {
  it('starts several instances at once on an empty database', async () => {
    const database = await freshDatabase();
    const apps = await Promise.all(
      [1, 2, 3].map(() => server.build({ DATABASE_URL: database.url })),
    );
    for (const app of apps) expect((await app.inject('/health')).statusCode).toBe(200);
    await Promise.all(apps.map((app) => app.close()));
    await database.drop();
  });

  it('keeps one log for a learner who reaches two instances at once', async () => {
    const second = await server.build();
    onTestFinished(() => second.close());
    const phone = await server.learner();
    const headers = { authorization: `Bearer ${phone.session.token}` };
    const onBoth = (url, payload) =>
      Promise.all(
        [server.app, second].map(
          async (app) => (await app.inject({ method: 'POST', url, payload, headers })).statusCode,
        ),
      );
    const events = [...phone.practiceEvents(), ...phone.practiceEvents('strategy')];
    const [trials, ...syncs] = await Promise.all([
      onBoth('/billing/trial', {}),
      ...events.map((event) => onBoth('/sync', { events: [event] })),
    ]);
    expect(trials.sort()).toEqual([200, 409]);
    expect(new Set(syncs.flat())).toEqual(new Set([200]));
    const stored = await phone.storedEvents();
    expect(stored).toHaveLength(events.length + 3);
    expect(await phone.sync()).toEqual(foldEvents(stored));
  });

  it('loses no acknowledged event when its connections are cut', async () => {
    const phone = await server.learner();
    const events = Array.from({ length: 80 }, () => phone.event('app_opened'));
    const replies = events.map((event) => phone.post('/sync', { events: [event] }));
    await replies[0];
    await asAdmin(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${server.database.name}'`,
    );
    const acknowledged = (await Promise.all(replies)).flatMap(({ status }, index) =>
      status === 200 ? [events[index]] : [],
    );
    const stored = await vi.waitFor(() => phone.storedEvents(), { timeout: 20_000 });
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
    expect(await phone.sync()).toEqual(foldEvents(stored));
  });
});

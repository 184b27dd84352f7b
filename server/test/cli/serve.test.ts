import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { PACKAGE_ROOT } from '../../src/domains/content/location';

const dataDir = mkdtempSync(join(tmpdir(), 'serve-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

function serve(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    cwd: PACKAGE_ROOT,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (text) => (output[name] += text));
  const printed = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(output.stdout), { timeout: 50_000 });
  return {
    child,
    printed,
    address: async () => (await printed(/Serving at ([^"]+)/))[1],
    ended: once(child, 'close').then(([status]) => ({ status, ...output })),
  };
}

function signIn(address: string, body = {}) {
  return fetch(`${address}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ timezone: 'UTC', ...body }),
  });
}

describe('settings', () => {
  it('have safe defaults, and an empty variable is unset', () => {
    expect(readSettings({ PORT: '', COACH_URL: '' }, '/app')).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      webDir: '/app/dist/web',
      testPurchases: false,
      trustedProxies: [],
      corsOrigins: [],
      model: null,
    });
  });

  it.each([
    [{ PORT: '80a' }, /^PORT must be a whole number/],
    [{ PORT: '70000' }, /^PORT/],
    [{ DATABASE_URL: 'mysql://me:hunter2@db' }, /^DATABASE_URL must be a postgres:\/\/ address\.$/],
    [{ CONTENT_DIR: join(dataDir, 'none') }, /^CONTENT_DIR/],
    [{ TEST_PURCHASES: 'yes' }, /^TEST_PURCHASES/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY/],
    [{ TRUST_PROXY: '10.0.0.0/40' }, /^TRUST_PROXY/],
    [{ CORS_ORIGINS: 'app.example.com' }, /^CORS_ORIGINS/],
    [{ LOG_LEVEL: 'trace' }, /^LOG_LEVEL/],
    [{ RATE_LIMIT_USER: '0' }, /^RATE_LIMIT_USER/],
    [{ COACH_URL: 'localhost:11434', COACH_MODEL: 'any' }, /^COACH_URL must/],
    [{ COACH_URL: 'http://localhost:11434/v1' }, /COACH_MODEL/],
    [{ COACH_TIMEOUT_MS: '30000' }, /^COACH_TIMEOUT_MS/],
    [{ NODE_ENV: 'production' }, /DATABASE_URL/],
    [
      { NODE_ENV: 'production', DATABASE_URL: 'postgres://db', TEST_PURCHASES: '1' },
      /TEST_PURCHASES/,
    ],
  ])('refuse %j', (variables, message) => {
    expect(() => readSettings(variables, '/app')).toThrow(message);
  });
});

describe('career-skills serve', () => {
  it.each([
    [{ PORT: 'eighty' }, 'PORT must be'],
    [{ CONTENT_DIR: dataDir }, 'CONTENT_DIR needs'],
    [{ DATA_DIR: join(PACKAGE_ROOT, 'package.json') }, 'DATA_DIR must be'],
  ])('answers %j with one line', async (env, expected) => {
    const { status, stderr } = await serve(env).ended;
    expect(status).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expected)]);
  });

  it('answers a busy port with one line', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    onTestFinished(() => void other.close());
    const { port } = other.address() as any;
    expect(await serve({ PORT: `${port}` }).ended).toMatchObject({
      status: 1,
      stderr: `career-skills: Port ${port} is in use. Stop what is using it, or set another PORT.\n`,
    });
  });

  it('keeps what it acknowledged before a kill, and finishes a request before it stops', async () => {
    const killed = serve();
    const { accountKey, userId } = await (await signIn(await killed.address())).json();
    killed.child.kill('SIGKILL');
    await killed.ended;

    const server = serve();
    const slow = request(`${await server.address()}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slow, 'continue');
    server.child.kill('SIGTERM');
    await server.printed(/Finishing/);
    const [response] = await once(
      slow.end(JSON.stringify({ timezone: 'UTC', accountKey })),
      'response',
    );
    expect(JSON.parse((await response.toArray()).join(''))).toMatchObject({ userId });
    expect((await server.ended).status).toBe(0);
  }, 120_000);
});

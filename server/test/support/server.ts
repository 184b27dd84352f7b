import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@career/rules/time/date';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { PACKAGE_ROOT } from '../../src/domains/content/location';
import { buildServer, type Server } from '../../src/server';
import { freshDatabase } from './database';
import { writeLibrary } from './library';
import { Phone } from './phone';

/** A Monday morning. */
export const START = Date.parse('2027-03-01T09:00:00Z');

const UNLIMITED = Object.fromEntries(
  ['SIGN_IN', 'USER', 'COACH', 'PDF'].map((name) => [`RATE_LIMIT_${name}`, '1000000']),
);

/** The real server on a database and a content store of its own, with a clock that tests move. */
export class TestServer {
  now = START;
  readonly logs: string[] = [];
  dir = '';
  contentDir = '';
  app!: Server;
  database!: Awaited<ReturnType<typeof freshDatabase>>;

  async start(env: Record<string, string> = {}) {
    this.dir = mkdtempSync(join(tmpdir(), 'api-'));
    this.contentDir = join(this.dir, 'content');
    writeLibrary(this.contentDir);
    this.database = await freshDatabase();
    this.app = await this.build(env);
  }

  /** An instance on this database and content. PGlite allows one at a time. */
  build(env: Record<string, string> = {}) {
    const variables = {
      ...UNLIMITED,
      DATA_DIR: join(this.dir, 'data'),
      DATABASE_URL: this.database.url,
      CONTENT_DIR: this.contentDir,
      WEB_DIR: this.dir,
      TEST_PURCHASES: '1',
      ...env,
    };
    return buildServer({
      settings: readSettings(variables, PACKAGE_ROOT),
      clock: () => this.now,
      logStream: { write: (line) => this.logs.push(line) },
      contentPollMs: 500,
      pdf: { processes: 1, warm: false },
    });
  }

  async restart(env: Record<string, string> = {}) {
    await this.app.close();
    this.app = await this.build(env);
  }

  async stop() {
    await this.app?.close();
    await this.database?.drop();
    rmSync(this.dir, { recursive: true, force: true });
  }

  advance(ms: number) {
    return (this.now += ms);
  }

  advanceDays(days: number) {
    return this.advance(days * DAY_MS);
  }

  async call(method: string, url: string, payload?: unknown, headers = {}) {
    const reply = await this.app.inject({ method, url, payload, headers } as any);
    const isJson = `${reply.headers['content-type']}`.includes('json');
    const body: any = isJson ? reply.json() : reply.body;
    return { status: reply.statusCode, code: body?.error?.code, headers: reply.headers, body };
  }

  async signUp(timezone = 'UTC') {
    return new Phone(this, (await this.call('POST', '/auth/session', { timezone })).body);
  }

  /** A free learner whose plan starts now. */
  async learner(timezone = 'UTC') {
    return (await this.signUp(timezone)).buildPlan();
  }

  async query(statement: string): Promise<any[]> {
    return ((await this.app.services.database.db.execute(sql.raw(statement))) as any).rows;
  }

  /** By table, for every table that the database has: the rows, as text, that mention `text`. */
  async rowsWith(text: string): Promise<Record<string, string[]>> {
    const tables = await this.query(`select tablename from pg_tables where schemaname = 'public'`);
    const found = {};
    for (const { tablename } of tables) {
      const rows = await this.query(`select t::text as row from "${tablename}" t order by 1`);
      found[tablename] = rows.map(({ row }) => row).filter((row) => row.includes(text));
    }
    return found;
  }
}

/** One server for a test file. Each test starts at `START`, and makes its own accounts. */
export function useServer(env: () => Record<string, string> = () => ({})) {
  const server = new TestServer();
  beforeAll(() => server.start(env()), 120_000);
  beforeEach(() => void (server.now = START));
  afterAll(() => server.stop());
  return server;
}

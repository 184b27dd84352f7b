import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { oncePer } from '../memo';
import { StartupError } from '../startup-error';
import { type Database, type Db, DRIZZLE_OPTIONS } from './database';

/** Any number will do, as long as every instance uses the same one. */
const MIGRATION_LOCK = 41_207_733;
const CONNECT_TIMEOUT_MS = 10_000;

/** One for each connection, so that statements prepared in a transaction serve the next too. */
const dbOf = oncePer((client: pg.PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

async function runMigrations(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(dbOf(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}

async function inTransaction<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('begin');
    const result = await work(dbOf(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export async function openPostgres(
  url: string,
  migrationsFolder: string,
  onConnectionLost: (error: Error) => void,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An error event with no listener ends the process. The pool listens only to idle connections.
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await runMigrations(pool, migrationsFolder);
  } catch (error) {
    await pool.end();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new StartupError(`The database at DATABASE_URL cannot be used: ${message || code}.`);
  }
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    transaction: (work) => inTransaction(pool, work),
    close: () => pool.end(),
  };
}

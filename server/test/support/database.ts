import { randomUUID } from 'node:crypto';
import pg from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

export const isOnPostgres = Boolean(ADMIN_URL);

export async function asAdmin(statement: string) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database on the server at TEST_DATABASE_URL. Without one, `url` is undefined. */
export async function freshDatabase() {
  if (!ADMIN_URL) return { url: undefined, name: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdmin(`create database ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return { url: url.href, name, drop: () => asAdmin(`drop database ${name} with (force)`) };
}

import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';
import type { Db } from './database/database';
import { NO_TOKEN } from './openapi';

export function serveHealth(app: FastifyInstance, db: Db): void {
  const schema = { summary: 'Whether the server can reach its database', ...NO_TOKEN };
  // Phones and load balancers ask often, so only a failure is logged.
  app.get(
    '/health',
    { schema, logLevel: app.log.level === 'info' ? 'warn' : undefined },
    async (_, reply) => {
      void reply.header('cache-control', 'no-store');
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'database_down', 'The server cannot reach its database.');
      });
      return { status: 'ok' };
    },
  );
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { signedOut } from '../../core/api-error';
import type { Db } from '../../core/database/database';
import type { Limiter } from '../../core/rate-limits';
import type { User } from './model';
import { findUserByToken } from './repository';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSignIn`. */
    user: User;
  }
}

export function tokenOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return token;
}

/** Guards every route of this scope, before its body is read. */
export function requireSignIn(scope: FastifyInstance, db: Db, limit: Limiter): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const user = await findUserByToken(db, tokenOf(request));
    if (!user) throw signedOut();
    request.user = user;
    await limit(request.routeOptions.config.limit ?? 'user', request, reply);
  });
}

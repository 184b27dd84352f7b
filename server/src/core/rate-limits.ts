import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import type { RateLimits } from './settings';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The allowance that a signed-in route draws on, if not the general one. */
    limit?: 'coach' | 'pdf';
  }
}

const WINDOW = { timeWindow: 60_000, cache: 50_000 };

export type Limiter = (
  name: keyof RateLimits,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<void>;

/** Sign-in is counted by address, and the rest by learner, so an office shares no allowance. */
export async function createLimiter(
  app: FastifyInstance,
  limits: RateLimits,
  learnerOf: (request: FastifyRequest) => string,
): Promise<Limiter> {
  await app.register(rateLimit, { global: false });
  const byLearner = { ...WINDOW, keyGenerator: learnerOf };
  const counters = {
    signIn: app.createRateLimit({ ...WINDOW, max: limits.signIn }),
    user: app.createRateLimit({ ...byLearner, max: limits.user }),
    coach: app.createRateLimit({ ...byLearner, max: limits.coach }),
    pdf: app.createRateLimit({ ...byLearner, max: limits.pdf }),
  };
  return async (name, request, reply) => {
    const count = await counters[name](request);
    if (count.isAllowed || !count.isExceeded) return;
    void reply.header('retry-after', count.ttlInSeconds);
    throw new ApiError(429, 'rate_limited', 'That was a lot at once. Try again in a minute.');
  };
}

import type { SessionReply } from '@career/rules/api/replies';
import { sessionRequest } from '@career/rules/api/requests';
import { ApiError } from '../../core/api-error';
import { isTimezone } from '../../core/clock';
import type { Api } from '../../core/http';
import { NO_TOKEN } from '../../core/openapi';
import type { Limiter } from '../../core/rate-limits';
import type { Services } from '../../services';
import { exportAccount } from './export';
import { tokenOf } from './guard';
import { createSession, createUser, deleteSession, deleteUser, resumeUser } from './repository';
import { newAccountKey } from './secrets';

export function signInRoute(app: Api, { database, clock }: Services, limit: Limiter): void {
  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Make an account, or sign in with its key',
        body: sessionRequest,
        ...NO_TOKEN,
      },
      onRequest: (request, reply) => limit('signIn', request, reply),
    },
    async ({ body: { timezone, accountKey } }): Promise<SessionReply> => {
      if (!isTimezone(timezone)) {
        const message = "That time zone is not known. Check your phone's date and time settings.";
        throw new ApiError(400, 'unknown_timezone', message);
      }
      return database.transaction(async (tx) => {
        if (accountKey === undefined) {
          const key = newAccountKey();
          const userId = await createUser(tx, key, timezone, clock());
          return { token: await createSession(tx, userId, clock()), userId, accountKey: key };
        }
        const userId = await resumeUser(tx, accountKey, timezone);
        if (!userId) {
          throw new ApiError(
            401,
            'unknown_key',
            'No account has that key. Check it and try again.',
          );
        }
        return { token: await createSession(tx, userId, clock()), userId };
      });
    },
  );
}

export function accountRoutes(app: Api, services: Services): void {
  const { db } = services.database;

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign this phone out' } },
    async (request, reply) => {
      await deleteSession(db, tokenOf(request));
      return reply.code(204).send();
    },
  );

  app.get('/account/export', { schema: { summary: "All of the learner's data" } }, ({ user }) =>
    exportAccount(services, user),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data' } },
    async ({ user }, reply) => {
      await deleteUser(db, user.id);
      return reply.code(204).send();
    },
  );
}

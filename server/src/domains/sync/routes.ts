import type { RejectedEvent, SyncReply } from '@career/rules/api/replies';
import { syncRequest } from '@career/rules/api/requests';
import type { PhoneEvent } from '@career/rules/learner/events';
import { isTimezone } from '../../core/clock';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import type { User } from '../account/model';
import { setTimezone } from '../account/repository';
import { changeLog, type LearnerView, viewLearner } from '../learner/log';
import { idOf, readEvent } from './read-event';
import { Rejection } from './rejection';
import { verifyEvent } from './verify';

/** Room for a full batch of the longest roleplays. */
const MAX_SYNC_BYTES = 2 * 1024 * 1024;

interface Synced {
  view: LearnerView;
  rejected: RejectedEvent[];
}

/** A zone that the server does not know is passed over, since it must not hold up the outbox. */
async function followTravel(services: Services, user: User, timezone?: string): Promise<User> {
  if (!timezone || timezone === user.timezone || !isTimezone(timezone)) return user;
  await setTimezone(services.database.db, user.id, timezone);
  return { ...user, timezone };
}

async function takeBatch(services: Services, user: User, batch: unknown[]): Promise<Synced> {
  if (batch.length === 0) return { view: await viewLearner(services, user), rejected: [] };
  return changeLog(services, user, async (log, tx) => {
    const verifier = { tx, userId: user.id, view: log, catalog: services.content.current() };
    const accepted: PhoneEvent[] = [];
    const rejected: RejectedEvent[] = [];
    for (const [index, raw] of batch.entries()) {
      try {
        const event = readEvent(raw, user.createdAt.getTime(), log.now.at);
        accepted.push(await verifyEvent(verifier, event));
      } catch (error) {
        if (!(error instanceof Rejection)) throw error;
        rejected.push({ index, id: idOf(raw), code: error.code, message: error.message });
      }
    }
    await log.append(accepted);
    return { view: log, rejected };
  });
}

export function syncRoutes(app: Api, services: Services): void {
  const { settings, coach, content } = services;
  app.post(
    '/sync',
    {
      schema: { summary: "Store a phone's outbox and get the snapshot", body: syncRequest },
      bodyLimit: MAX_SYNC_BYTES,
      // The busiest route takes the cheapest compression.
      compress: { encodings: ['gzip'], zlibOptions: { level: 1 } },
    },
    async (request, reply) => {
      const user = await followTravel(services, request.user, request.body.timezone);
      const { view, rejected } = await takeBatch(services, user, request.body.events);
      const rest: Omit<SyncReply, 'snapshot'> = {
        now: view.now.at,
        userId: user.id,
        rejected,
        server: {
          coach: coach.kind,
          testPurchases: settings.testPurchases,
          contentVersion: content.current().version,
        },
      };
      // The snapshot is most of the reply, and is JSON already.
      const json = `${JSON.stringify(rest).slice(0, -1)},"snapshot":${view.snapshotText}}`;
      return reply.type('application/json').send(json);
    },
  );
}

import { mayStartTrial, tierAt, TRIAL_MS } from '@career/rules/access/tier';
import type { TierReply } from '@career/rules/api/replies';
import { purchaseSchema } from '@career/rules/api/requests';
import { ApiError } from '../../core/api-error';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import { changeLog, type LearnerView } from '../learner/log';
import { claimPurchase } from './repository';
import { verifyPurchase } from './verify';

function tierReply({ learner, now }: LearnerView): TierReply {
  const { trialEndsAt } = learner.entitlement;
  return {
    tier: tierAt(learner, now.at),
    trialEndsAt: trialEndsAt === null ? null : new Date(trialEndsAt).toISOString(),
  };
}

export function billingRoutes(app: Api, services: Services): void {
  app.post('/billing/trial', { schema: { summary: "Start the account's one trial" } }, ({ user }) =>
    changeLog(services, user, async (log) => {
      if (!mayStartTrial(log.learner)) {
        throw new ApiError(409, 'trial_used', 'This account has already had its trial.');
      }
      await log.record({ type: 'trial_started', endsAt: log.now.at + TRIAL_MS });
      return tierReply(log);
    }),
  );

  app.post(
    '/billing/purchase',
    { schema: { summary: 'Record or restore a purchase', body: purchaseSchema } },
    async ({ user, body }) => {
      const subscription = await verifyPurchase(body, services.settings, services.clock());
      return changeLog(services, user, async (log, tx) => {
        const claim = await claimPurchase(tx, user.id, subscription, log.now.at);
        if (claim === 'taken') {
          throw new ApiError(
            409,
            'purchase_taken',
            'That purchase belongs to another account. Sign in with its key to use it.',
          );
        }
        // Restoring a purchase that has run out must not end a newer one.
        if (claim === 'new' && subscription.until > log.now.at) {
          await log.record({ type: 'subscription_changed', subscription });
        }
        return tierReply(log);
      });
    },
  );
}

import { type OfferId, tierAt } from '@career/rules/access/tier';
import type { Purchase } from '@career/rules/api/requests';
import { hasStatus } from '@/core/api-error';
import { t } from '@/core/i18n';
import { accountSlice } from '../account/model';
import { changeOnServer, sync } from '../learner/repository';
import { selectLearner } from '../learner/selectors';
import type { AppState, AppThunk } from '../store/store';
import type { Billing, Offer, PurchaseResult } from './billing';
import { createLocalBilling, type TestAnswer } from './local-billing';

/** The one place that chooses how the app sells. Null where the server takes no purchases. */
const openBilling =
  (answer?: TestAnswer): AppThunk<Billing | null> =>
  (_dispatch, getState, { storage }) =>
    getState().ledger.server?.testPurchases
      ? createLocalBilling({ storage, now: () => getState().clock.at, answer })
      : null;

const tierOf = (state: AppState): string => tierAt(selectLearner(state), state.clock.at);

export const fetchOffers = (): AppThunk<Promise<Offer[]>> => async (dispatch) =>
  (await dispatch(openBilling())?.getOffers()) ?? [];

export const startTrial = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  try {
    await dispatch(changeOnServer('/billing/trial', {}));
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    // The first try may have started it, and only the reply been lost.
    await dispatch(sync());
    if (tierOf(getState()) === 'free') throw new Error(t('billing.trialUsed'));
  }
};

/** Only the server changes the tier, so a purchase counts once the server has it. */
const deliver =
  (purchase: Purchase): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(changeOnServer('/billing/purchase', purchase));
    dispatch(accountSlice.actions.purchaseDelivered(purchase.purchaseId));
  };

export const buy =
  ({
    offerId,
    answer,
  }: {
    offerId: OfferId;
    answer: TestAnswer;
  }): AppThunk<Promise<PurchaseResult['status']>> =>
  async (dispatch) => {
    const result = (await dispatch(openBilling(answer))?.purchase(offerId)) ?? { status: 'failed' };
    if (result.status === 'purchased') await dispatch(deliver(result.purchase));
    return result.status;
  };

/** For one that was approved later, or made as the connection dropped. */
export const deliverWaitingPurchase = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const purchase = await dispatch(openBilling())?.getEntitlement();
  if (purchase && purchase.purchaseId !== getState().account.deliveredPurchaseId)
    await dispatch(deliver(purchase));
};

/** Whether the learner is Pro afterwards. The account's own subscription comes with the sync. */
export const restorePurchases = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  await dispatch(sync());
  const purchase = await dispatch(openBilling())?.restore();
  if (purchase && tierOf(getState()) !== 'pro') await dispatch(deliver(purchase));
  return tierOf(getState()) === 'pro';
};

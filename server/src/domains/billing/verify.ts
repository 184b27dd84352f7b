import { OFFER_MONTHS, type Subscription } from '@career/rules/access/tier';
import type { Purchase } from '@career/rules/api/requests';
import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { ApiError } from '../../core/api-error';
import type { Settings } from '../../core/settings';

/** Turns a phone's claim into what was really bought. Store billing checks its receipts here. */
export async function verifyPurchase(
  { purchaseId, offerId, expiresAt }: Purchase,
  settings: Settings,
  now: number,
): Promise<Subscription> {
  if (!settings.testPurchases) {
    throw new ApiError(403, 'purchases_off', 'This server does not take test purchases.');
  }
  const latest = addMonths(now, OFFER_MONTHS[offerId], { in: tz('UTC') }).getTime();
  return {
    purchaseId: purchaseId.toLowerCase(),
    offerId,
    until: Math.min(Date.parse(expiresAt), latest),
  };
}

import type { Learner } from '../learner/state';
import { DAY_MS, HOUR_MS } from '../time/date';

export const TRIAL_MS = 168 * HOUR_MS;

export type Tier = 'free' | 'trial' | 'pro';

export const OFFER_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 } as const;
export const OFFER_IDS = ['monthly', 'quarterly', 'yearly'] as const;
export type OfferId = (typeof OFFER_IDS)[number];

export interface Subscription {
  purchaseId: string;
  offerId: OfferId;
  until: number;
}

/** Ends are kept and not the tier itself, so a phone is right offline. */
export interface Entitlement {
  trialEndsAt: number | null;
  subscription: Subscription | null;
}

type Entitled = Pick<Learner, 'entitlement'>;

export function tierAt({ entitlement }: Entitled, at: number): Tier {
  if (at < (entitlement.subscription?.until ?? 0)) return 'pro';
  return at < (entitlement.trialEndsAt ?? 0) ? 'trial' : 'free';
}

export function paidUntil({ entitlement }: Entitled): number {
  return Math.max(entitlement.trialEndsAt ?? 0, entitlement.subscription?.until ?? 0);
}

export function mayStartTrial({ entitlement }: Entitled): boolean {
  return entitlement.trialEndsAt === null;
}

/** A day that has begun counts, so the last hours show as 1. */
export function trialDaysLeft({ entitlement }: Entitled, at: number): number {
  return Math.max(0, Math.ceil(((entitlement.trialEndsAt ?? 0) - at) / DAY_MS));
}

import type { Purchase } from '@career/rules/api/requests';
import { OFFER_MONTHS, type OfferId } from '@career/rules/access/tier';

export interface Offer {
  id: OfferId;
  /** In the currency's main unit. */
  price: number;
  currency: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'failed' | 'pending' };

/** The phone's side of selling. Store billing is one more implementation of it. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: OfferId): Promise<PurchaseResult>;
  /** Asks the store again for what this person has bought. */
  restore(): Promise<Purchase | null>;
  /** The active purchase that the device knows of, with no call to anyone. */
  getEntitlement(): Promise<Purchase | null>;
}

export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}

export function pricePerMonth(offer: Offer): number {
  return offer.price / OFFER_MONTHS[offer.id];
}

/** The share saved against paying month by month, rounded down so that it never overstates. */
export function savingOf(offer: Offer, offers: readonly Offer[]): number {
  const dearest = Math.max(...offers.map(pricePerMonth));
  return Math.floor(100 * (1 - pricePerMonth(offer) / dearest)) / 100;
}

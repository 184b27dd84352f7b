import type { OfferId } from '@career/rules/access/tier';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, owner } from '../account/model';

/** Keyed by the store's id alone, so that one purchase serves one account. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: owner(),
    offerId: text().$type<OfferId>().notNull(),
    expiresAt: instant(),
    createdAt: instant(),
  },
  (table) => [index('purchases_user').on(table.userId)],
);

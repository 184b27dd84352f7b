import type { Subscription } from '@career/rules/access/tier';
import { eq } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { purchases } from './model';

export async function claimPurchase(
  tx: Db,
  userId: string,
  { purchaseId: id, offerId, until }: Subscription,
  at: number,
): Promise<'new' | 'repeated' | 'taken'> {
  const inserted = await tx
    .insert(purchases)
    .values({ id, userId, offerId, expiresAt: new Date(until), createdAt: new Date(at) })
    .onConflictDoNothing()
    .returning({ id: purchases.id });
  if (inserted.length > 0) return 'new';
  const [holder] = await tx
    .select({ userId: purchases.userId })
    .from(purchases)
    .where(eq(purchases.id, id));
  return holder?.userId === userId ? 'repeated' : 'taken';
}

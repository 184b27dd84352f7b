import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { plans, type StoredPlan } from './model';

export async function findPlan(
  db: Db,
  userId: string,
  id: string,
): Promise<StoredPlan | undefined> {
  const [row] = await db
    .select()
    .from(plans)
    .where(and(eq(plans.userId, userId), eq(plans.id, id)));
  return row;
}

export async function replaceActivePlan(tx: Db, plan: Omit<StoredPlan, 'status'>): Promise<void> {
  await tx
    .update(plans)
    .set({ status: 'archived' })
    .where(and(eq(plans.userId, plan.userId), eq(plans.status, 'active')));
  await tx.insert(plans).values({ ...plan, status: 'active' });
}

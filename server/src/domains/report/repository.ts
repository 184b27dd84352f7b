import { randomUUID } from 'node:crypto';
import type { Report, TargetRole } from '@career/rules/report/report';
import { and, desc, eq, isNotNull, max, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/database';
import { reports, type StoredReport, targetRoles } from './model';

function isReport(userId: string, id: string): SQL | undefined {
  return and(eq(reports.userId, userId), eq(reports.id, id));
}

/** Gives the role's id. */
export async function storeRole(tx: Db, userId: string, role: TargetRole): Promise<string> {
  const id = randomUUID();
  const { title, seniority, catalogRoleId } = role;
  await tx.insert(targetRoles).values({ id, userId, title, seniority, catalogRoleId });
  return id;
}

/** Gives the report with its version, the next after the user's last. It needs the learner's lock. */
export async function storeReport(
  tx: Db,
  row: Omit<StoredReport, 'id' | 'version' | 'body'>,
  draft: Omit<Report, 'version'>,
): Promise<Report> {
  const [last] = await tx
    .select({ version: max(reports.version) })
    .from(reports)
    .where(eq(reports.userId, row.userId));
  const body = { ...draft, version: (last?.version ?? 0) + 1 };
  await tx.insert(reports).values({ ...row, id: body.id, version: body.version, body });
  return body;
}

export async function findReport(
  db: Db,
  userId: string,
  id: string,
): Promise<StoredReport | undefined> {
  return (await db.select().from(reports).where(isReport(userId, id)))[0];
}

/** Notes that a plan was built from the report, which now has the learner's corrections. */
export async function adoptReport(
  tx: Db,
  userId: string,
  body: Report,
  planId: string,
): Promise<void> {
  await tx.update(reports).set({ body, planId }).where(isReport(userId, body.id));
}

export async function listAdoptedReports(db: Db, userId: string): Promise<Report[]> {
  const rows = await db
    .select({ body: reports.body })
    .from(reports)
    .where(and(eq(reports.userId, userId), isNotNull(reports.planId)))
    .orderBy(desc(reports.version));
  return rows.map((row) => row.body);
}

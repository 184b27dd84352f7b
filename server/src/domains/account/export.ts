import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { purchases } from '../billing/model';
import { modelGrades } from '../coach/model';
import { changeLog } from '../learner/log';
import { loadEvents } from '../learner/repository';
import { plans } from '../plan/model';
import { reports, targetRoles } from '../report/model';
import { resumes } from '../resume/model';
import type { User } from './model';

const EXPORTED_TABLES = { resumes, targetRoles, reports, plans, purchases, modelGrades };

function withoutKeys(row: object): object {
  const isShown = ([column]: [string, unknown]): boolean => !/^userId$|Hash$/.test(column);
  return Object.fromEntries(Object.entries(row).filter(isShown));
}

/** Read under the learner's lock, so that the log, the snapshot and the tables agree. */
export function exportAccount(services: Services, user: User): Promise<object> {
  return changeLog(services, user, async (log, tx) => {
    const records: Record<string, object[]> = {};
    for (const [name, table] of Object.entries(EXPORTED_TABLES)) {
      const rows = await tx.select().from(table).where(eq(table.userId, user.id));
      records[name] = rows.map(withoutKeys);
    }
    return {
      exportedAt: new Date(log.now.at).toISOString(),
      user,
      snapshot: log.learner,
      ...records,
      events: await loadEvents(tx, user.id),
    };
  });
}

import { randomUUID } from 'node:crypto';
import type { PlanRequest } from '@career/rules/api/requests';
import { outlineNewPlan } from '@career/rules/plan/generate';
import type { Plan } from '@career/rules/plan/model';
import { withOwnRatings } from '@career/rules/report/assess';
import { ApiError } from '../../core/api-error';
import type { Services } from '../../services';
import type { User } from '../account/model';
import { changeLog } from '../learner/log';
import { adoptReport, findReport } from '../report/repository';
import { replaceActivePlan } from './repository';
import { requirePlan } from './require-plan';

export function buildPlan(
  services: Services,
  user: User,
  { reportId, dailyMinutes, ownLevels = {} }: PlanRequest,
): Promise<Plan> {
  return changeLog(services, user, async (log, tx) => {
    const stored = await findReport(tx, user.id, reportId);
    if (!stored) {
      throw new ApiError(
        404,
        'unknown_report',
        'That report was not found. Analyse your résumé again.',
      );
    }
    const active = log.learner.plan;
    if (active?.id === stored.planId) return active;
    if (stored.planId !== null) {
      throw new ApiError(
        409,
        'report_archived',
        'That report belongs to an earlier plan. Analyse your résumé again for a new one.',
      );
    }

    const planId = randomUUID();
    const report = { ...stored.body, ...withOwnRatings(stored.body, ownLevels) };
    const weeks = outlineNewPlan(log.learner, report);
    await log.record({ type: 'plan_created', planId, report, weeks, dailyMinutes });
    const { plan } = requirePlan(log.learner);
    await adoptReport(tx, user.id, report, planId);
    await replaceActivePlan(tx, {
      id: planId,
      userId: user.id,
      roleId: stored.roleId,
      reportId: report.id,
      startDate: plan.startDate,
    });
    return plan;
  });
}

import type { LessonsReply, PlanReply, ReportReply } from '@career/rules/api/replies';
import { planRequest, reassessRequest } from '@career/rules/api/requests';
import { lessonsOfWeek } from '@career/rules/plan/calendar';
import { PLAN_WEEKS } from '@career/rules/plan/model';
import * as z from 'zod/mini';
import { ApiError } from '../../core/api-error';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import { requireAccess } from '../learner/gate';
import { viewLearner } from '../learner/log';
import { playableLessons, questionsFor } from '../library/bundle';
import { buildPlan } from './build';
import { reassess } from './reassess';

const weekParams = z.object({
  week: z.coerce.number().check(z.multipleOf(1), z.gte(1), z.lte(PLAN_WEEKS)),
});

export function planRoutes(app: Api, services: Services): void {
  app.post(
    '/ai/plan',
    { schema: { summary: 'Build a 12-week plan from a report', body: planRequest } },
    async ({ user, body }): Promise<PlanReply> => {
      const { id, startDate, weeks } = await buildPlan(services, user, body);
      return { plan: { id, startDate, weeks } };
    },
  );

  app.post(
    '/ai/reassess',
    {
      schema: { summary: 'Reassess, and plan the remaining days again', body: reassessRequest },
      config: { limit: 'coach' },
    },
    async ({ user, body }): Promise<ReportReply> => ({
      report: await reassess(services, user, body),
    }),
  );

  app.get(
    '/plan/weeks/:week',
    { schema: { summary: "A week's lessons and questions", params: weekParams } },
    async ({ user, params }): Promise<LessonsReply> => {
      const view = await viewLearner(services, user);
      const week = view.learner.plan?.weeks[params.week - 1];
      if (!week) throw new ApiError(404, 'no_plan', 'You have no plan yet.');
      requireAccess(view, { kind: 'weekContent', week: week.week });
      // The outline also has the lesson that a Rest Day dropped, which can come back offline.
      const ids = [...new Set([...lessonsOfWeek(week), ...week.lessonIds])];
      const catalog = services.content.current();
      return {
        lessons: playableLessons(catalog, ids),
        questions: questionsFor(catalog, ids, [week.skillId]),
      };
    },
  );
}

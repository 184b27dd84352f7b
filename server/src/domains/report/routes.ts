import type { ReportReply, ReportsReply, SkillsReply } from '@career/rules/api/replies';
import { analyzeRequest } from '@career/rules/api/requests';
import { checkResumeText } from '@career/rules/files/text';
import { momentIn } from '../../core/clock';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import { createReport } from './analyze';
import { listAdoptedReports } from './repository';

export function reportRoutes(app: Api, services: Services): void {
  app.post(
    '/ai/analyze',
    {
      schema: {
        summary: "Rate a résumé's skills. With a role, store a gap report",
        body: analyzeRequest,
      },
      config: { limit: 'coach' },
    },
    async ({ user, body: { resume, role } }): Promise<SkillsReply | ReportReply> => {
      const text = checkResumeText(resume.text);
      if (role) return { report: await createReport(services, user, { ...resume, text }, role) };
      const { date } = momentIn(user.timezone, services.clock());
      const { levels, coach } = await services.coach.readResume(
        text,
        date,
        services.content.current(),
      );
      return { skills: levels, coach };
    },
  );

  app.get(
    '/reports',
    { schema: { summary: 'The reports that a plan was built or revised from' } },
    async ({ user }): Promise<ReportsReply> => ({
      reports: await listAdoptedReports(services.database.db, user.id),
    }),
  );
}

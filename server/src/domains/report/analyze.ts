import { randomUUID } from 'node:crypto';
import type { ResumeInput, RoleInput } from '@career/rules/api/requests';
import { assess, chooseProfile, withRecall } from '@career/rules/report/assess';
import type { Report } from '@career/rules/report/report';
import type { Db } from '../../core/database/database';
import type { Services } from '../../services';
import type { User } from '../account/model';
import { changeLog, type LearnerView, viewLearner } from '../learner/log';
import { findResume, storeResume } from '../resume/repository';
import { isResumeOf, readAfresh, readingOf } from './reading';
import { storeReport, storeRole } from './repository';

export async function createReport(
  services: Services,
  user: User,
  resume: ResumeInput,
  { title, seniority }: RoleInput,
): Promise<Report> {
  async function sameDraft(db: Db, { learner }: LearnerView): Promise<Report | null> {
    const draft = learner.draftReport;
    if (draft?.role.title !== title || draft.role.seniority !== seniority) return null;
    const stored = await findResume(db, user.id, draft.resumeId);
    return stored?.rawText === resume.text ? draft : null;
  }

  const { db } = services.database;
  const view = await viewLearner(services, user);
  const repeated = await sameDraft(db, view);
  if (repeated) return repeated;

  const active = view.learner.report;
  const reading =
    active && (await isResumeOf(db, user.id, active, resume.text))
      ? readingOf(active)
      : await readAfresh(services, view, resume.text);
  const { role, weights } = chooseProfile(title, seniority, services.content.current().roles);

  return changeLog(services, user, async (log, tx) => {
    const simultaneous = await sameDraft(tx, log);
    if (simultaneous) return simultaneous;
    const roleId = await storeRole(tx, user.id, role);
    const report = await storeReport(
      tx,
      {
        userId: user.id,
        origin: 'analysis',
        roleId,
        planId: null,
        createdAt: new Date(log.now.at),
      },
      {
        id: randomUUID(),
        date: log.now.date,
        resumeId: await storeResume(tx, user.id, resume, log.now.at),
        role,
        ...withRecall(assess(reading.levels, weights), log.learner.skills),
        coach: reading.coach,
        modelFailed: reading.modelFailed,
      },
    );
    await log.record({ type: 'report_created', report });
    return report;
  });
}

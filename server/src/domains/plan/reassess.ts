import type { ReassessRequest, ResumeInput } from '@career/rules/api/requests';
import { checkResumeText } from '@career/rules/files/text';
import type { PlannedLearner } from '@career/rules/learner/state';
import { lastDateOf, reassessmentOpensOn } from '@career/rules/plan/calendar';
import { outlineRestOfPlan } from '@career/rules/plan/generate';
import {
  assess,
  type Ratings,
  selfRatedSkills,
  weightsOf,
  withOwnRatings,
  withRecall,
} from '@career/rules/report/assess';
import type { Report } from '@career/rules/report/report';
import { ApiError } from '../../core/api-error';
import type { Db } from '../../core/database/database';
import type { Services } from '../../services';
import type { User } from '../account/model';
import type { Reading } from '../coach/coach';
import { changeLog, type LearnerView, viewLearner } from '../learner/log';
import { isResumeOf, readAfresh, readingOf } from '../report/reading';
import { findReport, storeReport } from '../report/repository';
import { storeResume } from '../resume/repository';
import { findPlan } from './repository';
import { requirePlan } from './require-plan';

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

interface NewResume {
  resume: ResumeInput;
  reading: Reading;
}

function requireRunningPlan(view: LearnerView): PlannedLearner {
  const learner = requirePlan(view.learner);
  if (view.today <= lastDateOf(learner.plan)) return learner;
  throw new ApiError(409, 'plan_ended', 'This plan has ended. Start a new plan to go on.');
}

function requireOpening(view: LearnerView, { plan }: PlannedLearner): void {
  const opensOn = reassessmentOpensOn(plan);
  if (view.today >= opensOn) return;
  const when = DAY_AND_MONTH.format(new Date(opensOn));
  const message = `Reassessment opens on ${when}, or as soon as your résumé has changed.`;
  throw new ApiError(409, 'reassessment_not_open', message, { opensOn });
}

function checkRatings(report: Report, ratings: Ratings): void {
  const asked = selfRatedSkills(report).map((skill) => skill.skillId);
  if (Object.keys(ratings).length === asked.length && asked.every((id) => ratings[id])) return;
  throw new ApiError(400, 'wrong_ratings', `Rate each of your role's ${asked.length} main skills.`);
}

async function earlierResult(
  db: Db,
  userId: string,
  reportId: string,
): Promise<Report | undefined> {
  const stored = await findReport(db, userId, reportId);
  if (stored?.origin !== 'analysis') return stored?.body;
  throw new ApiError(409, 'report_exists', 'A reassessment needs a new report id.');
}

async function readIfChanged(
  services: Services,
  user: User,
  given: ResumeInput,
): Promise<NewResume | null> {
  const resume = { ...given, text: checkResumeText(given.text) };
  const view = await viewLearner(services, user);
  const { report } = requireRunningPlan(view);
  if (await isResumeOf(services.database.db, user.id, report, resume.text)) return null;
  return { resume, reading: await readAfresh(services, view, resume.text) };
}

/** The new report and the revised weeks are stored together or not at all. */
export async function reassess(
  services: Services,
  user: User,
  { reportId, resume, ratings }: ReassessRequest,
): Promise<Report> {
  if (!resume === !ratings) {
    throw new ApiError(400, 'invalid_request', 'Send either a résumé or your own ratings.');
  }
  const repeated = await earlierResult(services.database.db, user.id, reportId);
  if (repeated) return repeated;
  const changed = resume ? await readIfChanged(services, user, resume) : null;

  return changeLog(services, user, async (log, tx) => {
    const simultaneous = await earlierResult(tx, user.id, reportId);
    if (simultaneous) return simultaneous;
    const learner = requireRunningPlan(log);
    const { plan, report: before } = learner;
    if (!changed) requireOpening(log, learner);
    if (ratings) checkRatings(before, ratings);
    const stored = await findPlan(tx, user.id, plan.id);
    if (!stored) throw new Error('The active plan has no row');

    const { levels, coach, modelFailed } = changed?.reading ?? readingOf(before);
    const rated = withOwnRatings(assess(levels, weightsOf(before)), ratings ?? {});
    const report = await storeReport(
      tx,
      {
        userId: user.id,
        origin: 'reassessment',
        roleId: stored.roleId,
        planId: plan.id,
        createdAt: new Date(log.now.at),
      },
      {
        id: reportId.toLowerCase(),
        date: log.now.date,
        resumeId: changed
          ? await storeResume(tx, user.id, changed.resume, log.now.at)
          : before.resumeId,
        role: before.role,
        ...withRecall(rated, learner.skills),
        coach,
        modelFailed,
      },
    );
    const weeks = outlineRestOfPlan(learner, plan, report, log.now.date);
    await log.record({ type: 'plan_revised', planId: plan.id, report, weeks });
    return report;
  });
}

import { allSkills } from '@career/rules/report/assess';
import type { Report } from '@career/rules/report/report';
import type { Db } from '../../core/database/database';
import type { Services } from '../../services';
import type { Reading } from '../coach/coach';
import type { LearnerView } from '../learner/log';
import { findResume } from '../resume/repository';

/** A report's own levels, with the corrections and reassessments that are in them. */
export function readingOf(report: Report): Reading {
  return { levels: allSkills(report), coach: report.coach, modelFailed: report.modelFailed };
}

/** Whether `text` is the résumé behind the report, however it is spaced or wrapped. */
export async function isResumeOf(
  db: Db,
  userId: string,
  report: Report,
  text: string,
): Promise<boolean> {
  const unspaced = (value: string): string => value.replace(/\s+/g, '');
  const resume = await findResume(db, userId, report.resumeId);
  return resume !== undefined && unspaced(resume.rawText) === unspaced(text);
}

/** A model can take many seconds, so call it before taking the learner's lock. */
export function readAfresh(
  { coach, content }: Services,
  view: LearnerView,
  text: string,
): Promise<Reading> {
  return coach.readResume(text, view.now.date, content.current());
}

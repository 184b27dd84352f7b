import type { SkillId } from '../content/skill';
import type { Learner } from '../learner/state';
import { findSkill, LEVEL_VALUES, weightedPoints } from '../report/report';

/** How far one counted attempt moves recall toward its score. */
export const RECALL_STEP = 0.3;
export const ATTEMPTS_TO_MEASURE = 3;

export function nextRecall(recall: number, score: number): number {
  return recall + RECALL_STEP * (score - recall);
}

/** Until its first counted attempt, a skill's recall is its level's value. */
export function recallOf(learner: Learner, skillId: SkillId): number {
  const earned = learner.skills[skillId]?.recall;
  if (earned !== undefined) return earned;
  return LEVEL_VALUES[(learner.report && findSkill(learner.report, skillId)?.level) ?? 'missing'];
}

export function isEstimate(learner: Learner, skillId: SkillId): boolean {
  return (learner.skills[skillId]?.attempts ?? 0) < ATTEMPTS_TO_MEASURE;
}

/** The overall score before rounding. */
export function overallPoints(learner: Learner): number {
  if (!learner.report) return 0;
  return weightedPoints(learner.report.skills, (skill) => recallOf(learner, skill.skillId));
}

export function overallScore(learner: Learner): number {
  return Math.round(overallPoints(learner));
}

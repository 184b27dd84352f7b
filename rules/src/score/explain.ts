import type { SkillId } from '../content/skill';
import type { PlannedLearner } from '../learner/state';
import { totalWeight, weightedPoints } from '../report/report';
import { overallPoints, recallOf } from './recall';

/** By skill: how far a lesson, round or Boss moved its recall. */
export type RecallMoves = Partial<Record<SkillId, number>>;

/** Points are whole tenths, so that the parts add up exactly to `after - before`. */
export interface ScoreChange {
  beforeTenths: number;
  afterTenths: number;
  parts: { skillId: SkillId; tenths: number; recallBefore: number; recallAfter: number }[];
}

/** 55.46 is 55.4 here and not 55.5, which would seem to round to another score than the ring's. */
function inTenths(points: number): number {
  return Math.min(Math.round(points * 10), Math.round(points) * 10 + 4);
}

/** Whole numbers near `exact` that add up to `total`, none with a sign that its value lacks. */
function apportion(exact: number[], total: number): number[] {
  const parts = exact.map((value) => ({ value, whole: Math.round(value) || 0 }));
  const missing = total - parts.reduce((sum, part) => sum + part.whole, 0);
  const step = Math.sign(missing);
  for (let count = 0; count < Math.abs(missing); count += 1) {
    const [furthest] = parts
      .filter(({ value, whole }) => (whole + step) * value >= 0)
      .sort((a, b) => step * (b.value - b.whole - (a.value - a.whole)));
    if (furthest) furthest.whole += step;
  }
  return parts.map((part) => part.whole);
}

export function explainChange(learner: PlannedLearner, moves: RecallMoves): ScoreChange {
  const { skills } = learner.report;
  const moveOf = (skillId: SkillId): number => moves[skillId] ?? 0;
  const before = weightedPoints(
    skills,
    ({ skillId }) => recallOf(learner, skillId) - moveOf(skillId),
  );
  const beforeTenths = inTenths(before);
  const afterTenths = inTenths(overallPoints(learner));
  const moved = skills.filter((skill) => moveOf(skill.skillId) !== 0);
  const tenths = apportion(
    moved.map((skill) => (1000 * skill.weight * moveOf(skill.skillId)) / totalWeight(skills)),
    afterTenths - beforeTenths,
  );
  const parts = moved.map(({ skillId }, index) => {
    const recallAfter = recallOf(learner, skillId);
    return {
      skillId,
      tenths: tenths[index] ?? 0,
      recallBefore: recallAfter - moveOf(skillId),
      recallAfter,
    };
  });
  return { beforeTenths, afterTenths, parts: parts.sort((a, b) => b.tenths - a.tenths) };
}

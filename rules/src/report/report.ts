import type { Seniority } from '../content/role';
import type { Level, SkillId } from '../content/skill';
import type { LocalDate } from '../time/date';

export const LEVEL_VALUES: Record<Level, number> = {
  missing: 0,
  needs_work: 0.4,
  refresher: 0.75,
  strong: 1,
};

export interface AssessedSkill {
  skillId: SkillId;
  level: Level;
  weight: number;
  /** The résumé's own words. */
  evidence: string | null;
  /** What set the level: the résumé, the learner's own rating, or their answers. */
  source: 'resume' | 'self' | 'recall';
}

export interface TargetRole {
  /** As the learner typed or picked it. */
  title: string;
  seniority: Seniority;
  catalogRoleId: string | null;
  /** The title of the profile whose weights were used. */
  profileTitle: string;
}

export type CoachKind = 'built-in' | 'model';

export interface Report {
  id: string;
  version: number;
  date: LocalDate;
  resumeId: string;
  role: TargetRole;
  fitScore: number;
  /** The role's skills, heaviest first. */
  skills: AssessedSkill[];
  /** The rest of the catalog at weight 0: boosters and a later role start from these levels. */
  otherSkills: AssessedSkill[];
  coach: CoachKind;
  /** The self-hosted model failed, and the built-in coach read the résumé instead. */
  modelFailed: boolean;
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function totalWeight(skills: readonly AssessedSkill[]): number {
  return skills.reduce((sum, skill) => sum + skill.weight, 0);
}

/** 0–100, cut to six decimals so that float noise never decides which way a half rounds. */
export function weightedPoints(
  skills: readonly AssessedSkill[],
  valueOf: (skill: AssessedSkill) => number,
): number {
  const total = skills.reduce((sum, skill) => sum + skill.weight * valueOf(skill), 0);
  return roundTo((100 * total) / totalWeight(skills), 6);
}

export function fitScore(skills: readonly AssessedSkill[]): number {
  return Math.round(weightedPoints(skills, (skill) => LEVEL_VALUES[skill.level]));
}

export function byWeight(a: AssessedSkill, b: AssessedSkill): number {
  return b.weight - a.weight || (a.skillId < b.skillId ? -1 : 1);
}

export function findSkill(report: Report, skillId: SkillId): AssessedSkill | undefined {
  const matches = (skill: AssessedSkill): boolean => skill.skillId === skillId;
  return report.skills.find(matches) ?? report.otherSkills.find(matches);
}

import { SENIORITIES, type Seniority } from '../content/role';
import {
  type AssessedSkill,
  byWeight,
  LEVEL_VALUES,
  type Report,
  roundTo,
  totalWeight,
} from './report';

export function gapPriority(skill: AssessedSkill): number {
  return roundTo(skill.weight * (1 - LEVEL_VALUES[skill.level]), 6);
}

export function gapsByPriority(skills: readonly AssessedSkill[]): AssessedSkill[] {
  return skills
    .filter((skill) => skill.level !== 'strong')
    .sort((a, b) => gapPriority(b) - gapPriority(a) || byWeight(a, b));
}

/** The points of fit that reaching Strong in this skill would add. */
export function pointsAtStake(skill: AssessedSkill, skills: readonly AssessedSkill[]): number {
  return roundTo((100 * gapPriority(skill)) / totalWeight(skills), 1);
}

export type Importance = 'essential' | 'important' | 'useful';

export function importanceOf(weight: number): Importance {
  if (weight >= 0.8) return 'essential';
  return weight >= 0.5 ? 'important' : 'useful';
}

/** With fewer gaps than this, two weeks each leave weeks over for review. */
const GAPS_TO_FILL_A_PLAN = 6;

/** The next seniority, where this one leaves too few gaps to fill a plan. */
export function seniorityToConsider({ skills, role }: Report): Seniority | null {
  if (gapsByPriority(skills).length >= GAPS_TO_FILL_A_PLAN) return null;
  return SENIORITIES[SENIORITIES.indexOf(role.seniority) + 1] ?? null;
}

import { GENERAL_ROLE_ID, type Role, type Seniority } from '../content/role';
import { type Level, LEVELS, type SkillId } from '../content/skill';
import type { Learner } from '../learner/state';
import { matchRole } from '../roles/match';
import { type AssessedSkill, byWeight, fitScore, type Report, type TargetRole } from './report';

export const SELF_RATED_SKILLS = 10;
const ATTEMPTS_TO_MOVE_A_LEVEL = 8;
const LEVEL_FROM_RECALL: [Level, number][] = [
  ['strong', 0.9],
  ['refresher', 0.7],
  ['needs_work', 0.35],
];

export type Ratings = Partial<Record<SkillId, Level>>;
export type Assessment = Pick<Report, 'fitScore' | 'skills' | 'otherSkills'>;
type SkillLevel = Pick<AssessedSkill, 'skillId' | 'level' | 'evidence'> & Partial<AssessedSkill>;
export type Weights = Partial<Record<SkillId, number>>;

/** The nearest catalog role, or the general profile. */
export function chooseProfile(
  title: string,
  seniority: Seniority,
  roles: readonly Role[],
): { role: TargetRole; weights: Weights } {
  const matched = matchRole(title, roles);
  const profile = matched ?? roles.find((role) => role.id === GENERAL_ROLE_ID);
  if (!profile) throw new Error(`The role catalog has no "${GENERAL_ROLE_ID}" profile`);
  return {
    role: { title, seniority, catalogRoleId: matched?.id ?? null, profileTitle: profile.title },
    weights: profile.weights[seniority],
  };
}

export function assess(levels: readonly SkillLevel[], weights: Weights): Assessment {
  const all = levels
    .map(({ skillId, level, evidence, source = 'resume' }): AssessedSkill => {
      return { skillId, level, weight: weights[skillId] ?? 0, evidence, source };
    })
    .sort(byWeight);
  const skills = all.filter((skill) => skill.weight > 0);
  return { fitScore: fitScore(skills), skills, otherSkills: all.slice(skills.length) };
}

export function allSkills(assessment: Assessment): AssessedSkill[] {
  return [...assessment.skills, ...assessment.otherSkills];
}

export function weightsOf(assessment: Assessment): Weights {
  return Object.fromEntries(assessment.skills.map((skill) => [skill.skillId, skill.weight]));
}

function relevel(
  assessment: Assessment,
  change: (skill: AssessedSkill) => AssessedSkill,
): Assessment {
  return assess(allSkills(assessment).map(change), weightsOf(assessment));
}

export function withOwnRatings(assessment: Assessment, ratings: Ratings): Assessment {
  return relevel(assessment, (skill) => {
    const level = ratings[skill.skillId];
    return level && level !== skill.level ? { ...skill, level, source: 'self' } : skill;
  });
}

/** Moves each well-practised skill one level toward what its answers show. */
export function withRecall(assessment: Assessment, earned: Learner['skills']): Assessment {
  return relevel(assessment, (skill) => {
    const record = earned[skill.skillId];
    if (!record || record.attempts < ATTEMPTS_TO_MOVE_A_LEVEL) return skill;
    const shown = LEVEL_FROM_RECALL.find(([, from]) => record.recall >= from)?.[0] ?? 'missing';
    const rank = LEVELS.indexOf(skill.level);
    const level = LEVELS[rank + Math.sign(LEVELS.indexOf(shown) - rank)] as Level;
    return level === skill.level ? skill : { ...skill, level, source: 'recall' };
  });
}

export function selfRatedSkills(assessment: Assessment): AssessedSkill[] {
  return assessment.skills.slice(0, SELF_RATED_SKILLS);
}

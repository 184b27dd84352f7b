import { type Level, LEVELS, type SkillId } from '@career/rules/content/skill';
import type { PlanDay, PlanWeek } from '@career/rules/plan/model';
import { gapsLeftOver } from '@career/rules/plan/outline';
import type { Assessment } from '@career/rules/report/assess';
import type { AssessedSkill, TargetRole } from '@career/rules/report/report';
import type { Catalog } from '../domains/content/catalog';

export interface Analysis {
  file: string;
  text: string;
  role: TargetRole;
  assessment: Assessment;
  /** Those to list. */
  skills: AssessedSkill[];
  weeks: PlanWeek[];
}

const LEVEL_NAMES: Record<Level, string> = {
  missing: 'Missing',
  needs_work: 'Needs work',
  refresher: 'Refresher',
  strong: 'Strong',
};

export function toJsonLine({ file, text, role, assessment, skills, weeks }: Analysis): string {
  return JSON.stringify({
    file,
    text,
    role: { title: role.title, catalogRoleId: role.catalogRoleId },
    fitScore: assessment.fitScore,
    skills: skills.map(({ skillId, level, weight, evidence }) => ({
      skillId,
      level,
      weight,
      evidence,
    })),
    weeks: weeks.map(({ week, skillId, days }) => ({ week, skillId, days })),
  });
}

export function toReadable(
  { file, role, assessment, skills, weeks }: Analysis,
  catalog: Catalog,
): string {
  const nameOf = (skillId: SkillId): string => catalog.skills.get(skillId)?.name ?? skillId;

  const describeSkill = ({ skillId, weight, evidence }: AssessedSkill): string[] => [
    `  ${nameOf(skillId)} (weight ${weight})`,
    ...(evidence ? [`    "${evidence.replace(/\s+/g, ' ')}"`] : []),
  ];
  const describeLevel = (level: Level): string[] => {
    const group = skills.filter((skill) => skill.level === level);
    return group.length > 0 ? ['', LEVEL_NAMES[level], ...group.flatMap(describeSkill)] : [];
  };
  const describeDay = ({ day, kind, lessonId }: PlanDay): string => {
    const title = lessonId && (catalog.lessons.get(lessonId)?.title ?? lessonId);
    return `    Day ${day}  ${title ?? (kind === 'boss' ? 'Boss' : 'Rest')}`;
  };
  const describeWeek = ({ week, skillId, kind, basis, days }: PlanWeek): string[] => [
    `  Week ${week}: ${nameOf(skillId)} (${kind === 'gap' ? LEVEL_NAMES[basis.level] : kind})`,
    ...days.map(describeDay),
  ];

  const later = gapsLeftOver(assessment, weeks).map(({ skillId }) => nameOf(skillId));
  const profile = `${role.profileTitle}${role.catalogRoleId ? '' : ', as no catalog role is near'}`;
  return [
    file,
    `Role: ${role.title}, ${role.seniority} (profile: ${profile})`,
    `Fit score: ${assessment.fitScore} of 100`,
    ...LEVELS.flatMap(describeLevel),
    '',
    'Plan',
    ...weeks.flatMap(describeWeek),
    ...(later.length > 0 ? ['', `Next plan: ${later.join(', ')}`] : []),
    '',
  ].join('\n');
}

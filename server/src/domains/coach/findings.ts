import { SKILL_IDS } from '@career/rules/content/skill';
import { createAnalyzer, type SkillFinding } from '@career/rules/resume/analyze';
import type { LocalDate } from '@career/rules/time/date';
import { oncePer } from '../../core/memo';
import type { Catalog } from '../content/catalog';

const analyzerOf = oncePer((catalog: Catalog) => createAnalyzer([...catalog.skills.values()]));

/** One finding for each skill: the first that is given, or else Missing. */
export function forEverySkill(findings: readonly SkillFinding[]): SkillFinding[] {
  return SKILL_IDS.map(
    (skillId) =>
      findings.find((found) => found.skillId === skillId) ?? {
        skillId,
        level: 'missing',
        evidence: null,
      },
  );
}

export function findByRules(text: string, today: LocalDate, catalog: Catalog): SkillFinding[] {
  return forEverySkill(analyzerOf(catalog)(text, today));
}

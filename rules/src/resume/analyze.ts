import type { Level, SkillId } from '../content/skill';
import type { SkillFile } from './skill-file';

export type SkillFinding = { skillId: SkillId; level: Level; evidence: string | null };

export function createAnalyzer(
  skills: readonly SkillFile[],
): (text: string, today: string) => SkillFinding[] {
  return () => {
    throw new Error(`The analysis of ${skills.length} skills is not written yet`);
  };
}

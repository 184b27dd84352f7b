import { skillOfLesson, unitLessonIds } from '@career/rules/content/ids';
import { UNITS, type SkillId } from '@career/rules/content/skill';

/** The folders of a content directory. */
export const CONTENT_PARTS = ['skills', 'roles', 'lessons', 'starters', 'boosters'] as const;
export type ContentPart = (typeof CONTENT_PARTS)[number];

export function fileOf(part: ContentPart, id: string): string {
  return part === 'lessons'
    ? `lessons/${skillOfLesson(id)}/${id.slice(-2)}.json`
    : `${part}/${id}.json`;
}

export function skillLessonIds(skillId: SkillId): string[] {
  return UNITS.flatMap((unit) => unitLessonIds(skillId, unit));
}

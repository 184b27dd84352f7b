import { boosterSchema, type Booster } from '@career/rules/content/booster';
import {
  lessonSchema,
  startersSchema,
  type Lesson,
  type Starters,
} from '@career/rules/content/lesson';
import { roleSchema, type Role } from '@career/rules/content/role';
import { SKILL_IDS } from '@career/rules/content/skill';
import { skillFileSchema, type SkillFile } from '@career/rules/resume/skill-file';
import { en } from 'zod/locales';
import type * as z from 'zod/mini';
import { fieldOf, type Fault } from './fault';
import { fileOf, skillLessonIds, type ContentPart } from './layout';

export interface ContentByPart {
  skills: SkillFile;
  roles: Role;
  lessons: Lesson;
  starters: Starters;
  boosters: Booster;
}
export type Content = ContentByPart[ContentPart];

const SCHEMAS: Record<ContentPart, z.ZodMiniType<Content>> = {
  skills: skillFileSchema,
  roles: roleSchema,
  lessons: lessonSchema,
  starters: startersSchema,
  boosters: boosterSchema,
};

const LESSON_IDS = new Set(SKILL_IDS.flatMap(skillLessonIds));
// zod/mini carries no messages of its own.
const englishMessages = en().localeError;

function checkId(part: ContentPart, file: string, content: Content): Fault[] {
  const [field, id] = 'id' in content ? ['id', content.id] : ['skillId', content.skillId];
  if (part === 'lessons' && !LESSON_IDS.has(id)) {
    return [{ file, field, message: `"${id}" is not a skill's id and a number from 01 to 12` }];
  }
  const home = fileOf(part, id);
  return home === file ? [] : [{ file, field, message: `"${id}" belongs in ${home}` }];
}

/** Gives the content of a valid file, and the faults of any other. */
export function parseContentFile(
  part: ContentPart,
  file: string,
  bytes: Uint8Array,
): { content: Content } | { faults: Fault[] } {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const reason = (error as Error).message.replace(/\s+/g, ' ');
    return { faults: [{ file, field: '', message: `Not valid UTF-8 JSON: ${reason}` }] };
  }
  const parsed = SCHEMAS[part].safeParse(json, { error: englishMessages });
  if (!parsed.success) {
    const { issues } = parsed.error;
    return { faults: issues.map(({ path, message }) => ({ file, field: fieldOf(path), message })) };
  }
  const faults = checkId(part, file, parsed.data);
  return faults.length > 0 ? { faults } : { content: parsed.data };
}

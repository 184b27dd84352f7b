import type { SkillId, Unit } from './skill';

// Ids follow from a file's place in the content store, so they never change with an edit.

export const LESSONS_PER_UNIT = 6;
export const STARTERS_PER_SKILL = 6;
export const QUESTIONS_PER_LESSON = 2;
export const ITEMS_PER_LESSON = 2;

function numbered(count: number, name: (position: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => name(index + 1));
}

export function unitLessonIds(skillId: SkillId, unit: Unit): string[] {
  const offset = unit === 'advanced' ? LESSONS_PER_UNIT : 0;
  return numbered(LESSONS_PER_UNIT, (n) => `${skillId}-${String(n + offset).padStart(2, '0')}`);
}

export function skillOfLesson(lessonId: string): SkillId {
  return lessonId.slice(0, -3) as SkillId;
}

export function unitOfLesson(lessonId: string): Unit {
  return Number(lessonId.slice(-2)) > LESSONS_PER_UNIT ? 'advanced' : 'foundation';
}

export function lessonItemIds(lessonId: string): string[] {
  return numbered(ITEMS_PER_LESSON, (n) => `${lessonId}/i${n}`);
}

export function lessonQuestionIds(lessonId: string): string[] {
  return numbered(QUESTIONS_PER_LESSON, (n) => `${lessonId}/q${n}`);
}

export function starterIds(skillId: SkillId): string[] {
  return numbered(STARTERS_PER_SKILL, (n) => `${skillId}/s${n}`);
}

export function boosterItemIds(boosterId: string, itemCount: number): string[] {
  return numbered(itemCount, (n) => `${boosterId}/b${n}`);
}

export interface ItemAddress {
  source: 'lesson' | 'lessonQuestion' | 'starter' | 'booster';
  /** The id of the lesson or booster, or the skill's for a starter. */
  parentId: string;
  index: number;
}

const SOURCES: Record<string, ItemAddress['source']> = {
  i: 'lesson',
  q: 'lessonQuestion',
  s: 'starter',
  b: 'booster',
};

export function addressOf(itemId: string): ItemAddress | null {
  const [, parentId, letter, position] = /^([a-z0-9-]+)\/([iqsb])([1-9])$/.exec(itemId) ?? [];
  const source = SOURCES[letter ?? ''];
  return parentId && source ? { source, parentId, index: Number(position) - 1 } : null;
}

import { LESSONS_PER_UNIT, unitLessonIds } from '@career/rules/content/ids';
import type { Lesson } from '@career/rules/content/lesson';
import { SKILL_IDS, UNITS } from '@career/rules/content/skill';
import type { Catalog } from '../catalog';
import type { Fault, Place } from '../fault';
import { faultAt } from './places';
import { folderOf } from './scope';

const CORE_TYPES = ['scenario', 'spot_gap', 'rewrite', 'roleplay'] as const;
const MIN_WRITTEN_LESSONS = 4;

export interface PlacedUnit extends Place {
  lessons: Lesson[];
}

/** A unit that lacks a lesson is left out: its missing file is the fault. */
export function completeUnits(catalog: Catalog): PlacedUnit[] {
  return SKILL_IDS.flatMap((skillId) =>
    UNITS.map((unit) => ({
      file: folderOf(skillId),
      field: `${unit} unit`,
      lessons: unitLessonIds(skillId, unit).flatMap((id) => catalog.lessons.get(id) ?? []),
    })),
  ).filter((unit) => unit.lessons.length === LESSONS_PER_UNIT);
}

function hasWrittenItem(lesson: Lesson): boolean {
  return lesson.items.some(({ type }) => type === 'rewrite' || type === 'roleplay');
}

export function checkUnit(unit: PlacedUnit): Fault[] {
  const used = new Set(unit.lessons.flatMap((lesson) => lesson.items.map((item) => item.type)));
  const messages = CORE_TYPES.filter((type) => !used.has(type)).map((type) => `Has no ${type}`);
  const written = unit.lessons.filter(hasWrittenItem).length;
  if (written < MIN_WRITTEN_LESSONS) {
    messages.push(`${written} lessons have a rewrite or roleplay, and ${MIN_WRITTEN_LESSONS} must`);
  }
  return messages.map((message) => faultAt(unit, message));
}

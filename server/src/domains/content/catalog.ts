import { createHash } from 'node:crypto';
import type { Booster } from '@career/rules/content/booster';
import { addressOf, skillOfLesson } from '@career/rules/content/ids';
import type { Item, Question } from '@career/rules/content/item';
import type { Lesson } from '@career/rules/content/lesson';
import type { Role } from '@career/rules/content/role';
import type { SkillId } from '@career/rules/content/skill';
import type { SkillFile } from '@career/rules/resume/skill-file';
import type { Content, ContentByPart } from './content-file';
import type { ContentPart } from './layout';

export interface Revision {
  /** Of the content, so reformatting a file does not change it. */
  hash: string;
  /** The file's modified time, or when a running store took the edit in. */
  modifiedAt: Date;
}

/** A snapshot of the library. An edit makes a new one. */
export interface Catalog {
  skills: Map<SkillId, SkillFile>;
  /** Sorted by id. */
  roles: Role[];
  lessons: Map<string, Lesson>;
  starters: Map<SkillId, Question[]>;
  /** Sorted by id, unpublished ones included. */
  boosters: Booster[];
  boosterRevisions: Map<string, Revision>;
  /** A hash of all the content. */
  version: string;
}

export interface CatalogEntry extends Revision {
  part: ContentPart;
  content: Content;
}

export function hashOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

export function buildCatalog(entriesByFile: Map<string, CatalogEntry>): Catalog {
  const entries = [...entriesByFile]
    // Without the extension, so that `pay` sorts before `pay-rise` as their ids do.
    .map(([file, entry]) => ({ name: file.replace(/\.json$/, ''), ...entry }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));

  function inPart<Part extends ContentPart>(part: Part): [ContentByPart[Part], Revision][] {
    return entries
      .filter((entry) => entry.part === part)
      .map(({ content, hash, modifiedAt }) => [
        content as ContentByPart[Part],
        { hash, modifiedAt },
      ]);
  }

  return {
    skills: new Map(inPart('skills').map(([skill]) => [skill.id, skill])),
    roles: inPart('roles').map(([role]) => role),
    lessons: new Map(inPart('lessons').map(([lesson]) => [lesson.id, lesson])),
    starters: new Map(inPart('starters').map(([file]) => [file.skillId, file.questions])),
    boosters: inPart('boosters').map(([booster]) => booster),
    boosterRevisions: new Map(inPart('boosters').map(([{ id }, revision]) => [id, revision])),
    version: hashOf(entries.map((entry) => entry.hash)),
  };
}

export interface FoundItem {
  item: Item;
  skillId: SkillId;
}

export function findItem(catalog: Catalog, itemId: string): FoundItem | null {
  const address = addressOf(itemId);
  if (!address) return null;
  const { source, parentId, index } = address;
  const pick = (items: Item[] | undefined, skillId: SkillId): FoundItem | null => {
    const item = items?.[index];
    return item ? { item, skillId } : null;
  };

  switch (source) {
    case 'lesson':
      return pick(catalog.lessons.get(parentId)?.items, skillOfLesson(parentId));
    case 'lessonQuestion':
      return pick(catalog.lessons.get(parentId)?.questions, skillOfLesson(parentId));
    case 'starter':
      return pick(catalog.starters.get(parentId as SkillId), parentId as SkillId);
    case 'booster': {
      const booster = catalog.boosters.find(({ id }) => id === parentId);
      return booster ? pick(booster.items, booster.skillId) : null;
    }
  }
}

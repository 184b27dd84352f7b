import { lessonQuestionIds, starterIds } from '@career/rules/content/ids';
import type { Question } from '@career/rules/content/item';
import { type PlayableLesson, toPlayable } from '@career/rules/content/playable';
import type { SkillId } from '@career/rules/content/skill';
import { type Catalog, findItem } from '../content/catalog';

// What the content store lacks is left out, so that one missing file never hides a week.

export function playableLessons(catalog: Catalog, ids: readonly string[]): PlayableLesson[] {
  return ids
    .flatMap((id) => catalog.lessons.get(id) ?? [])
    .map(({ formatVersion: _, items, ...lesson }) => ({ ...lesson, items: items.map(toPlayable) }));
}

/** By id: the lessons' questions and the skills' starters. */
export function questionsFor(
  catalog: Catalog,
  lessonIds: readonly string[],
  skillIds: readonly SkillId[],
): Record<string, Question> {
  const questions: Record<string, Question> = {};
  for (const id of [...lessonIds.flatMap(lessonQuestionIds), ...skillIds.flatMap(starterIds)]) {
    const item = findItem(catalog, id)?.item;
    if (item?.type === 'question') questions[id] = item;
  }
  return questions;
}

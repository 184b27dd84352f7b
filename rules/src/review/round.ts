import { addressOf, lessonQuestionIds, skillOfLesson, starterIds } from '../content/ids';
import type { SkillId } from '../content/skill';
import type { Learner, PlannedLearner } from '../learner/state';
import { byWeight, roundTo } from '../report/report';
import { recallOf } from '../score/recall';
import type { LocalDate } from '../time/date';
import type { Card } from './card';

export const ROUND_LENGTH = 5;

/** A lesson's two questions share its card; a starter is a card by itself. */
export function cardIdOf(questionId: string): string {
  const address = addressOf(questionId);
  return address?.source === 'lessonQuestion' ? address.parentId : questionId;
}

export function skillOfQuestion(questionId: string): SkillId {
  const address = addressOf(questionId);
  const parentId = address?.parentId ?? '';
  return address?.source === 'starter' ? (parentId as SkillId) : skillOfLesson(parentId);
}

/** The card's questions, the one whose turn it is first. */
export function questionsOfCard(cardId: string, card: Card): string[] {
  if (addressOf(cardId)) return [cardId];
  const ids = lessonQuestionIds(cardId);
  const turn = card.reviews % ids.length;
  return [...ids.slice(turn), ...ids.slice(0, turn)];
}

/** A date's first round counts, and due cards in later ones; a repeat never does. */
export function practiceCounts(
  learner: Learner,
  questionId: string,
  date: LocalDate,
  roundId: string | null = null,
): boolean {
  const day = learner.days[date];
  if (day?.practised.includes(questionId)) return false;
  if (!day?.firstRoundId || day.firstRoundId === roundId) return true;
  const card = learner.cards[cardIdOf(questionId)];
  return card !== undefined && card.dueAt <= date;
}

/** The questions of the next round: the most overdue cards, filled up from the weakest skills. */
export function practiceRound(learner: PlannedLearner, date: LocalDate): string[] {
  const practised = new Set(learner.days[date]?.practised);
  const round = new Map<string, string>();
  const cards = Object.entries(learner.cards).sort(
    ([idA, a], [idB, b]) => a.seenAt - b.seenAt || (idA < idB ? -1 : 1),
  );
  const take = (questionIds: string[], mayRepeat: boolean): void => {
    const next = questionIds.find(
      (id) => !round.has(cardIdOf(id)) && (mayRepeat || !practised.has(id)),
    );
    if (next && round.size < ROUND_LENGTH) round.set(cardIdOf(next), next);
  };

  const due = cards
    .filter(([, card]) => card.dueAt <= date)
    .sort(([, a], [, b]) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt));
  for (const [id, card] of due) {
    if (round.size === ROUND_LENGTH) return [...round.values()];
    take(questionsOfCard(id, card), false);
  }

  const recall = (skillId: SkillId): number => roundTo(recallOf(learner, skillId), 6);
  const pools = [...learner.report.skills]
    .sort((a, b) => recall(a.skillId) - recall(b.skillId) || byWeight(a, b))
    .map(({ skillId }) => [
      ...starterIds(skillId).filter((id) => !learner.cards[id]),
      ...cards
        .filter(([id]) => id.startsWith(skillId))
        .flatMap(([id, card]) => questionsOfCard(id, card)),
    ]);
  for (const mayRepeat of [false, true]) {
    for (let pass = 0; pass < ROUND_LENGTH && round.size < ROUND_LENGTH; pass += 1) {
      for (const pool of pools) take(pool, mayRepeat);
    }
  }
  return [...round.values()];
}

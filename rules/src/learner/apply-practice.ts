import { addressOf } from '../content/ids';
import { newCard, reviewCard } from '../review/card';
import { cardIdOf, practiceCounts } from '../review/round';
import { awardXp } from '../rewards/xp';
import type { EventOf } from './events';
import { countAttempt, dayRecord, recordActivity } from './record';
import type { Learner } from './state';

export function answerPractice(learner: Learner, event: EventOf<'practice_answered'>): void {
  const { itemId, roundId, date } = event;
  const counts = practiceCounts(learner, itemId, date, roundId);
  const day = dayRecord(learner, date);
  day.firstRoundId ??= roundId;
  if (!day.practised.includes(itemId)) day.practised.push(itemId);
  if (counts) countAttempt(learner, event.skillId, [event], event);

  const cardId = cardIdOf(itemId);
  const card = learner.cards[cardId];
  if (card && counts) learner.cards[cardId] = reviewCard(card, event.score === 1, event);
  if (!card && addressOf(itemId)?.source === 'starter') learner.cards[cardId] = newCard(event);
}

export function finishPractice(learner: Learner, event: EventOf<'practice_finished'>): void {
  const day = dayRecord(learner, event.date);
  if (!day.roundFinished) {
    day.roundFinished = true;
    learner.totals.practiceRounds += 1;
    awardXp(learner, 'practice', event);
  }
  recordActivity(learner, event);
}

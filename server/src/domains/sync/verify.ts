import { addressOf } from '@career/rules/content/ids';
import type { Attempt, PhoneEvent } from '@career/rules/learner/events';
import { laterDate, type LocalDate } from '@career/rules/time/date';
import type { Db } from '../../core/database/database';
import { findModelGrade } from '../coach/repository';
import { type Catalog, findItem } from '../content/catalog';
import { findPublishedBooster } from '../content/boosters';
import type { LearnerView } from '../learner/log';
import { findPlan } from '../plan/repository';
import { Rejection } from './rejection';
import { scoreAnswer } from './score';

export interface Verifier {
  tx: Db;
  userId: string;
  view: LearnerView;
  catalog: Catalog;
}

function checkBooster({ catalog, view }: Verifier, boosterId: string, date: LocalDate): void {
  if (!findPublishedBooster(catalog, boosterId, laterDate(date, view.today))) {
    throw new Rejection('unknown_booster');
  }
}

/** The attempt with the server's own skill and score, which no later content edit changes. */
function freeze(
  catalog: Catalog,
  { itemId, answer }: Attempt,
  expected: 'question' | 'core',
  modelScore?: number,
): Attempt {
  const found = findItem(catalog, itemId);
  if (!found) throw new Rejection('unknown_item');
  if ((found.item.type === 'question') !== (expected === 'question')) {
    throw new Rejection('wrong_item');
  }
  return { itemId, skillId: found.skillId, ...scoreAnswer(found.item, answer, modelScore) };
}

/** Checks what an event refers to, and gives it as it will be stored. */
export async function verifyEvent(verifier: Verifier, event: PhoneEvent): Promise<PhoneEvent> {
  const { tx, userId, catalog } = verifier;
  if ('lessonId' in event && !catalog.lessons.has(event.lessonId)) {
    throw new Rejection('unknown_lesson');
  }
  if ('boosterId' in event) checkBooster(verifier, event.boosterId, event.date);

  switch (event.type) {
    case 'item_answered': {
      const { id: attemptId, itemId, answer } = event;
      const address = addressOf(itemId);
      if (address?.source === 'booster') checkBooster(verifier, address.parentId, event.date);
      const grade =
        answer.kind === 'choice'
          ? undefined
          : await findModelGrade(tx, userId, { attemptId, itemId, answer });
      return { ...event, ...freeze(catalog, event, 'core', grade?.feedback.score) };
    }
    case 'practice_answered':
      return { ...event, ...freeze(catalog, event, 'question') };
    case 'boss_finished': {
      const asked = new Set(event.attempts.map((attempt) => attempt.itemId));
      if (asked.size < event.attempts.length) throw new Rejection('repeated_question');
      const plan = await findPlan(tx, userId, event.planId);
      if (!plan) throw new Rejection('unknown_plan');
      const attempts = event.attempts.map((attempt) => freeze(catalog, attempt, 'question'));
      return { ...event, planId: plan.id, attempts };
    }
    default:
      return event;
  }
}

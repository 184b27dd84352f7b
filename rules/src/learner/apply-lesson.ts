import { access } from '../access/access';
import { tierAt } from '../access/tier';
import { formFor } from '../content/form';
import { addressOf } from '../content/ids';
import { weekOfLesson } from '../plan/calendar';
import { newCard } from '../review/card';
import { unlockAchievements } from '../rewards/achievements';
import { awardXp } from '../rewards/xp';
import type { EventOf } from './events';
import { countAttempt, dayRecord, recordActivity, tallyOn } from './record';
import type { BoosterRecord, Learner, LessonRecord } from './state';

function lessonRecord(learner: Learner, lessonId: string): LessonRecord {
  learner.lessons[lessonId] ??= {
    form: formFor(learner.dailyMinutes),
    scores: {},
    finishedOn: null,
    owned: false,
    actionDone: false,
    actionRewarded: false,
  };
  return learner.lessons[lessonId];
}

function boosterRecord(learner: Learner, boosterId: string): BoosterRecord {
  learner.boosters[boosterId] ??= { scores: {}, finishedOn: null };
  return learner.boosters[boosterId];
}

export function openLesson(learner: Learner, event: EventOf<'lesson_opened'>): void {
  const { lessonId } = event;
  const { plan, lastOpened } = learner;
  const record = lessonRecord(learner, lessonId);
  const isResumed = lastOpened?.lessonId === lessonId && lastOpened.paid;
  learner.lastOpened = { lessonId, paid: isResumed || tierAt(learner, event.at) !== 'free' };

  const week = plan && weekOfLesson(plan, lessonId);
  if (!plan || !week) return;
  if (!plan.opened.includes(lessonId)) plan.opened.push(lessonId);
  if (!record.owned) plan.claims[week.week] ??= lessonId;
}

export function finishLesson(learner: Learner, event: EventOf<'lesson_finished'>): void {
  const { lessonId, date } = event;
  const record = lessonRecord(learner, lessonId);
  // A result beyond the allowance stays, but opens neither the lesson nor its questions.
  if (access(learner, { kind: 'lesson', lessonId, continuing: true }, event).allowed) {
    record.owned = true;
    learner.cards[lessonId] ??= newCard(event);
  }
  if (record.finishedOn === null) {
    record.finishedOn = date;
    learner.lastFinished = { lessonId, date };
    awardXp(learner, 'lesson', event);
    const tally = tallyOn(learner, date);
    if (tally) tally.lessons += 1;
  }
  recordActivity(learner, event);
}

export function openBooster(learner: Learner, event: EventOf<'booster_opened'>): void {
  const { boosterId } = event;
  if (!access(learner, { kind: 'booster', boosterId }, event).allowed) return;
  const { boosters } = dayRecord(learner, event.date);
  if (!boosters.includes(boosterId)) boosters.push(boosterId);
}

export function finishBooster(learner: Learner, event: EventOf<'booster_finished'>): void {
  const record = boosterRecord(learner, event.boosterId);
  if (record.finishedOn === null) {
    record.finishedOn = event.date;
    awardXp(learner, 'booster', event);
  }
  recordActivity(learner, event);
}

/** A lesson's or booster's item counts the first time that it is ever answered. */
export function answerItem(learner: Learner, event: EventOf<'item_answered'>): void {
  const address = addressOf(event.itemId);
  if (address?.source !== 'lesson' && address?.source !== 'booster') return;
  const { scores } = (address.source === 'lesson' ? lessonRecord : boosterRecord)(
    learner,
    address.parentId,
  );
  if (scores[address.index] !== undefined) return;
  scores[address.index] = event.score;
  countAttempt(learner, event.skillId, [event], event);
}

export function tickAction(learner: Learner, event: EventOf<'action_ticked'>): void {
  const { lessonId, done } = event;
  const record = learner.lessons[lessonId];
  if (!record || record.actionDone === done) return;
  record.actionDone = done;
  if (!done) {
    for (const tally of Object.values(learner.plan?.tallies ?? {})) {
      tally.actions = tally.actions.filter((id) => id !== lessonId);
    }
    return;
  }
  tallyOn(learner, event.date)?.actions.push(lessonId);
  if (!record.actionRewarded) awardXp(learner, 'action', event);
  record.actionRewarded = true;
  unlockAchievements(learner, event);
}

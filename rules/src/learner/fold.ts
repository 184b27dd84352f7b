import { markDate, settleStreak } from '../streak/streak';
import { addDays } from '../time/date';
import { finishBoss } from './apply-boss';
import {
  answerItem,
  finishBooster,
  finishLesson,
  openBooster,
  openLesson,
  tickAction,
} from './apply-lesson';
import { chooseRestDay, createPlan, revisePlan } from './apply-plan';
import { answerPractice, finishPractice } from './apply-practice';
import { compareEvents, type LearnerEvent, SERVER_DEVICE } from './events';
import { type Learner, newLearner, pushBounded } from './state';

/** A move this far forward is a flight over the date line, which loses a date. */
const DATE_LINE_JUMP_MINUTES = 12 * 60;
/** Travel moves the date back by two at most, so older allowances can never matter again. */
const DAYS_KEPT = 3;
const NOTICES_KEPT = 40;

function advanceClock(learner: Learner, { date, offset, device }: LearnerEvent): void {
  if (device !== SERVER_DEVICE) {
    if (learner.offset !== null && offset - learner.offset >= DATE_LINE_JUMP_MINUTES) {
      markDate(learner, addDays(date, -1)).excused = true;
    }
    learner.offset = offset;
  }
  if (learner.latestDate !== null && date <= learner.latestDate) return;
  learner.latestDate = date;
  settleStreak(learner, date);
  const oldest = addDays(date, -DAYS_KEPT);
  for (const kept of Object.keys(learner.days)) if (kept < oldest) delete learner.days[kept];
}

/** One step of the fold. It changes `learner` in place, so callers pass a copy or a draft. */
export function applyEvent(learner: Learner, event: LearnerEvent): void {
  advanceClock(learner, event);
  switch (event.type) {
    case 'app_opened':
      return;
    case 'lesson_opened':
      return openLesson(learner, event);
    case 'lesson_finished':
      return finishLesson(learner, event);
    case 'booster_opened':
      return openBooster(learner, event);
    case 'booster_finished':
      return finishBooster(learner, event);
    case 'item_answered':
      return answerItem(learner, event);
    case 'practice_answered':
      return answerPractice(learner, event);
    case 'practice_finished':
      return finishPractice(learner, event);
    case 'boss_finished':
      return finishBoss(learner, event);
    case 'action_ticked':
      return tickAction(learner, event);
    case 'rest_day_chosen':
      return chooseRestDay(learner, event);
    case 'minutes_chosen':
      learner.dailyMinutes = event.dailyMinutes;
      return;
    case 'notice_seen':
      if (learner.seenNotices.includes(event.notice)) return;
      return pushBounded(learner.seenNotices, event.notice, NOTICES_KEPT);
    case 'report_created':
      learner.draftReport = event.report;
      return;
    case 'plan_created':
      return createPlan(learner, event);
    case 'plan_revised':
      return revisePlan(learner, event);
    case 'trial_started':
      learner.entitlement.trialEndsAt ??= event.endsAt;
      return;
    case 'subscription_changed':
      learner.entitlement.subscription = event.subscription;
      return;
  }
}

/** The learner that a log describes, whatever order its events come in and however often. */
export function foldEvents(events: readonly LearnerEvent[]): Learner {
  const learner = newLearner();
  const unique = new Map(events.map((event) => [event.id, event]));
  for (const event of [...unique.values()].sort(compareEvents)) applyEvent(learner, event);
  return learner;
}

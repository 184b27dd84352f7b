import type { SkillId } from '../content/skill';
import { lastDateOf, weekOn } from '../plan/calendar';
import { PLAN_DAYS, PLAN_WEEKS, type WeekTally } from '../plan/model';
import { roundTo } from '../report/report';
import { unlockAchievements } from '../rewards/achievements';
import { nextRecall, overallScore, recallOf } from '../score/recall';
import { markDate } from '../streak/streak';
import { type LocalDate, localHour, type Moment } from '../time/date';
import type { Attempt } from './events';
import { type DayRecord, hasPlan, type Learner, planToday, pushBounded } from './state';

// The bookkeeping that lessons, boosters, practice and the Boss share.

const RECALL_POINTS_KEPT = 24;
const ANSWERS_KEPT = 6;

export function dayRecord(learner: Learner, date: LocalDate): DayRecord {
  learner.days[date] ??= { boosters: [], firstRoundId: null, practised: [], roundFinished: false };
  return learner.days[date];
}

/** The tally of the plan week that `date` falls in; none after week 12. */
export function tallyOn(learner: Learner, date: LocalDate): WeekTally | null {
  const { plan } = learner;
  const week = plan ? weekOn(plan, planToday(learner, date)) : Infinity;
  if (!plan || week > PLAN_WEEKS) return null;
  plan.tallies[week] ??= { lessons: 0, answers: 0, answerScore: 0, actions: [], recall: {} };
  return plan.tallies[week];
}

export function recordScore(learner: Learner, moment: Moment): void {
  if (!hasPlan(learner)) return;
  const { plan } = learner;
  const date = planToday(learner, moment.date);
  if (plan.scores.at(-1)?.date === date) plan.scores.pop();
  plan.scores.push({ date, score: overallScore(learner) });
  // The plan's own dates feed its recaps; after them only a chart's width is needed.
  if (plan.scores.length > 2 * PLAN_DAYS + 1) {
    const lastDate = lastDateOf(plan);
    plan.scores.splice(
      plan.scores.findIndex((point) => point.date > lastDate),
      1,
    );
  }
}

/** One counted attempt whose score is the mean of `attempts`, which share a skill. */
export function countAttempt(
  learner: Learner,
  skillId: SkillId,
  attempts: readonly Attempt[],
  moment: Moment,
): void {
  const total = attempts.reduce((sum, attempt) => sum + attempt.score, 0);
  const from = recallOf(learner, skillId);
  const to = nextRecall(from, total / attempts.length);
  const date = planToday(learner, moment.date);

  learner.skills[skillId] ??= {
    recall: from,
    attempts: 0,
    recallBefore: from,
    history: [],
    answers: [],
  };
  const record = learner.skills[skillId];
  record.recall = to;
  record.attempts += 1;
  if (record.history.at(-1)?.date === date) record.history.pop();
  record.history.push({ date, recall: roundTo(to, 3) });
  if (record.history.length > RECALL_POINTS_KEPT) {
    record.recallBefore = record.history.shift()?.recall ?? from;
  }
  for (const { itemId, score, answer } of attempts) {
    const choice = answer.kind === 'choice' ? answer.index : null;
    pushBounded(record.answers, { itemId, date: moment.date, score, choice }, ANSWERS_KEPT);
  }

  const tally = tallyOn(learner, moment.date);
  if (tally) {
    tally.answers += attempts.length;
    tally.answerScore += total;
    tally.recall[skillId] = {
      from: tally.recall[skillId]?.from ?? roundTo(from, 3),
      to: roundTo(to, 3),
    };
  }
  recordScore(learner, moment);
}

/** Something was finished: the date is active. Call it last, as achievements read the rest. */
export function recordActivity(learner: Learner, moment: Moment): void {
  markDate(learner, moment.date).active = true;
  const hour = localHour(moment);
  learner.activityHours[hour] = (learner.activityHours[hour] ?? 0) + 1;
  unlockAchievements(learner, moment);
}

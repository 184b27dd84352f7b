import { access } from '../access/access';
import { BOSS_PASS_MARK, BOSS_QUESTIONS } from '../plan/boss';
import { awardXp } from '../rewards/xp';
import { markDate } from '../streak/streak';
import type { EventOf } from './events';
import { countAttempt, recordActivity } from './record';
import { type Learner, pushBounded } from './state';

/** Enough to recognise a date that travel brings back. */
const COUNTED_DATES_KEPT = 3;

type BossEvent = EventOf<'boss_finished'>;

function countRound(learner: Learner, event: BossEvent): void {
  for (const skillId of new Set(event.attempts.map((attempt) => attempt.skillId))) {
    const attempts = event.attempts.filter((attempt) => attempt.skillId === skillId);
    countAttempt(learner, skillId, attempts, event);
  }
}

export function finishBoss(learner: Learner, event: BossEvent): void {
  const { plan } = learner;
  const { week, date } = event;
  if (plan?.id !== event.planId) {
    // Played offline while another phone started a new plan: the answers still count.
    countRound(learner, event);
  } else if (access(learner, { kind: 'boss', week }, event).allowed) {
    plan.bosses[week] ??= { rounds: 0, bestCorrect: 0, passedOn: null, countedOn: [] };
    const boss = plan.bosses[week];
    const correct = event.attempts.filter((attempt) => attempt.score === 1).length;
    boss.rounds += 1;
    boss.bestCorrect = Math.max(boss.bestCorrect, correct);
    if (!boss.countedOn.includes(date)) {
      pushBounded(boss.countedOn, date, COUNTED_DATES_KEPT);
      countRound(learner, event);
      if (correct === BOSS_QUESTIONS) learner.totals.perfectBosses += 1;
    }
    if (correct >= BOSS_PASS_MARK && boss.passedOn === null) {
      boss.passedOn = date;
      learner.totals.bossesPassed += 1;
      const mark = markDate(learner, date);
      mark.bossPasses = (mark.bossPasses ?? 0) + 1;
      awardXp(learner, 'boss', event);
    }
  }
  recordActivity(learner, event);
}

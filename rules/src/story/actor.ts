import { access, isPaywalled, type Target } from '../access/access';
import { mayStartTrial, TRIAL_MS } from '../access/tier';
import { DAILY_MINUTES } from '../content/form';
import { lessonItemIds, skillOfLesson } from '../content/ids';
import type { SkillId } from '../content/skill';
import {
  type Attempt,
  EVENT_VERSION,
  type LearnerEvent,
  type PhoneAction,
  SERVER_DEVICE,
  type ServerAction,
} from '../learner/events';
import { applyEvent } from '../learner/fold';
import { newLearner, type PlannedLearner } from '../learner/state';
import { bossQuestionIds } from '../plan/boss';
import { outlineNewPlan, outlineRestOfPlan } from '../plan/generate';
import type { Assessment } from '../report/assess';
import type { Report } from '../report/report';
import { practiceRound, skillOfQuestion } from '../review/round';
import type { Moment } from '../time/date';

export type Outcome = 'ok' | 'paywall' | 'not_yet' | 'rest' | 'refused';

function attempt(itemId: string, skillId: SkillId, score: number): Attempt {
  return { itemId, skillId, score, answer: { kind: 'choice', index: 0, text: '' } };
}

/** Plays a learner with no screen and no server: it asks the rules, and folds the app's events. */
export class Actor {
  /** It has a plan from the constructor on. */
  readonly learner = newLearner() as PlannedLearner;
  readonly events: LearnerEvent[] = [];
  private readonly device = '00000000-0000-4000-8000-000000000001';
  private idCount = 0;

  constructor(
    assessment: Assessment,
    public now: Moment,
  ) {
    this.startPlan(assessment);
  }

  private newId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  private emit(action: PhoneAction | ServerAction, device: string): void {
    const stamp = {
      ...this.now,
      v: EVENT_VERSION,
      id: this.newId(),
      device,
      seq: this.events.length,
    } as const;
    const event: LearnerEvent = { ...action, ...stamp };
    this.events.push(event);
    applyEvent(this.learner, event);
  }

  record(action: PhoneAction): void {
    this.emit(action, this.device);
  }

  private reportOf(assessment: Assessment): Report {
    return {
      ...assessment,
      id: this.newId(),
      version: (this.learner.report?.version ?? 0) + 1,
      date: this.now.date,
      resumeId: '',
      role: { title: '', seniority: 'mid', catalogRoleId: null, profileTitle: '' },
      coach: 'built-in',
      modelFailed: false,
    };
  }

  private refusal(target: Target): Outcome | null {
    const verdict = access(this.learner, target, this.now);
    if (verdict.allowed) return null;
    return isPaywalled(verdict) ? 'paywall' : 'not_yet';
  }

  startPlan(assessment: Assessment): void {
    const weeks = outlineNewPlan(this.learner, assessment);
    const plan = { planId: this.newId(), report: this.reportOf(assessment), weeks };
    this.emit(
      { type: 'plan_created', ...plan, dailyMinutes: DAILY_MINUTES.default },
      SERVER_DEVICE,
    );
  }

  reassess(assessment: Assessment): void {
    const { plan } = this.learner;
    const weeks = outlineRestOfPlan(this.learner, plan, assessment, this.now.date);
    this.emit(
      { type: 'plan_revised', planId: plan.id, report: this.reportOf(assessment), weeks },
      SERVER_DEVICE,
    );
  }

  /** Opens the app at a later moment. */
  look(now: Moment): void {
    this.now = now;
    this.record({ type: 'app_opened' });
  }

  /** Opens it and, with `scores`, answers its items so and finishes. */
  lesson(lessonId: string, scores?: readonly number[]): Outcome {
    const refusal = this.refusal({ kind: 'lesson', lessonId });
    if (refusal) return refusal;
    this.record({ type: 'lesson_opened', lessonId });
    if (!scores) return 'ok';
    lessonItemIds(lessonId).forEach((itemId, index) => {
      this.record({
        type: 'item_answered',
        ...attempt(itemId, skillOfLesson(lessonId), scores[index] ?? 0),
      });
    });
    this.record({ type: 'lesson_finished', lessonId });
    return 'ok';
  }

  /** Returns the questions that were asked. */
  practise(scores: readonly number[]): string[] {
    const roundId = this.newId();
    const asked = practiceRound(this.learner, this.now.date);
    asked.forEach((itemId, index) => {
      this.record({
        type: 'practice_answered',
        roundId,
        ...attempt(itemId, skillOfQuestion(itemId), scores[index] ?? 0),
      });
    });
    this.record({ type: 'practice_finished', roundId });
    return asked;
  }

  boss(week: number, correct: number): Outcome {
    const { plan } = this.learner;
    const planned = plan.weeks[week - 1];
    const refusal = this.refusal({ kind: 'boss', week });
    if (refusal || !planned) return refusal ?? 'not_yet';
    const attempts = bossQuestionIds(this.learner, planned, this.now.at).map((itemId, index) =>
      attempt(itemId, skillOfQuestion(itemId), Number(index < correct)),
    );
    this.record({ type: 'boss_finished', planId: plan.id, week, attempts });
    return 'ok';
  }

  booster(boosterId: string): Outcome {
    const refusal = this.refusal({ kind: 'booster', boosterId });
    if (refusal) return refusal;
    this.record({ type: 'booster_opened', boosterId });
    this.record({ type: 'booster_finished', boosterId });
    return 'ok';
  }

  trial(): Outcome {
    if (!mayStartTrial(this.learner)) return 'refused';
    this.emit({ type: 'trial_started', endsAt: this.now.at + TRIAL_MS }, SERVER_DEVICE);
    return 'ok';
  }

  subscribe(until: number): void {
    this.emit(
      {
        type: 'subscription_changed',
        subscription: { purchaseId: this.newId(), offerId: 'monthly', until },
      },
      SERVER_DEVICE,
    );
  }
}

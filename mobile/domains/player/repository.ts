import { formFor } from '@career/rules/content/form';
import { addressOf, skillOfLesson } from '@career/rules/content/ids';
import type { SkillId } from '@career/rules/content/skill';
import type { Attempt, PhoneAction } from '@career/rules/learner/events';
import type { BoosterRecord, Learner } from '@career/rules/learner/state';
import { skillOfQuestion } from '@career/rules/review/round';
import { ACHIEVEMENT_CODES, type AchievementCode } from '@career/rules/rewards/achievements';
import { explainChange, type RecallMoves, type ScoreChange } from '@career/rules/score/explain';
import { recallOf } from '@career/rules/score/recall';
import type { Playable } from '@/core/navigation';
import { newId } from '@/core/new-id';
import { readClock, record } from '../learner/repository';
import { selectLearner, selectPlannedLearner } from '../learner/selectors';
import type { AppState, AppThunk } from '../store/store';
import { playerSlice, type Result, type Session, type Step } from './model';
import {
  selectBooster,
  selectItemIds,
  selectResumable,
  selectSessionKey,
  selectVerdict,
} from './selectors';

const { entered, stepChanged, ended } = playerSlice.actions;

function recordOf(learner: Learner, target: Playable): BoosterRecord | undefined {
  if (target.kind === 'lesson') return learner.lessons[target.lessonId];
  return target.kind === 'booster' ? learner.boosters[target.boosterId] : undefined;
}

function skillOf(state: AppState, target: Playable, itemId: string): SkillId {
  if (target.kind === 'lesson') return skillOfLesson(target.lessonId);
  const booster = target.kind === 'booster' ? selectBooster(state, target.boosterId) : undefined;
  return booster?.skillId ?? skillOfQuestion(itemId);
}

function newSession(state: AppState, target: Playable, startedOn: string): Session {
  const learner = selectLearner(state);
  const openedAs = target.kind === 'lesson' ? learner.lessons[target.lessonId]?.form : undefined;
  const isReplay = Boolean(recordOf(learner, target)?.finishedOn);
  return {
    key: selectSessionKey(state, target),
    target,
    roundId: newId(),
    startedOn,
    form: (!isReplay && openedAs) || formFor(learner.dailyMinutes),
    isReplay,
    steps: selectItemIds(state, target).map((itemId) => ({
      itemId,
      skillId: skillOf(state, target, itemId),
      attemptId: newId(),
      draft: '',
      turns: [],
      replies: [],
      result: null,
    })),
    position: 0,
    moves: {},
  };
}

/** An item that the log already has an answer to gets no second try, whichever phone gave it. */
function withEarlierAnswers(session: Session, learner: Learner): Session {
  const scores = session.isReplay ? {} : (recordOf(learner, session.target)?.scores ?? {});
  const steps = session.steps.map((step) => {
    const score = scores[addressOf(step.itemId)?.index ?? -1];
    return step.result || score === undefined ? step : { ...step, result: { score, answer: null } };
  });
  return { ...session, steps };
}

/** Opens it if the access function allows, which is when a free allowance is spent. */
export const enter =
  (target: Playable): AppThunk<string | null> =>
  (dispatch, getState) => {
    const { date } = dispatch(readClock());
    if (!selectVerdict(getState(), target).allowed) return null;
    const session = selectResumable(getState(), target) ?? newSession(getState(), target, date);
    if (target.kind === 'lesson')
      dispatch(record({ type: 'lesson_opened', lessonId: target.lessonId }));
    if (target.kind === 'booster')
      dispatch(record({ type: 'booster_opened', boosterId: target.boosterId }));
    dispatch(entered(withEarlierAnswers(session, selectLearner(getState()))));
    return session.key;
  };

function attemptOf({ itemId, skillId, result }: Step): Attempt | null {
  return result?.answer ? { itemId, skillId, score: result.score, answer: result.answer } : null;
}

/** Records an action, and returns how far it moved the recall of these skills. */
const recordWithMoves =
  (action: PhoneAction, steps: Step[], id?: string): AppThunk<RecallMoves> =>
  (dispatch, getState) => {
    const before = selectLearner(getState());
    dispatch(record(action, id));
    const after = selectLearner(getState());
    return Object.fromEntries(
      steps.map(({ skillId }) => [skillId, recallOf(after, skillId) - recallOf(before, skillId)]),
    );
  };

export const answer =
  (key: string, attemptId: string, result: Result): AppThunk =>
  (dispatch, getState) => {
    const session = getState().player.sessions[key];
    const step = session?.steps.find((one) => one.attemptId === attemptId);
    const attempt = step && attemptOf({ ...step, result });
    if (!session || !step || !attempt || step.result) return;
    const { target, roundId } = session;
    const action: PhoneAction =
      target.kind === 'practice'
        ? { type: 'practice_answered', roundId, ...attempt }
        : { type: 'item_answered', ...attempt };
    // A Boss is one attempt, recorded when it ends.
    const moves =
      target.kind === 'boss' ? {} : dispatch(recordWithMoves(action, [step], attemptId));
    dispatch(
      stepChanged({ key, attemptId, change: { result, draft: '' }, move: moves[step.skillId] }),
    );
  };

function finishingAction({ target, roundId, steps }: Session, planId: string): PhoneAction {
  switch (target.kind) {
    case 'lesson':
      return { type: 'lesson_finished', lessonId: target.lessonId };
    case 'booster':
      return { type: 'booster_finished', boosterId: target.boosterId };
    case 'practice':
      return { type: 'practice_finished', roundId };
    case 'boss':
      return {
        type: 'boss_finished',
        planId,
        week: target.week,
        attempts: steps.flatMap((step) => attemptOf(step) ?? []),
      };
  }
}

export interface Outcome {
  session: Session;
  change: ScoreChange;
  /** Whether any answer moved recall, also of a skill outside the role. */
  counted: boolean;
  xp: number;
  achievements: AchievementCode[];
}

export const finish =
  (key: string): AppThunk<Outcome | null> =>
  (dispatch, getState) => {
    const session = getState().player.sessions[key];
    if (!session) return null;
    const before = selectPlannedLearner(getState());
    const lastMoves = dispatch(
      recordWithMoves(finishingAction(session, before.plan.id), session.steps, session.roundId),
    );
    const moves = session.target.kind === 'boss' ? lastMoves : session.moves;
    const after = selectPlannedLearner(getState());
    dispatch(ended(key));
    return {
      session,
      change: explainChange(after, moves),
      counted: Object.values(moves).some(Boolean),
      xp: after.xp.total - before.xp.total,
      achievements: ACHIEVEMENT_CODES.filter(
        (code) => after.achievements[code] !== before.achievements[code],
      ),
    };
  };

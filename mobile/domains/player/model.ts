import type { Feedback } from '@career/rules/coach/feedback';
import type { Form } from '@career/rules/content/form';
import type { SkillId } from '@career/rules/content/skill';
import type { Answer } from '@career/rules/learner/events';
import type { CoachKind } from '@career/rules/report/report';
import type { RecallMoves } from '@career/rules/score/explain';
import type { LocalDate } from '@career/rules/time/date';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Playable } from '@/core/navigation';
import { resetOnWipe } from '../store/wipe';

export interface Result {
  score: number;
  /** Null where the item was answered on another phone. */
  answer: Answer | null;
  grading?: { feedback: Feedback; by: CoachKind | 'rubricOnly' };
}

export interface Step {
  itemId: string;
  skillId: SkillId;
  /** The id of the event that will carry the answer. It also seeds the order of the options. */
  attemptId: string;
  draft: string;
  turns: string[];
  replies: string[];
  result: Result | null;
}

/** A lesson, booster, round or Boss under way. It is stored, so that leaving resumes it. */
export interface Session {
  key: string;
  target: Playable;
  roundId: string;
  startedOn: LocalDate;
  form: Form;
  isReplay: boolean;
  steps: Step[];
  /** One past the last step is the closing page. */
  position: number;
  moves: RecallMoves;
}

interface Player {
  sessions: Record<string, Session>;
  /** Still set after a crash or a reload, which is how a lesson outlasts the end of a trial. */
  onScreen: string | null;
}

const IDLE: Player = { sessions: {}, onScreen: null };

export const playerSlice = createSlice({
  name: 'player',
  initialState: IDLE,
  reducers: {
    entered(player, { payload: session }: PayloadAction<Session>) {
      player.sessions[session.key] = session;
      player.onScreen = session.key;
    },
    left(player, { payload: key }: PayloadAction<string>) {
      if (player.onScreen === key) player.onScreen = null;
    },
    stepChanged(
      player,
      {
        payload,
      }: PayloadAction<{ key: string; attemptId: string; change: Partial<Step>; move?: number }>,
    ) {
      const session = player.sessions[payload.key];
      const step = session?.steps.find(({ attemptId }) => attemptId === payload.attemptId);
      if (!session || !step) return;
      Object.assign(step, payload.change);
      if (payload.move)
        session.moves[step.skillId] = (session.moves[step.skillId] ?? 0) + payload.move;
    },
    advanced(player, { payload: key }: PayloadAction<string>) {
      const session = player.sessions[key];
      if (session?.steps[session.position]?.result) session.position += 1;
    },
    ended(player, { payload: key }: PayloadAction<string>) {
      delete player.sessions[key];
      player.onScreen = null;
    },
  },
  extraReducers: resetOnWipe(IDLE),
});

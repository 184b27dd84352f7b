import type { RewriteReply, RoleplayReply } from '@career/rules/api/replies';
import type { RewriteRequest, RoleplayRequest } from '@career/rules/api/requests';
import { gradeRewrite } from '@career/rules/coach/rewrite';
import type { PlayableRewrite } from '@career/rules/content/playable';
import { api } from '@/core/api';
import { ApiError } from '@/core/api-error';
import { sendOutbox } from '../learner/repository';
import type { AppThunk } from '../store/store';
import { playerSlice, type Result, type Session, type Step } from './model';
import { answer } from './repository';

const COACH_SILENT = ['timeout', 'coach_timeout', 'coach_unavailable'];

interface Submission {
  session: Session;
  step: Step;
  text: string;
}

export const submitRewrite =
  ({
    session: { key, form },
    step: { attemptId, itemId },
    text,
    item,
  }: Submission & { item: PlayableRewrite }): AppThunk<Promise<void>> =>
  async (dispatch) => {
    let grading: NonNullable<Result['grading']>;
    try {
      // The server allows the call only once it has heard that the lesson was opened.
      await dispatch(sendOutbox());
      const request: RewriteRequest = { attemptId, itemId, form, text };
      const { feedback, coach } = await api.post<RewriteReply>('/ai/rewrite', request);
      grading = { feedback, by: coach };
    } catch (error) {
      if (!(error instanceof ApiError && COACH_SILENT.includes(error.code))) throw error;
      grading = { feedback: gradeRewrite(item, form, text), by: 'rubricOnly' };
    }
    dispatch(
      answer(key, attemptId, {
        score: grading.feedback.score,
        answer: { kind: 'rewrite', form, text },
        grading,
      }),
    );
  };

export const sendTurn =
  ({ session: { key, form }, step, text }: Submission): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { attemptId, itemId } = step;
    const turns = [...step.turns, text];
    await dispatch(sendOutbox());
    const request: RoleplayRequest = { attemptId, itemId, form, turns, replies: step.replies };
    const { reply, feedback, coach } = await api.post<RoleplayReply>('/ai/roleplay', request);
    dispatch(
      playerSlice.actions.stepChanged({
        key,
        attemptId,
        change: { turns, replies: [...step.replies, reply], draft: '' },
      }),
    );
    if (!feedback) return;
    dispatch(
      answer(key, attemptId, {
        score: feedback.score,
        answer: { kind: 'roleplay', form, turns },
        grading: { feedback, by: coach },
      }),
    );
  };

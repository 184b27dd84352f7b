import { gradeRewrite } from '@career/rules/coach/rewrite';
import { gradeRoleplay } from '@career/rules/coach/roleplay';
import { rubricFor } from '@career/rules/content/form';
import { ApiError } from '../../../core/api-error';
import type { ModelSettings } from '../../../core/settings';
import { builtInCoach } from '../built-in';
import type { Coach } from '../coach';
import { connectModel, type FailureReason, ModelFailure } from './client';
import { nextLineByModel } from './counterpart';
import { gradeByModel } from './grade';
import { findByModel } from './read-resume';

const coach = 'model';

/** Each is a 5xx, which the phone retries before it falls back on the rubric. */
function toApiError(reason: FailureReason): ApiError {
  if (reason === 'timeout') {
    return new ApiError(504, 'coach_timeout', 'The coach took too long. Try again.');
  }
  if (reason === 'unreachable' || reason.startsWith('http_')) {
    return new ApiError(503, 'coach_unavailable', 'The coach is not available. Try again.');
  }
  return new ApiError(502, 'coach_discarded', "The coach's reply could not be used. Try again.");
}

/** A self-hosted model. Gibberish, abuse and copying are caught by the rubric before it grades. */
export function createModelCoach(
  settings: ModelSettings,
  onFailure: (reason: FailureReason) => void,
): Coach {
  const startAsking = connectModel(settings);

  function noteFailure(error: unknown): FailureReason {
    if (!(error instanceof ModelFailure)) throw error;
    onFailure(error.reason);
    return error.reason;
  }

  function refuse(error: unknown): never {
    throw toApiError(noteFailure(error));
  }

  return {
    kind: coach,

    async readResume(text, today, catalog) {
      try {
        return {
          levels: await findByModel(startAsking(), text, today, catalog),
          coach,
          modelFailed: false,
        };
      } catch (error) {
        noteFailure(error);
        return { ...(await builtInCoach.readResume(text, today, catalog)), modelFailed: true };
      }
    },

    async gradeRewrite(item, form, text) {
      const byRubric = gradeRewrite(item, form, text);
      if (byRubric.problem) return { feedback: byRubric, coach: 'built-in' };
      const complication = form === 'harder' ? item.harder.complication : '';
      const exercise = {
        situation: `${item.prompt} ${complication}\nThe line to rewrite: ${item.weakLine}`,
        rubric: rubricFor(item, form),
        modelAnswer: byRubric.modelAnswer,
      };
      return { feedback: await gradeByModel(startAsking(), exercise, [text]).catch(refuse), coach };
    },

    async playRoleplay(item, form, conversation) {
      const ask = startAsking();
      const { reply, done } = await nextLineByModel(ask, item, form, conversation).catch(refuse);
      if (!done) return { reply, feedback: null, coach };
      const byRubric = gradeRoleplay(item, form, conversation.turns);
      if (byRubric.problem) return { reply, feedback: byRubric, coach };
      const exercise = {
        situation: `${item.prompt}\n${item.counterpart.name} opened with: ${item.opening}`,
        rubric: rubricFor(item, form),
        modelAnswer: byRubric.modelAnswer,
      };
      const feedback = await gradeByModel(ask, exercise, conversation.turns).catch(refuse);
      return { reply, feedback, coach };
    },
  };
}

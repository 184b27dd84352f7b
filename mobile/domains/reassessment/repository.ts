import type { ReassessRequest } from '@career/rules/api/requests';
import { selfRatedSkills } from '@career/rules/report/assess';
import { newId } from '@/core/new-id';
import { changeOnServer } from '../learner/repository';
import { selectPlannedLearner } from '../learner/selectors';
import { changeDraft, draftSlice } from '../onboarding/model';
import type { AppThunk } from '../store/store';

export type Way = 'ratings' | 'resume';

export const reassess =
  (way: Way): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { newResume, selfRatings, reassessmentId } = getState().draft;
    const reportId = reassessmentId ?? newId();
    dispatch(changeDraft({ reassessmentId: reportId }));
    const rated = selfRatedSkills(selectPlannedLearner(getState()).report);
    const request: ReassessRequest =
      way === 'resume'
        ? { reportId, resume: { source: newResume.source, text: newResume.text } }
        : {
            reportId,
            ratings: Object.fromEntries(
              rated.map(({ skillId }) => [skillId, selfRatings[skillId]]),
            ),
          };
    await dispatch(changeOnServer('/ai/reassess', request));
    dispatch(draftSlice.actions.cleared());
  };

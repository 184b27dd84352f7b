import type { SkillsReply } from '@career/rules/api/replies';
import type { ResumeInput, RoleInput } from '@career/rules/api/requests';
import { DAILY_MINUTES } from '@career/rules/content/form';
import type { Ratings } from '@career/rules/report/assess';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetOnWipe } from '../store/wipe';

export interface ResumeDraft extends ResumeInput {
  fileName: string | null;
}

/** Everything typed on the way to a plan or a reassessment, so that a reload keeps it. */
interface Draft {
  resume: ResumeDraft;
  found: SkillsReply['skills'] | null;
  role: RoleInput;
  dailyMinutes: number;
  ownLevels: Ratings;
  newResume: ResumeDraft;
  selfRatings: Ratings;
  /** Kept until a reassessment succeeds, so that trying again cannot make a second one. */
  reassessmentId: string | null;
}

const NO_RESUME: ResumeDraft = { source: 'paste', text: '', fileName: null };

const EMPTY_DRAFT: Draft = {
  resume: NO_RESUME,
  found: null,
  role: { title: '', seniority: 'senior' },
  dailyMinutes: DAILY_MINUTES.default,
  ownLevels: {},
  newResume: NO_RESUME,
  selfRatings: {},
  reassessmentId: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState: EMPTY_DRAFT,
  reducers: {
    changed: (draft, { payload }: PayloadAction<Partial<Draft>>) => ({ ...draft, ...payload }),
    cleared: () => EMPTY_DRAFT,
  },
  extraReducers: resetOnWipe(EMPTY_DRAFT),
});

export const changeDraft = draftSlice.actions.changed;

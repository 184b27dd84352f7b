import type { ResumeReply, SkillsReply } from '@career/rules/api/replies';
import type { AnalyzeRequest, PlanRequest, RoleInput } from '@career/rules/api/requests';
import { extractDocxText } from '@career/rules/files/docx';
import { resumeFileKind } from '@career/rules/files/kind';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { checkResumeText } from '@career/rules/files/text';
import { api } from '@/core/api';
import type { PickedFile } from '@/core/picked-file';
import { changeOnServer } from '../learner/repository';
import { selectLearner } from '../learner/selectors';
import type { AppThunk } from '../store/store';
import { changeDraft, draftSlice, type ResumeDraft } from './model';

async function readPdf(file: PickedFile): Promise<string> {
  const form = new FormData();
  file.appendTo(form);
  return (await api.post<{ text: string }>('/resume/text', form)).text;
}

/** A DOCX is read here and a PDF by the server. Neither stores anything. */
export async function readResumeFile(file: PickedFile): Promise<ResumeDraft> {
  if (file.size > RESUME_LIMITS.maxBytes) throw new ResumeFileError('file_too_large');
  const bytes = await file.bytes();
  const source = resumeFileKind(bytes, file.name);
  const text = source === 'docx' ? await extractDocxText(bytes) : await readPdf(file);
  return { source, text: checkResumeText(text), fileName: file.name };
}

export function fetchStoredResume(): Promise<ResumeReply> {
  return api.get('/resume');
}

export const findSkills = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { source, text } = getState().draft.resume;
  const { skills } = await api.post<SkillsReply>('/ai/analyze', { resume: { source, text } });
  dispatch(changeDraft({ found: skills }));
};

export const analyseGaps =
  (role: RoleInput): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { source, text } = getState().draft.resume;
    const before = selectLearner(getState()).draftReport;
    await dispatch(
      changeOnServer('/ai/analyze', { resume: { source, text }, role } satisfies AnalyzeRequest),
    );
    // Corrections are about the person and not the role, so only another résumé drops them.
    const after = selectLearner(getState()).draftReport;
    if (before?.resumeId !== after?.resumeId) dispatch(changeDraft({ ownLevels: {} }));
  };

export const buildPlan =
  (reportId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { dailyMinutes, ownLevels } = getState().draft;
    await dispatch(
      changeOnServer('/ai/plan', { reportId, dailyMinutes, ownLevels } satisfies PlanRequest),
    );
    dispatch(draftSlice.actions.cleared());
  };

/** Starts the way to another plan from the résumé, role and minutes of the present one. */
export const draftNextPlan = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { resume } = await fetchStoredResume();
  const { report, dailyMinutes } = selectLearner(getState());
  if (!resume || !report) return;
  const { title, seniority } = report.role;
  dispatch(
    changeDraft({
      resume: { source: resume.source, text: resume.text, fileName: null },
      found: null,
      role: { title, seniority },
      dailyMinutes,
    }),
  );
};

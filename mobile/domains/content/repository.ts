import { access } from '@career/rules/access/access';
import type {
  BoostersReply,
  LessonsReply,
  RolesReply,
  SyllabusReply,
} from '@career/rules/api/replies';
import { starterIds } from '@career/rules/content/ids';
import type { PlayableLesson } from '@career/rules/content/playable';
import { lessonsOfWeek, weekOfLesson } from '@career/rules/plan/calendar';
import { questionsOfCard } from '@career/rules/review/round';
import { api } from '@/core/api';
import { sendOutbox } from '../learner/repository';
import { selectLearner, selectNow } from '../learner/selectors';
import type { AppState, AppThunk } from '../store/store';
import { catalogSlice, librarySlice } from './model';

/** A part of the content that the phone keeps a copy of. */
export interface Download {
  key: string;
  /** Null while the copy is whole and current; else it names what is wanted, to fetch that once. */
  need(state: AppState): string | null;
  fetch: AppThunk<Promise<void>>;
}

const contentVersion = (state: AppState): string => state.ledger.server?.contentVersion ?? '';

function need(
  state: AppState,
  key: string,
  missing: string[],
  version = contentVersion(state),
): string | null {
  const fetched = state.catalog.versions[key] ?? state.library.versions[key];
  const isCurrent = fetched === version && missing.length === 0;
  return isCurrent || !state.ledger.server ? null : [version, ...missing].join();
}

export const catalogDownload: Download = {
  key: 'catalog',
  need: (state) => need(state, 'catalog', []),
  async fetch(dispatch, getState) {
    const version = contentVersion(getState());
    const [roles, syllabus] = await Promise.all([
      api.get<RolesReply>('/content/roles'),
      api.get<SyllabusReply>('/content/syllabus'),
    ]);
    dispatch(
      catalogSlice.actions.catalogFetched({ ...roles, ...syllabus, key: 'catalog', version }),
    );
  },
};

// A booster's date arrives with no change to any file, so the date is part of the version.
const boosterVersion = (state: AppState): string =>
  `${contentVersion(state)}@${selectNow(state).date}`;

export const boosterDownload: Download = {
  key: 'boosters',
  need: (state) => need(state, 'boosters', [], boosterVersion(state)),
  async fetch(dispatch, getState) {
    const version = boosterVersion(getState());
    const since = getState().catalog.boosterCursor ?? undefined;
    const reply = await api.get<BoostersReply>('/content/boosters', { since });
    dispatch(catalogSlice.actions.boostersFetched({ ...reply, key: 'boosters', version }));
  },
};

function libraryDownload(
  key: string,
  missing: (state: AppState) => string[],
  load: () => Promise<LessonsReply>,
  keep: (state: AppState) => string[] | null = () => null,
): Download {
  return {
    key,
    need: (state) => need(state, key, missing(state)),
    async fetch(dispatch, getState) {
      // What the server serves depends on what it knows the learner has opened and finished.
      await dispatch(sendOutbox());
      const version = contentVersion(getState());
      const reply = await load();
      dispatch(
        librarySlice.actions.lessonsFetched({ ...reply, key, version, keep: keep(getState()) }),
      );
    },
  };
}

/** Every question that Daily Practice may ask. */
export const questionDownload: Download = libraryDownload(
  'questions',
  (state) => {
    const { cards, report } = selectLearner(state);
    return [
      ...Object.entries(cards).flatMap(([id, card]) => questionsOfCard(id, card)),
      ...(report?.skills ?? []).flatMap((skill) => starterIds(skill.skillId)),
    ].filter((id) => !state.library.questions[id]);
  },
  () => api.get('/library', { only: 'questions' }),
);

export function weekDownload(week: number): Download {
  return libraryDownload(
    `week:${week}`,
    (state) => {
      const planned = selectLearner(state).plan?.weeks[week - 1];
      if (!planned) return [];
      return [
        ...lessonsOfWeek(planned).filter((id) => !state.library.lessons[id]),
        ...starterIds(planned.skillId).filter((id) => !state.library.questions[id]),
      ];
    },
    () => api.get(`/plan/weeks/${week}`),
    (state) => {
      const { plan, lastFinished } = selectLearner(state);
      const planned = (plan?.weeks ?? []).flatMap((one) => [
        ...one.lessonIds,
        ...lessonsOfWeek(one),
      ]);
      return lastFinished ? [...planned, lastFinished.lessonId] : planned;
    },
  );
}

/** `week` is the one that serves the lesson, if any does. */
export function downloadOfLesson(lessonId: string, week: number | null): Download {
  if (week) return weekDownload(week);
  return libraryDownload(
    `lesson:${lessonId}`,
    (state) => (state.library.lessons[lessonId] ? [] : [lessonId]),
    async () => ({
      lessons: [await api.get<PlayableLesson>(`/library/lessons/${lessonId}`)],
      questions: {},
    }),
  );
}

/** The week that brings a lesson, or null for one that only the learner's own library serves. */
export function weekServing(state: AppState, lessonId: string): number | null {
  const learner = selectLearner(state);
  const week = learner.plan && weekOfLesson(learner.plan, lessonId)?.week;
  return week && access(learner, { kind: 'weekContent', week }, selectNow(state)).allowed
    ? week
    : null;
}

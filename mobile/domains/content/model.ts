import type {
  BoostersReply,
  LessonsReply,
  RolesReply,
  SyllabusReply,
} from '@career/rules/api/replies';
import type { Question } from '@career/rules/content/item';
import type {
  LessonSummary,
  PlayableBooster,
  PlayableLesson,
} from '@career/rules/content/playable';
import type { RoleSummary } from '@career/rules/content/role';
import type { SkillInfo } from '@career/rules/content/skill';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetOnWipe } from '../store/wipe';

/** By download: the content version that it was last fetched at. */
type Versions = Record<string, string>;
type Downloaded<Reply> = PayloadAction<Reply & { key: string; version: string }>;

interface Catalog {
  versions: Versions;
  roles: RoleSummary[];
  skills: SkillInfo[];
  syllabus: Record<string, LessonSummary>;
  boosters: PlayableBooster[];
  boosterCursor: string | null;
}

const EMPTY_CATALOG: Catalog = {
  versions: {},
  roles: [],
  skills: [],
  syllabus: {},
  boosters: [],
  boosterCursor: null,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: EMPTY_CATALOG,
  reducers: {
    catalogFetched(catalog, { payload }: Downloaded<RolesReply & SyllabusReply>) {
      catalog.versions[payload.key] = payload.version;
      catalog.roles = payload.roles;
      catalog.skills = payload.skills;
      catalog.syllabus = payload.lessons;
    },
    boostersFetched(catalog, { payload }: Downloaded<BoostersReply>) {
      const known = new Map([...catalog.boosters, ...payload.boosters].map((one) => [one.id, one]));
      catalog.versions[payload.key] = payload.version;
      catalog.boosters = payload.publishedIds.flatMap((id) => known.get(id) ?? []);
      catalog.boosterCursor = payload.cursor;
    },
  },
  extraReducers: resetOnWipe(EMPTY_CATALOG),
});

interface Library {
  versions: Versions;
  lessons: Record<string, PlayableLesson>;
  questions: Record<string, Question>;
}

const EMPTY_LIBRARY: Library = { versions: {}, lessons: {}, questions: {} };

export const librarySlice = createSlice({
  name: 'library',
  initialState: EMPTY_LIBRARY,
  reducers: {
    /** Lessons outside `keep` make room; they can be fetched again. */
    lessonsFetched(library, { payload }: Downloaded<LessonsReply & { keep: string[] | null }>) {
      library.versions[payload.key] = payload.version;
      for (const id of Object.keys(library.lessons)) {
        if (payload.keep && !payload.keep.includes(id)) delete library.lessons[id];
      }
      for (const lesson of payload.lessons) library.lessons[lesson.id] = lesson;
      Object.assign(library.questions, payload.questions);
    },
  },
  extraReducers: resetOnWipe(EMPTY_LIBRARY),
});

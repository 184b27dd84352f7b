import { formFor } from '@career/rules/content/form';
import type { CoreItem } from '@career/rules/content/item';
import type { PlayableBooster, PlayableLesson } from '@career/rules/content/playable';
import type { SkillId, SkillInfo } from '@career/rules/content/skill';
import { planToday } from '@career/rules/learner/state';
import { weekOn } from '@career/rules/plan/calendar';
import { useQuery } from '@tanstack/react-query';
import { useLearner, useNow } from '../learner/hooks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  boosterDownload,
  type Download,
  downloadOfLesson,
  questionDownload,
  weekDownload,
  weekServing,
} from './repository';

export interface Fetching {
  isLoading: boolean;
  error: Error | null;
  retry(): void;
}

/** Keeps a download current while the caller is on screen. The content itself is in the store. */
export function useDownload(download: Download | null): Fetching {
  const dispatch = useAppDispatch();
  const need = useAppSelector((state) => download?.need(state) ?? null);
  const query = useQuery({
    queryKey: ['download', download?.key, need],
    queryFn: async () => {
      if (download) await dispatch(download.fetch);
      return null;
    },
    enabled: need !== null,
    gcTime: 0,
  });
  return {
    isLoading: need !== null && (query.isPending || query.isFetching),
    error: query.isFetching ? null : query.error,
    retry: () => void query.refetch(),
  };
}

/** Fetches ahead what the learner will need offline: boosters, practice, this week and the next. */
export function useDownloadingAhead(): void {
  const learner = useLearner();
  const { plan } = learner;
  const { date } = useNow();
  const week = plan ? weekOn(plan, planToday(learner, date)) : 0;
  const planned = (number: number): Download | null =>
    plan?.weeks[number - 1] ? weekDownload(number) : null;
  useDownload(plan && boosterDownload);
  useDownload(plan && questionDownload);
  useDownload(planned(week));
  useDownload(planned(week + 1));
}

export function useLesson(
  lessonId: string | null,
): Fetching & { lesson: PlayableLesson | undefined } {
  const lesson = useAppSelector((state) => state.library.lessons[lessonId ?? '']);
  const week = useAppSelector((state) => weekServing(state, lessonId ?? ''));
  const fetching = useDownload(lessonId === null ? null : downloadOfLesson(lessonId, week));
  return { ...fetching, lesson };
}

export function useBoosters(): Fetching & { boosters: PlayableBooster[] } {
  return {
    ...useDownload(boosterDownload),
    boosters: useAppSelector((state) => state.catalog.boosters),
  };
}

/** Signed-in screens show only once the catalog is here, and it has every skill. */
export function useSkillInfo(): (skillId: SkillId) => SkillInfo {
  const skills = useAppSelector((state) => state.catalog.skills);
  return (skillId) => {
    const info = skills.find((skill) => skill.id === skillId);
    if (!info) throw new Error(`The catalog has no skill "${skillId}"`);
    return info;
  };
}

export interface LessonListing {
  title: string;
  itemTypes: CoreItem['type'][];
  minutes: number;
}

/** A lesson as a list shows it, timed in the form that this learner would get. */
export function useLessonListing(): (lessonId: string) => LessonListing {
  const syllabus = useAppSelector((state) => state.catalog.syllabus);
  const { lessons, dailyMinutes } = useLearner();
  return (lessonId) => {
    const summary = syllabus[lessonId];
    const form = lessons[lessonId]?.form ?? formFor(dailyMinutes);
    return {
      title: summary?.title ?? lessonId,
      itemTypes: summary?.itemTypes ?? [],
      minutes: summary?.minutes[form] ?? dailyMinutes,
    };
  };
}

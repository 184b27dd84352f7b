import { useTranslation } from 'react-i18next';
import type { Playable } from '@/core/navigation';
import { type Fetching, useDownload, useLessonListing } from '../content/hooks';
import {
  boosterDownload,
  downloadOfLesson,
  questionDownload,
  weekDownload,
  weekServing,
} from '../content/repository';
import { useAppSelector } from '../store/hooks';
import { selectBooster } from './selectors';

/** Fetches what a target needs, unless it is null. */
export function useTargetDownload(target: Playable | null): Fetching {
  const lessonId = target?.kind === 'lesson' ? target.lessonId : '';
  const week = useAppSelector((state) => weekServing(state, lessonId));
  const downloads = {
    lesson: downloadOfLesson(lessonId, week),
    booster: boosterDownload,
    boss: weekDownload(target?.kind === 'boss' ? target.week : 0),
    practice: questionDownload,
  };
  return useDownload(target && downloads[target.kind]);
}

export function useTargetTitle(target: Playable): string {
  const { t } = useTranslation();
  const listingOf = useLessonListing();
  const booster = useAppSelector((state) =>
    selectBooster(state, target.kind === 'booster' ? target.boosterId : ''),
  );
  if (target.kind === 'lesson') return listingOf(target.lessonId).title;
  if (target.kind === 'booster') return booster?.title ?? t('player.boosterTitle');
  return target.kind === 'boss'
    ? t('player.bossTitle', { week: target.week })
    : t('player.practiceTitle');
}

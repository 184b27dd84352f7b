import type { Agenda } from '@career/rules/plan/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookOpenIcon } from '@/components/icons';
import { lockReason } from '../billing/lock-reason';
import { useLessonListing } from '../content/hooks';
import { useNow, usePlannedLearner, useTier } from '../learner/hooks';
import { AgendaItem } from './AgendaItem';

interface LessonItemProps {
  lessonId: string;
  testID: string;
  isDone?: boolean;
  lock?: string;
  note?: string;
}

function LessonItem({ lessonId, ...rest }: LessonItemProps): ReactElement {
  const { t } = useTranslation();
  const { title, minutes, itemTypes } = useLessonListing()(lessonId);
  return (
    <AgendaItem
      {...rest}
      icon={BookOpenIcon}
      tone="accent"
      target={{ kind: 'lesson', lessonId }}
      title={title}
      minutes={minutes}
      subtitle={[
        t('today.lessonLabel'),
        itemTypes.map((type) => t(`common.itemTypes.${type}`)).join(' + '),
      ].join(' · ')}
    />
  );
}

/** The lesson finished today, if any, and at most one to take next. */
export function LessonItems({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { date } = useNow();
  const isFree = useTier() === 'free';
  const { lesson, locked, catchUp, ahead, isRestDay } = agenda;
  const finished = learner.lastFinished?.date === date ? learner.lastFinished.lessonId : null;
  const note = finished ? 'nextLesson' : isRestDay ? 'restLesson' : isFree ? 'freeLesson' : null;
  const other = lesson ? null : (catchUp ?? ahead);
  return (
    <>
      {finished && <LessonItem isDone testID="lesson-done" lessonId={finished} />}
      {lesson && (
        <LessonItem
          testID="lesson"
          lessonId={lesson.lessonId}
          note={note ? t(`today.${note}`) : undefined}
        />
      )}
      {other && (
        <LessonItem
          testID="lesson"
          lessonId={other.lessonId}
          note={t(catchUp ? 'today.catchUp' : 'today.ahead', { week: other.week })}
        />
      )}
      {locked && !other && (
        <LessonItem
          testID="lesson-locked"
          lessonId={locked.lessonId}
          lock={lockReason(
            learner,
            { kind: 'lesson', lessonId: locked.lessonId },
            locked.refusal,
            date,
          )}
        />
      )}
    </>
  );
}

import { agendaFor } from '@career/rules/plan/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { PlayIcon } from '@/components/icons';
import { play } from '@/core/navigation';
import { LessonLockLine } from '../billing/LessonLockLine';
import { useLessonListing } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';

/** One step, however long the learner was away. */
export function NextStepButton(): ReactElement | null {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const now = useNow();
  const listingOf = useLessonListing();
  const { lesson, catchUp, ahead, bossWeek, locked } = agendaFor(learner, now);
  const offer = lesson ?? (bossWeek ? null : (catchUp ?? ahead));
  if (offer) {
    const label = t('plan.nextStep', { title: listingOf(offer.lessonId).title });
    return (
      <Button
        icon={PlayIcon}
        label={label}
        onPress={() => play({ kind: 'lesson', lessonId: offer.lessonId })}
      />
    );
  }
  if (bossWeek) {
    const label = t('plan.nextStep', { title: t('player.bossTitle', { week: bossWeek }) });
    return (
      <Button
        icon={PlayIcon}
        label={label}
        onPress={() => play({ kind: 'boss', week: bossWeek })}
      />
    );
  }
  return locked && <LessonLockLine {...locked} />;
}

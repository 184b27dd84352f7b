import { PRACTICE_MINUTES } from '@career/rules/content/minutes';
import { agendaFor } from '@career/rules/plan/agenda';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookOpenIcon, RepeatIcon, TrophyIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { type Playable, playerHref } from '@/core/navigation';
import { LessonLockLine } from '../billing/LessonLockLine';
import { useLessonListing } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { lessonDetails } from '../plan/lesson-details';

const open = (target: Playable) => (): void => router.replace(playerHref(target));

export function WhatIsNext({ after }: { after: Playable }): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const now = useNow();
  const listingOf = useLessonListing();
  const { lesson, locked, bossWeek } = agendaFor(learner, now);
  const needsPractice = !learner.days[now.date]?.roundFinished;
  const boss = after.kind === 'boss' ? null : bossWeek;
  return (
    <Section title={t('player.done.next')}>
      {(needsPractice || lesson || boss) && (
        <RowGroup>
          {needsPractice && (
            <ListRow
              icon={RepeatIcon}
              tone="violet"
              title={t('player.practiceTitle')}
              subtitle={t('today.practiceText', { minutes: PRACTICE_MINUTES })}
              onPress={open({ kind: 'practice' })}
            />
          )}
          {lesson && (
            <ListRow
              icon={BookOpenIcon}
              title={listingOf(lesson.lessonId).title}
              subtitle={lessonDetails(listingOf(lesson.lessonId))}
              onPress={open({ kind: 'lesson', lessonId: lesson.lessonId })}
            />
          )}
          {boss && (
            <ListRow
              icon={TrophyIcon}
              tone="warning"
              title={t('player.bossTitle', { week: boss })}
              subtitle={t('plan.bossText')}
              onPress={open({ kind: 'boss', week: boss })}
            />
          )}
        </RowGroup>
      )}
      {!needsPractice && !lesson && !boss && (
        <Text tone="muted">{t('player.done.nothingNext')}</Text>
      )}
      {locked && after.kind === 'lesson' && <LessonLockLine {...locked} />}
    </Section>
  );
}

import { boosterOfTheDay } from '@career/rules/boosters/daily';
import { PRACTICE_MINUTES } from '@career/rules/content/minutes';
import { agendaFor } from '@career/rules/plan/agenda';
import { BOSS_QUESTIONS } from '@career/rules/plan/boss';
import { ROUND_LENGTH } from '@career/rules/review/round';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepeatIcon, SettingsIcon, TrophyIcon } from '@/components/icons';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { TextLink } from '@/components/TextLink';
import { BOOSTER_EMBLEMS } from '@/components/topic-icons';
import { longDate } from '@/core/format';
import { play } from '@/core/navigation';
import { useBoosters } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { PlanEnded } from '../plan/PlanEnded';
import { AgendaItem } from './AgendaItem';
import { DoToday } from './DoToday';
import { LessonItems } from './LessonItems';
import { StreakNews } from './StreakNews';
import { SummaryCard } from './SummaryCard';
import { OneTimeNotice, SyncNotice } from './TodayNotices';

const BOSS_MINUTES = (PRACTICE_MINUTES * BOSS_QUESTIONS) / ROUND_LENGTH;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const now = useNow();
  const agenda = agendaFor(learner, now);
  const { week, bossWeek, lesson, catchUp } = agenda;
  const booster = boosterOfTheDay(learner, useBoosters().boosters, now.date);
  const hasPractised = learner.days[now.date]?.roundFinished ?? false;
  return (
    <Screen
      inTabs
      title={t('today.title')}
      subtitle={longDate(now.date)}
      trailing={
        <RoundButton
          icon={SettingsIcon}
          variant="soft"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <Stack>
        <SummaryCard week={week} />
        {!week && <PlanEnded />}
        <StreakNews />
        <SyncNotice />
        <OneTimeNotice />
      </Stack>
      <Section
        title={t('today.agenda')}
        action={{ label: t('today.viewPlan'), onPress: () => router.navigate('/plan') }}
      >
        <Stack gap="none">
          <AgendaItem
            testID="practice"
            target={{ kind: 'practice' }}
            icon={RepeatIcon}
            tone="violet"
            minutes={PRACTICE_MINUTES}
            title={t('player.practiceTitle')}
            subtitle={t(hasPractised ? 'today.practiceAgain' : 'today.practiceWhy')}
            isDone={hasPractised}
          />
          <LessonItems agenda={agenda} />
          {bossWeek && (
            <AgendaItem
              testID="boss"
              target={{ kind: 'boss', week: bossWeek }}
              icon={TrophyIcon}
              tone="warning"
              minutes={BOSS_MINUTES}
              title={t('player.bossTitle', { week: bossWeek })}
              subtitle={t('plan.bossText')}
            />
          )}
          {booster && (
            <AgendaItem
              testID="booster"
              {...BOOSTER_EMBLEMS[booster.category]}
              target={{ kind: 'booster', boosterId: booster.id }}
              minutes={booster.minutes}
              title={booster.title}
              subtitle={t('today.boosterText', {
                category: t(`boosters.categories.${booster.category}`),
              })}
              isDone={learner.boosters[booster.id]?.finishedOn === now.date}
            />
          )}
          <DoToday />
        </Stack>
        {lesson && catchUp && (
          <TextLink
            label={t('today.catchUpLink', { week: catchUp.week })}
            onPress={() => play({ kind: 'lesson', lessonId: catchUp.lessonId })}
          />
        )}
      </Section>
    </Screen>
  );
}

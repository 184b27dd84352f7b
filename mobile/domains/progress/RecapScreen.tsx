import { BOSS_QUESTIONS } from '@career/rules/plan/boss';
import { PLAN_WEEKS } from '@career/rules/plan/model';
import { endedWeeks, type Recap, recapOf } from '@career/rules/score/recap';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CountTiles } from '@/components/CountTiles';
import {
  BookOpenIcon,
  BriefcaseIcon,
  CoffeeIcon,
  TargetIcon,
  TrophyIcon,
} from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { dateRange, percent } from '@/core/format';
import { useLessonListing, useSkillInfo } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { useStartNextPlan } from '../onboarding/hooks';
import { backBar } from '../shell/back-bar';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ScoreRing } from '../shell/ScoreRing';
import { useAppSelector } from '../store/hooks';
import { ChangeBadge } from './ChangeBadge';

function RecapLists({ recap: { skills, actions, nextWeek } }: { recap: Recap }): ReactElement {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  const listingOf = useLessonListing();
  const lessons = useAppSelector((state) => state.library.lessons);
  const next = nextWeek && infoOf(nextWeek.skillId);
  return (
    <>
      {skills.length > 0 && (
        <Section title={t('progress.recap.skills')}>
          <RowGroup>
            {skills.map(({ skillId, from, to }) => (
              <ListRow
                key={skillId}
                title={infoOf(skillId).name}
                subtitle={t('progress.change.recall', { from: percent(from), to: percent(to) })}
                trailing={<ChangeBadge change={Math.round(100 * to) - Math.round(100 * from)} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {actions.length > 0 && (
        <Section title={t('progress.recap.actionsTitle')}>
          <RowGroup>
            {actions.map((id) => (
              <ListRow key={id} title={listingOf(id).title} subtitle={lessons[id]?.doToday} />
            ))}
          </RowGroup>
        </Section>
      )}
      {next && (
        <Section title={t('progress.recap.next', { week: nextWeek.week })}>
          <RowGroup>
            <ListRow
              {...SKILL_GROUP_EMBLEMS[next.group]}
              title={next.name}
              subtitle={next.description}
              onPress={() => router.dismissTo('/plan')}
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** One week's recap, or with "all" the plan's closing one. */
export function RecapScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { date } = useNow();
  const nextPlan = useStartNextPlan();
  const asked = useLocalSearchParams().week;
  const isClosing = asked === 'all';
  const week = isClosing ? PLAN_WEEKS : Number(asked);
  if (!learner.plan.weeks[week - 1] || week > endedWeeks(learner, date)) return <NotFoundScreen />;

  const recap = recapOf(learner.plan, isClosing ? 1 : week, week);
  const { score, bosses, accuracy } = recap;
  const none = t('progress.recap.none');
  const bestRound = bosses[0] ? `${bosses[0].bestCorrect}/${BOSS_QUESTIONS}` : none;
  return (
    <Screen
      bar={backBar('/progress')}
      title={isClosing ? t('progress.recap.closingTitle') : t('progress.recap.title', { week })}
      subtitle={dateRange(recap.firstDate, recap.lastDate)}
      footer={
        week === PLAN_WEEKS && (
          <Button label={t('plan.newPlan')} loading={nextPlan.isPending} onPress={nextPlan.start} />
        )
      }
    >
      <Stack gap="lg">
        <ScoreRing score={score.to} caption={t('progress.score')} />
        <Stack align="center">
          <ChangeBadge
            change={score.to - score.from}
            note={t('report.reassess.fitWas', { score: score.from })}
          />
        </Stack>
        {recap.answers === 0 && recap.lessons === 0 && (
          <Notice tone="neutral" icon={CoffeeIcon} text={t('progress.recap.idle')} />
        )}
        {recap.reassessed && <Notice tone="violet" text={t('progress.recap.reassessed')} />}
        <CountTiles
          counts={[
            {
              icon: BookOpenIcon,
              tone: 'accent',
              label: t('progress.recap.lessons'),
              value: recap.lessons,
            },
            {
              icon: TargetIcon,
              tone: 'success',
              label: t('progress.recap.accuracy'),
              value: accuracy === null ? none : percent(accuracy),
            },
            isClosing
              ? {
                  icon: TrophyIcon,
                  tone: 'warning',
                  label: t('progress.tiles.bosses'),
                  value: bosses.filter((boss) => boss.passedOn).length,
                }
              : {
                  icon: TrophyIcon,
                  tone: 'warning',
                  label: t('progress.recap.boss'),
                  value: bestRound,
                },
            {
              icon: BriefcaseIcon,
              tone: 'violet',
              label: t('progress.recap.actions'),
              value: recap.actions.length,
            },
          ]}
        />
      </Stack>
      <RecapLists recap={recap} />
    </Screen>
  );
}

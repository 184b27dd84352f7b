import { isLessonFinished } from '@career/rules/learner/state';
import { dateOfDay, lessonsOfWeek } from '@career/rules/plan/calendar';
import { BOSS_DAY } from '@career/rules/plan/model';
import { importanceOf } from '@career/rules/report/gaps';
import { totalWeight } from '@career/rules/report/report';
import { isEstimate, recallOf } from '@career/rules/score/recall';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CountTiles } from '@/components/CountTiles';
import { CalendarDaysIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { dateRange, percent } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { usePlannedLearner } from '../learner/hooks';
import { Evidence } from '../report/Evidence';
import { LEVEL_EMBLEMS } from '../report/LevelBadge';
import { backBar } from '../shell/back-bar';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ScoreRing } from '../shell/ScoreRing';
import { RecallHistory } from './RecallHistory';
import { RecentAnswerCard } from './RecentAnswerCard';

export function SkillScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const infoOf = useSkillInfo();
  const { id } = useLocalSearchParams();
  const { plan, report } = learner;
  const skill = report.skills.find(({ skillId }) => skillId === id);
  if (!skill) return <NotFoundScreen />;

  const { skillId, weight, level } = skill;
  const { name, description } = infoOf(skillId);
  const record = learner.skills[skillId];
  const share = weight / totalWeight(report.skills);
  const weeks = plan.weeks.filter((week) => week.skillId === skillId);
  return (
    <Screen bar={backBar('/progress')} title={name} subtitle={description}>
      <Stack gap="lg">
        <ScoreRing
          score={Math.round(100 * recallOf(learner, skillId))}
          suffix="%"
          caption={t(
            isEstimate(learner, skillId) ? 'progress.skill.estimated' : 'progress.skill.recall',
          )}
        />
        <CountTiles
          counts={[
            { label: t('progress.skill.weight'), value: weight },
            { label: t('progress.skill.share'), value: percent(share) },
            { label: t('progress.skill.answers'), value: record?.attempts ?? 0 },
          ]}
        />
      </Stack>
      <Section title={t('progress.skill.overTime')}>
        {record ? (
          <RecallHistory name={name} record={record} />
        ) : (
          <Text tone="muted">{t('progress.skill.noAnswers')}</Text>
        )}
      </Section>
      {record && (
        <Section title={t('progress.skill.recent')}>
          {[...record.answers].reverse().map((answer, index) => (
            <RecentAnswerCard key={`${answer.itemId}:${index}`} answer={answer} />
          ))}
        </Section>
      )}
      <Section title={t('progress.skill.level')}>
        <Card>
          <ListRow
            {...LEVEL_EMBLEMS[level]}
            title={t(`common.levels.${level}`)}
            subtitle={t(`report.importance.${importanceOf(weight)}`)}
          />
          <Evidence skill={skill} />
        </Card>
      </Section>
      <Section title={t('progress.skill.inPlan')}>
        {weeks.length === 0 ? (
          <Text tone="muted">
            {t(
              level === 'strong' ? 'progress.skill.notInPlanStrong' : 'progress.skill.notInPlanGap',
            )}
          </Text>
        ) : (
          <RowGroup>
            {weeks.map((week) => {
              const lessons = lessonsOfWeek(week);
              return (
                <ListRow
                  key={week.week}
                  icon={CalendarDaysIcon}
                  title={t('plan.weekLine', {
                    week: week.week,
                    dates: dateRange(
                      dateOfDay(plan, week.week, 1),
                      dateOfDay(plan, week.week, BOSS_DAY),
                    ),
                  })}
                  subtitle={t('plan.daysDone', {
                    done: lessons.filter((one) => isLessonFinished(learner, one)).length,
                    count: lessons.length,
                  })}
                  onPress={() => router.dismissTo('/plan')}
                />
              );
            })}
          </RowGroup>
        )}
      </Section>
    </Screen>
  );
}

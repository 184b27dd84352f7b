import { LEVELS } from '@career/rules/content/skill';
import type { Revision } from '@career/rules/plan/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TrendingDownIcon, TrendingUpIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { useSkillInfo } from '../content/hooks';
import { ChangeBadge } from '../progress/ChangeBadge';
import { ScoreRing } from '../shell/ScoreRing';
import { closeBar } from '../shell/back-bar';

export function RevisionScreen({ revision }: { revision: Revision }): ReactElement {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  const { fit, levels, weeks, reportId } = revision;
  return (
    <Screen
      bar={{ ...closeBar(), title: t('report.reassess.resultTitle') }}
      footer={
        <>
          <Button label={t('report.reassess.toPlan')} onPress={() => router.dismissTo('/plan')} />
          <Button
            variant="quiet"
            label={t('report.reassess.toReport')}
            onPress={() => router.navigate(`/report/${reportId}`)}
          />
        </>
      }
    >
      <Stack align="center">
        <ScoreRing score={fit.to} caption={t('report.fit')} testID="fit-score" />
        <ChangeBadge
          change={fit.to - fit.from}
          note={t('report.reassess.fitWas', { score: fit.from })}
        />
      </Stack>
      <Section title={t('report.reassess.levels')}>
        {levels.length === 0 ? (
          <Text tone="muted">{t('report.reassess.noLevels')}</Text>
        ) : (
          <RowGroup>
            {levels.map(({ skillId, from, to, source }) => {
              const rose = LEVELS.indexOf(to) > LEVELS.indexOf(from);
              const move = t('common.fromTo', {
                from: t(`common.levels.${from}`),
                to: t(`common.levels.${to}`),
              });
              const cause =
                source === 'resume'
                  ? t('report.reassess.fromResume')
                  : t(`report.sources.${source}`);
              return (
                <ListRow
                  key={skillId}
                  icon={rose ? TrendingUpIcon : TrendingDownIcon}
                  tone={rose ? 'success' : 'warning'}
                  title={infoOf(skillId).name}
                  subtitle={`${move}\n${cause}`}
                />
              );
            })}
          </RowGroup>
        )}
      </Section>
      <Section title={t('report.reassess.weeks')}>
        {weeks.length === 0 ? (
          <Text tone="muted">{t('report.reassess.noWeeks')}</Text>
        ) : (
          <RowGroup>
            {weeks.map(({ week, from, to }) => (
              <ListRow
                key={week}
                {...SKILL_GROUP_EMBLEMS[infoOf(to).group]}
                title={infoOf(to).name}
                subtitle={t('report.reassess.weekWas', { week, skill: infoOf(from).name })}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </Screen>
  );
}

import { isEstimate, recallOf } from '@career/rules/score/recall';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Meter } from '@/components/Meter';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { percent } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { usePlannedLearner } from '../learner/hooks';

export function RecallBars(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const infoOf = useSkillInfo();
  const { skills } = learner.report;
  return (
    <Section title={t('progress.skillsTitle')}>
      <RowGroup>
        {skills.map(({ skillId }) => {
          const { name, group } = infoOf(skillId);
          const recall = recallOf(learner, skillId);
          const estimated = isEstimate(learner, skillId);
          return (
            <ListRow
              key={skillId}
              testID={`recall-${skillId}`}
              {...SKILL_GROUP_EMBLEMS[group]}
              title={name}
              subtitle={
                estimated
                  ? t('progress.estimate')
                  : t('progress.measured', { count: learner.skills[skillId]?.attempts ?? 0 })
              }
              trailing={
                <Text variant="strong" tone={estimated ? 'muted' : 'ink'}>
                  {percent(recall)}
                </Text>
              }
              onPress={() => router.navigate(`/skill/${skillId}`)}
            >
              <Meter
                value={recall}
                tone={estimated ? 'neutral' : 'accent'}
                label={t('progress.recallLabel', { skill: name })}
              />
            </ListRow>
          );
        })}
      </RowGroup>
      {skills.some(({ skillId }) => isEstimate(learner, skillId)) && (
        <Text variant="small" tone="muted">
          {t('progress.estimateNote')}
        </Text>
      )}
    </Section>
  );
}

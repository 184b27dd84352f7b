import { gapsLeftOver } from '@career/rules/plan/outline';
import { pointsAtStake, seniorityToConsider } from '@career/rules/report/gaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendingUpIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { space } from '@/tokens/measures';
import { useSkillInfo } from '../content/hooks';
import { usePlannedLearner } from '../learner/hooks';
import { PlanLinks } from './PlanLinks';

export function PlanFooter(): ReactElement {
  const { t } = useTranslation();
  const { plan, report } = usePlannedLearner();
  const infoOf = useSkillInfo();
  const leftOver = gapsLeftOver(report, plan.weeks);
  const nextSeniority = seniorityToConsider(report);
  return (
    <Stack gap="xl" style={{ paddingTop: space.xl }}>
      {nextSeniority && (
        <Notice
          tone="success"
          icon={TrendingUpIcon}
          text={t('report.nextSeniority', { seniority: t(`common.seniorities.${nextSeniority}`) })}
        />
      )}
      {leftOver.length > 0 && (
        <Section title={t('plan.nextPlanTitle')}>
          <Text variant="small" tone="muted">
            {t('plan.nextPlanText')}
          </Text>
          <RowGroup>
            {leftOver.map((gap) => (
              <ListRow
                key={gap.skillId}
                {...SKILL_GROUP_EMBLEMS[infoOf(gap.skillId).group]}
                title={infoOf(gap.skillId).name}
                subtitle={t('plan.nextPlanRow', {
                  level: t(`common.levels.${gap.level}`),
                  points: pointsAtStake(gap, report.skills).toFixed(1),
                })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <PlanLinks />
    </Stack>
  );
}

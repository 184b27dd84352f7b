import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefcaseIcon, FileTextIcon, TargetIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { usePlannedLearner } from '../learner/hooks';
import { useStartNextPlan } from '../onboarding/hooks';

export function PlanLinks(): ReactElement {
  const { t } = useTranslation();
  const { report } = usePlannedLearner();
  const next = useStartNextPlan();
  return (
    <Section title={t('plan.manage')}>
      <RowGroup>
        <ListRow
          icon={TargetIcon}
          title={t('plan.report')}
          subtitle={t('plan.reportText', { score: report.fitScore, version: report.version })}
          onPress={() => router.navigate(`/report/${report.id}`)}
        />
        <ListRow
          icon={FileTextIcon}
          title={t('plan.resume')}
          subtitle={t('plan.resumeText')}
          onPress={() => router.navigate('/settings/resume')}
        />
        <ListRow
          icon={BriefcaseIcon}
          title={t('plan.changeRole')}
          subtitle={t('plan.changeRoleText')}
          onPress={next.start}
        />
      </RowGroup>
    </Section>
  );
}

import { dateOfDay } from '@career/rules/plan/calendar';
import { endedWeeks, recapOf } from '@career/rules/score/recap';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { dateRange, longDate } from '@/core/format';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { ChangeBadge } from './ChangeBadge';

export function RecapList(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { plan } = learner;
  const ended = plan.weeks.slice(0, endedWeeks(learner, useNow().date)).reverse();
  return (
    <Section title={t('progress.recapsTitle')}>
      {ended.length === 0 ? (
        <Text tone="muted">
          {t('progress.noRecaps', { date: longDate(dateOfDay(plan, 2, 1)) })}
        </Text>
      ) : (
        <RowGroup>
          {ended.map(({ week }) => {
            const { firstDate, lastDate, lessons, score } = recapOf(plan, week);
            return (
              <ListRow
                key={week}
                title={t('common.week', { week })}
                subtitle={t('progress.recapLine', {
                  dates: dateRange(firstDate, lastDate),
                  count: lessons,
                })}
                trailing={<ChangeBadge change={score.to - score.from} />}
                onPress={() => router.navigate(`/recap/${week}`)}
              />
            );
          })}
        </RowGroup>
      )}
    </Section>
  );
}

import { DAYS_PER_WEEK, PLAN_DAYS } from '@career/rules/plan/model';
import { scoreChart, scoreOn } from '@career/rules/score/history';
import { addDays, daysBetween } from '@career/rules/time/date';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { longDate, shortDate } from '@/core/format';
import { useNow, usePlannedLearner } from '../learner/hooks';

const TICK_SLOTS = [0, 28, 56, PLAN_DAYS - 1];

export function ScoreHistory(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { firstDate, points, reassessedOn } = scoreChart(learner, useNow().date);
  const [touched, setTouched] = useState<number | null>(null);
  const [asList, setAsList] = useState(false);
  const last = points.length - 1;
  const selected = Math.min(touched ?? last, last);
  const start = scoreOn(learner.plan, addDays(firstDate, -1));
  const reading = ({ date, score, practised }: (typeof points)[number]): string => {
    const note = reassessedOn.includes(date)
      ? t('progress.chartReassessed').toLowerCase()
      : !practised && t('progress.chartIdle');
    return t('progress.chartReading', {
      date: longDate(date),
      value: note ? `${score} (${note})` : score,
    });
  };
  const weekly = points.filter(
    ({ date }, slot) =>
      slot === last || (slot + 1) % DAYS_PER_WEEK === 0 || reassessedOn.includes(date),
  );
  const point = points[selected];
  return (
    <Section
      title={t('progress.chartTitle')}
      action={{
        label: t(asList ? 'progress.asChart' : 'progress.asList'),
        onPress: () => setAsList(!asList),
      }}
    >
      <Card gap="sm">
        {asList ? (
          weekly.map((one) => (
            <Text key={one.date} variant="small">
              {reading(one)}
            </Text>
          ))
        ) : (
          <>
            <Text variant="label" aria-live="polite" testID="chart-reading">
              {point && reading(point)}
            </Text>
            <LineChart
              label={t('progress.chartLabel', {
                first: shortDate(firstDate),
                last: shortDate(addDays(firstDate, last)),
                start,
                now: points[last]?.score ?? start,
              })}
              values={points.map(({ score }) => score)}
              slots={PLAN_DAYS}
              baseline={start}
              marks={reassessedOn.map((date) => daysBetween(firstDate, date))}
              ticks={TICK_SLOTS.map((slot) => ({
                slot,
                label: shortDate(addDays(firstDate, slot)),
              }))}
              selected={selected}
              onSelect={setTouched}
            />
          </>
        )}
        <Row gap="xs" wrap>
          <Badge label={t('progress.chartStart', { score: learner.plan.startScore })} />
          {reassessedOn.length > 0 && (
            <Badge
              tone="violet"
              label={`${t('progress.chartReassessed')} ${reassessedOn.map(shortDate).join(', ')}`}
            />
          )}
        </Row>
        {!asList && last > 0 && (
          <Text variant="caption" tone="muted">
            {t('progress.chartHint')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

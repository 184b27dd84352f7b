import type { SkillRecord } from '@career/rules/learner/state';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { Text } from '@/components/Text';
import { longDate, percent, shortDate } from '@/core/format';

/** One point for each date on which the skill was answered. */
export function RecallHistory({
  name,
  record,
}: {
  name: string;
  record: SkillRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { history, recallBefore, recall } = record;
  const last = history.length - 1;
  const [touched, setTouched] = useState<number | null>(null);
  const selected = Math.min(touched ?? last, last);
  const point = history[selected];
  return (
    <Card gap="sm">
      <Text variant="label" aria-live="polite">
        {point &&
          t('progress.chartReading', { date: longDate(point.date), value: percent(point.recall) })}
      </Text>
      <LineChart
        label={t('progress.skill.chartLabel', {
          skill: name,
          start: percent(recallBefore),
          now: percent(recall),
        })}
        values={history.map((one) => 100 * one.recall)}
        slots={history.length}
        baseline={100 * recallBefore}
        ticks={history.flatMap(({ date }, slot) =>
          slot === 0 || slot === last ? { slot, label: shortDate(date) } : [],
        )}
        selected={selected}
        onSelect={setTouched}
      />
    </Card>
  );
}

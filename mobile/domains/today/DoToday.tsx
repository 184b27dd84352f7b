import { DAYS_PER_WEEK } from '@career/rules/plan/model';
import { daysBetween } from '@career/rules/time/date';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Text } from '@/components/Text';
import { TimelineItem } from '@/components/TimelineItem';
import { useLesson } from '../content/hooks';
import { useNow, usePlannedLearner, useRecord } from '../learner/hooks';

const ACTION_MINUTES = 5;

/** The last lesson's action. It stays for a week, since an evening's lesson is tried the next day. */
export function DoToday(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const { lastFinished, lessons } = usePlannedLearner();
  const { date } = useNow();
  const recent =
    lastFinished && daysBetween(lastFinished.date, date) < DAYS_PER_WEEK
      ? lastFinished.lessonId
      : null;
  const { lesson } = useLesson(recent);
  const isDone = lessons[recent ?? '']?.actionDone ?? false;
  return (
    <TimelineItem
      last
      label={String(ACTION_MINUTES)}
      sublabel={t('today.minutesUnit')}
      tone={isDone ? 'success' : lesson ? 'accent' : 'neutral'}
    >
      <Card gap="xs" testID="do-today">
        <Text variant="strong">{t('player.doToday')}</Text>
        <Text variant="small" tone={lesson ? 'ink' : 'muted'}>
          {lesson?.doToday ?? t('today.doTodayEmpty')}
        </Text>
        {lesson && (
          <CheckboxRow
            label={t('today.done')}
            checked={isDone}
            onChange={(done) => record({ type: 'action_ticked', lessonId: lesson.id, done })}
          />
        )}
      </Card>
    </TimelineItem>
  );
}

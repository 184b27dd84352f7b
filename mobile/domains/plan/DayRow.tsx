import type { DayStatus, DayView } from '@career/rules/plan/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CheckIcon, CoffeeIcon, type Icon, LockIcon, TrophyIcon } from '@/components/icons';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TimelineItem } from '@/components/TimelineItem';
import { longDate, shortDate, shortWeekday } from '@/core/format';
import { play } from '@/core/navigation';
import type { Tone } from '@/tokens/palette';
import { useLessonListing } from '../content/hooks';
import { useNow, usePlannedLearner, useTier } from '../learner/hooks';
import { lessonDetails } from './lesson-details';

const LOOKS: Record<DayStatus, { tone: Tone; icon?: Icon }> = {
  available: { tone: 'accent' },
  locked: { tone: 'neutral', icon: LockIcon },
  done: { tone: 'success', icon: CheckIcon },
  skipped: { tone: 'warning' },
  rest: { tone: 'neutral', icon: CoffeeIcon },
};

export function DayRow({ week, day }: { week: number; day: DayView }): ReactElement {
  const { t } = useTranslation();
  const { plan } = usePlannedLearner();
  const isToday = useNow().date === day.date;
  const isFree = useTier() === 'free';
  const listingOf = useLessonListing();
  const { lessonId, kind, status, refusal } = day;
  const lesson = lessonId && listingOf(lessonId);
  const boss = plan.bosses[week];
  const bossText = boss ? t('plan.bossBest', { count: boss.bestCorrect }) : t('plan.bossText');
  const title = lesson ? lesson.title : t(kind === 'boss' ? 'plan.bossTitle' : 'plan.restTitle');
  const details = lesson ? lessonDetails(lesson) : kind === 'boss' ? bossText : t('plan.restText');
  const isAlsoLocked = refusal !== null && status === 'skipped';
  const statusText = t(`plan.statuses.${status}`);
  const open = (): void => play(lessonId ? { kind: 'lesson', lessonId } : { kind: 'boss', week });
  return (
    <TimelineItem
      label={isToday ? t('plan.today') : shortWeekday(day.date)}
      sublabel={shortDate(day.date)}
      tone={LOOKS[status].tone}
      last={kind === 'boss'}
    >
      <Card
        gap="sm"
        testID={`day-${week}-${day.day}`}
        onPress={kind === 'rest' ? undefined : open}
        label={t('plan.dayLabel', {
          day: day.day,
          date: longDate(day.date),
          title,
          details,
          status: statusText,
        })}
      >
        <Stack gap="xxs">
          <Text variant="strong" tone={kind === 'rest' ? 'muted' : 'ink'}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {details}
          </Text>
        </Stack>
        <Row gap="xs" wrap>
          <Badge {...LOOKS[status]} label={statusText} />
          {isAlsoLocked && <Badge {...LOOKS.locked} label={t('plan.statuses.locked')} />}
          {kind === 'boss' && <Badge tone="violet" icon={TrophyIcon} label={t('plan.boss')} />}
          {isFree && lessonId !== null && plan.claims[week] === lessonId && (
            <Badge tone="violet" label={t('plan.freeLesson')} />
          )}
        </Row>
      </Card>
    </TimelineItem>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CheckIcon, LockIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TimelineItem } from '@/components/TimelineItem';
import type { Emblem } from '@/components/topic-icons';
import { play, type Playable } from '@/core/navigation';
import { useAppSelector } from '../store/hooks';
import { selectResumable } from '../player/selectors';

interface AgendaItemProps extends Emblem {
  target: Playable;
  title: string;
  subtitle: string;
  minutes: number;
  isDone?: boolean;
  /** Why it is locked. */
  lock?: string;
  note?: string;
  testID: string;
}

export function AgendaItem({
  target,
  minutes,
  isDone,
  lock,
  note,
  testID,
  icon,
  tone,
  ...text
}: AgendaItemProps): ReactElement {
  const { t } = useTranslation();
  const isUnderWay = useAppSelector(
    (state) => !lock && selectResumable(state, target)?.isReplay === false,
  );
  const look: Emblem = lock
    ? { icon: LockIcon, tone: 'neutral' }
    : isDone
      ? { icon: CheckIcon, tone: 'success' }
      : { icon, tone };
  const badge = lock
    ? t('today.unlock')
    : isDone
      ? t('today.done')
      : isUnderWay
        ? t('today.resume')
        : note;
  return (
    <TimelineItem label={String(minutes)} sublabel={t('today.minutesUnit')} tone={look.tone}>
      <Card gap="sm" testID={testID} onPress={() => play(target)}>
        <ListRow iconAtEnd {...look} {...text} />
        {lock && <Text variant="small">{lock}</Text>}
        {badge && (
          <Row>
            <Badge tone={isDone ? 'success' : 'accent'} label={badge} />
          </Row>
        )}
      </Card>
    </TimelineItem>
  );
}

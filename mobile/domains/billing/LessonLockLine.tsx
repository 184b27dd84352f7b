import type { Agenda } from '@career/rules/plan/agenda';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { lockReason } from './lock-reason';

export function LessonLockLine({ lessonId, refusal }: NonNullable<Agenda['locked']>): ReactElement {
  const learner = usePlannedLearner();
  const { date } = useNow();
  return (
    <Text variant="small" tone="muted">
      {lockReason(learner, { kind: 'lesson', lessonId }, refusal, date)}
    </Text>
  );
}

import { access } from '@career/rules/access/access';
import { isNewThisWeek } from '@career/rules/boosters/daily';
import type { PlayableBooster } from '@career/rules/content/playable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CheckIcon, ClockIcon, LockIcon, SparklesIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { BOOSTER_EMBLEMS } from '@/components/topic-icons';
import { play, type Playable } from '@/core/navigation';
import { useLearner, useNow, useTier } from '../learner/hooks';

export function BoosterCard({ booster }: { booster: PlayableBooster }): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const now = useNow();
  const isFree = useTier() === 'free';
  const target: Playable = { kind: 'booster', boosterId: booster.id };
  const verdict = access(learner, target, now);
  return (
    <Card testID={`booster-${booster.id}`} onPress={() => play(target)}>
      <ListRow
        {...BOOSTER_EMBLEMS[booster.category]}
        title={booster.title}
        subtitle={booster.summary}
      />
      <Row gap="xs" wrap>
        <Badge icon={ClockIcon} label={t('common.minutes', { count: booster.minutes })} />
        {isNewThisWeek(booster, now.date) && (
          <Badge tone="accent" icon={SparklesIcon} label={t('boosters.new')} />
        )}
        {learner.boosters[booster.id]?.finishedOn && (
          <Badge tone="success" icon={CheckIcon} label={t('boosters.done')} />
        )}
        {isFree && verdict.allowed && !verdict.uses && (
          <Badge tone="violet" label={t('boosters.todays')} />
        )}
        {!verdict.allowed && <Badge icon={LockIcon} label={t('boosters.locked')} />}
      </Row>
    </Card>
  );
}

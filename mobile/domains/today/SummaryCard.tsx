import { trialDaysLeft } from '@career/rules/access/tier';
import type { PlanWeek } from '@career/rules/plan/model';
import { isActiveDate, isRestDate, readStreak } from '@career/rules/streak/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CrownIcon, FlameIcon, ShieldCheckIcon, ShieldIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSkillInfo } from '../content/hooks';
import { useNow, usePlannedLearner, useTier } from '../learner/hooks';

export function SummaryCard({ week }: { week: PlanWeek | null }): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { date, at } = useNow();
  const tier = useTier();
  const infoOf = useSkillInfo();
  const { current, streakShields, weekendShields } = readStreak(learner, date);
  const standing = isActiveDate(learner, date)
    ? 'streakSafe'
    : isRestDate(learner, date)
      ? 'streakRest'
      : 'streakOpen';
  return (
    <Card gap="lg" testID="summary">
      {(week || tier === 'trial') && (
        <Stack gap="xs">
          <Row gap="sm" justify="space-between" wrap>
            {week && (
              <Text variant="label" tone="accent">
                {t('today.weekOf', { week: week.week })}
              </Text>
            )}
            {tier === 'trial' && (
              <Badge
                tone="violet"
                icon={CrownIcon}
                label={t('billing.daysLeft', { count: trialDaysLeft(learner, at) })}
              />
            )}
          </Row>
          {week && <Text variant="headline">{infoOf(week.skillId).name}</Text>}
        </Stack>
      )}
      <ListRow
        icon={FlameIcon}
        tone={current > 0 ? 'warning' : 'neutral'}
        title={current > 0 ? t('today.streak', { count: current }) : t('today.noStreak')}
        subtitle={t(`today.${standing}`)}
      />
      <Row gap="sm" wrap>
        <Badge
          icon={ShieldCheckIcon}
          tone={streakShields > 0 ? 'accent' : 'neutral'}
          label={t('today.streakShields', { count: streakShields })}
        />
        <Badge
          icon={ShieldIcon}
          tone={weekendShields > 0 ? 'accent' : 'neutral'}
          label={t('today.weekendShields', { count: weekendShields })}
        />
      </Row>
    </Card>
  );
}

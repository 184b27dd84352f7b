import { ACHIEVEMENT_CODES, achievementProgress } from '@career/rules/rewards/achievements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Disclosure } from '@/components/Disclosure';
import { AwardIcon, StarIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { instantDate, signed } from '@/core/format';
import { useLearner, useNow } from '../learner/hooks';

function AchievementRows(): ReactElement[] {
  const { t } = useTranslation();
  const learner = useLearner();
  const { date } = useNow();
  return ACHIEVEMENT_CODES.map((code) => {
    const isUnlocked = learner.achievements[code] !== undefined;
    return (
      <ListRow
        key={code}
        title={t(`progress.achievements.${code}.title`)}
        subtitle={t(`progress.achievements.${code}.text`)}
        trailing={
          isUnlocked ? (
            <Badge tone="success" label={t('progress.unlocked')} />
          ) : (
            <Badge
              label={t('progress.achievementProgress', achievementProgress(learner, code, date))}
            />
          )
        }
      />
    );
  });
}

export function Rewards(): ReactElement {
  const { t } = useTranslation();
  const { achievements, xp } = useLearner();
  return (
    <>
      <Disclosure
        icon={AwardIcon}
        tone="warning"
        title={t('progress.achievementsTitle')}
        subtitle={t('progress.achievementCount', {
          unlocked: Object.keys(achievements).length,
          count: ACHIEVEMENT_CODES.length,
        })}
      >
        <AchievementRows />
      </Disclosure>
      {xp.total > 0 && (
        <Disclosure
          icon={StarIcon}
          tone="violet"
          title={`${xp.total.toLocaleString()} ${t('progress.tiles.xp')}`}
          subtitle={t('progress.recentXp')}
        >
          {[...xp.recent].reverse().map(({ reason, points, at }, index) => (
            <ListRow
              key={index}
              title={t(`progress.xpReasons.${reason}`)}
              subtitle={instantDate(at)}
              trailing={<Text variant="label">{signed(points)}</Text>}
            />
          ))}
        </Disclosure>
      )}
    </>
  );
}

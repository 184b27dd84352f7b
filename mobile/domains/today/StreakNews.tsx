import { type StreakChange, streakNews } from '@career/rules/streak/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlameIcon, ShieldCheckIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { weekdayName } from '@/core/format';
import { useNow, usePlannedLearner } from '../learner/hooks';

export function StreakNews(): ReactElement | null {
  const { t } = useTranslation();
  const news = streakNews(usePlannedLearner(), useNow().date);
  if (news.length === 0) return null;
  const datesOf = (kind: StreakChange['kind']): string =>
    news.flatMap((change) => (change.kind === kind ? weekdayName(change.date) : [])).join(', ');
  const kinds = [...new Set(news.map((change) => change.kind))];
  const hasEnded = kinds.includes('ended');
  return (
    <Notice
      testID="streak-news"
      tone={hasEnded ? 'neutral' : 'success'}
      icon={hasEnded ? FlameIcon : ShieldCheckIcon}
      text={kinds.map((kind) => t(`today.news.${kind}`, { days: datesOf(kind) })).join(' ')}
    />
  );
}

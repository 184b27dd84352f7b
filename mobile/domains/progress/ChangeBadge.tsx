import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { TrendingDownIcon, TrendingUpIcon } from '@/components/icons';
import { signed } from '@/core/format';

interface ChangeBadgeProps {
  change: number;
  decimals?: number;
  note?: string;
}

export function ChangeBadge({ change, decimals, note }: ChangeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = [change === 0 ? t('progress.noChange') : signed(change, decimals), note]
    .filter(Boolean)
    .join(' ');
  if (change === 0) return <Badge label={label} />;
  return (
    <Badge
      label={label}
      tone={change > 0 ? 'success' : 'danger'}
      icon={change > 0 ? TrendingUpIcon : TrendingDownIcon}
    />
  );
}

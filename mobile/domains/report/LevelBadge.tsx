import type { Level } from '@career/rules/content/skill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { CircleAlertIcon, CircleCheckIcon, RefreshCwIcon, WrenchIcon } from '@/components/icons';
import type { Emblem } from '@/components/topic-icons';

export const LEVEL_EMBLEMS: Record<Level, Emblem> = {
  missing: { icon: CircleAlertIcon, tone: 'danger' },
  needs_work: { icon: WrenchIcon, tone: 'warning' },
  refresher: { icon: RefreshCwIcon, tone: 'violet' },
  strong: { icon: CircleCheckIcon, tone: 'success' },
};

export function LevelBadge({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.levels.${level}`)} tone={LEVEL_EMBLEMS[level].tone} />;
}

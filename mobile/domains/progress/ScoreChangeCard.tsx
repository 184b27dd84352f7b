import type { ScoreChange } from '@career/rules/score/explain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { percent, signed } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { ChangeBadge } from './ChangeBadge';

interface ScoreChangeCardProps {
  change: ScoreChange;
  counted: boolean;
  isReplay: boolean;
}

/** The score before and after, and each skill's part of the difference. */
export function ScoreChangeCard({ change, counted, isReplay }: ScoreChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  const { parts } = change;
  const [before, after] = [change.beforeTenths / 10, change.afterTenths / 10];
  const slipped = parts.filter((part) => part.recallAfter < part.recallBefore).at(-1);
  const remark = (): string | undefined => {
    if (parts.length === 0)
      return t(`progress.change.${counted ? 'outsideRole' : isReplay ? 'replay' : 'uncounted'}`);
    if (after < before) return t('progress.change.fell');
    return slipped && t('progress.change.dipped', { skill: infoOf(slipped.skillId).name });
  };
  return (
    <Card gap="lg" testID="score-change">
      <Row justify="space-between" wrap>
        <Stack gap="xxs">
          <Text variant="label" tone="muted">
            {t('progress.change.title')}
          </Text>
          <Text variant="headline" level={0}>
            {t('common.fromTo', { from: Math.round(before), to: Math.round(after) })}
          </Text>
          {parts.length > 0 && (
            <Text variant="caption" tone="muted">
              {t('progress.change.exact', { before: before.toFixed(1), after: after.toFixed(1) })}
            </Text>
          )}
        </Stack>
        <ChangeBadge change={(change.afterTenths - change.beforeTenths) / 10} decimals={1} />
      </Row>
      {parts.map(({ skillId, tenths, recallBefore, recallAfter }) => (
        <ListRow
          key={skillId}
          title={infoOf(skillId).name}
          subtitle={t('progress.change.recall', {
            from: percent(recallBefore),
            to: percent(recallAfter),
          })}
          trailing={
            <Text variant="label" tone={tenths < 0 ? 'danger' : 'success'}>
              {signed(tenths / 10, 1)}
            </Text>
          }
        />
      ))}
      {remark() && (
        <Text variant="small" tone="muted">
          {remark()}
        </Text>
      )}
    </Card>
  );
}

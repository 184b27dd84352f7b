import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  caption: string;
  suffix?: string;
  testID?: string;
}

export function ScoreRing({ score, caption, suffix, testID }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Ring value={score / 100} label={t('common.outOfHundred', { caption, score })}>
      <Text variant="figure" testID={testID}>
        {score}
        {suffix}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {caption}
      </Text>
    </Ring>
  );
}

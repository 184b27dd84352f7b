import type { CoreItem } from '@career/rules/content/item';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

interface ExplanationProps {
  explanation: CoreItem['explanation'];
  steps: (keyof CoreItem['explanation'])[];
}

export function Explanation({ explanation, steps }: ExplanationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="accent" gap="lg" testID="explanation">
      {steps.map((step) => (
        <Stack key={step} gap="xxs">
          <Text variant="label" tone="accent">
            {t(`player.explanation.${step}`)}
          </Text>
          <Text>{explanation[step]}</Text>
        </Stack>
      ))}
    </Card>
  );
}

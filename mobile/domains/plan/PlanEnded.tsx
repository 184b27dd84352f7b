import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useStartNextPlan } from '../onboarding/hooks';

export function PlanEnded(): ReactElement {
  const { t } = useTranslation();
  const next = useStartNextPlan();
  return (
    <Card tone="success">
      <Stack gap="xxs">
        <Text variant="heading">{t('plan.endedTitle')}</Text>
        <Text variant="small">{t('plan.endedText')}</Text>
      </Stack>
      <Button label={t('plan.newPlan')} loading={next.isPending} onPress={next.start} />
      <Button
        variant="secondary"
        label={t('plan.closingRecap')}
        onPress={() => router.navigate('/recap/all')}
      />
    </Card>
  );
}

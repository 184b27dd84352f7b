import { DAILY_MINUTES, formFor } from '@career/rules/content/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/Stack';
import { StepperSlider } from '@/components/StepperSlider';
import { Text } from '@/components/Text';

export function MinutesSlider(props: {
  value: number;
  onChange(minutes: number): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <StepperSlider
        {...props}
        label={t('onboarding.minutesLabel')}
        valueText={t('common.minutes', { count: props.value })}
        min={DAILY_MINUTES.min}
        max={DAILY_MINUTES.max}
        decreaseLabel={t('onboarding.fewerMinutes')}
        increaseLabel={t('onboarding.moreMinutes')}
      />
      <Text variant="small" tone="muted">
        {t(`onboarding.forms.${formFor(props.value)}`)}
      </Text>
    </Stack>
  );
}

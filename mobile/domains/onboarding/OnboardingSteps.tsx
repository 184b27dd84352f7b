import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/Stack';
import { Steps } from '@/components/Steps';
import { Text } from '@/components/Text';

const STEPS = ['resume', 'role', 'report'] as const;

interface OnboardingStepsProps {
  step: (typeof STEPS)[number];
  title?: string;
  text?: string;
}

export function OnboardingSteps({ step, title, text }: OnboardingStepsProps): ReactElement {
  const { t } = useTranslation();
  const current = STEPS.indexOf(step);
  return (
    <Stack gap="xl">
      <Steps
        steps={STEPS.map((name) => t(`onboarding.steps.${name}`))}
        current={current}
        label={t('onboarding.stepOf', { step: current + 1, count: STEPS.length })}
      />
      {title ? (
        <Stack gap="xs">
          <Text variant="headline">{title}</Text>
          <Text tone="muted">{text}</Text>
        </Stack>
      ) : null}
    </Stack>
  );
}

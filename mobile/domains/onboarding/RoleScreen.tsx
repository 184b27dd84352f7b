import { type RoleInput, roleInputSchema } from '@career/rules/api/requests';
import { SENIORITIES } from '@career/rules/content/role';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FilterPills } from '@/components/FilterPills';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useLearner } from '../learner/hooks';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppDispatch, useAppSelector, useTask } from '../store/hooks';
import { MinutesSlider } from './MinutesSlider';
import { changeDraft } from './model';
import { OnboardingSteps } from './OnboardingSteps';
import { analyseGaps } from './repository';
import { RolePicker } from './RolePicker';

export function RoleScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { plan } = useLearner();
  const { role, dailyMinutes, resume } = useAppSelector((state) => state.draft);
  const form = useForm<RoleInput>({
    defaultValues: role,
    resolver: standardSchemaResolver(roleInputSchema),
  });
  const analysis = useTask(analyseGaps, { onSuccess: () => router.navigate('/onboarding/report') });
  if (resume.text === '') return <Redirect href="/onboarding" />;

  const bar = { ...backBar('/onboarding'), title: t('onboarding.roleBar') };
  if (analysis.isPending) {
    return (
      <Screen bar={{ title: bar.title }}>
        <OnboardingSteps
          step="report"
          title={t('onboarding.analysing')}
          text={t('onboarding.analysingText', { role: role.title })}
        />
        <Skeleton label={t('onboarding.analysing')} rows={5} />
      </Screen>
    );
  }

  const next = (): void => void form.handleSubmit((valid) => analysis.mutate(valid))();
  const change = (part: Partial<RoleInput>): void => {
    dispatch(changeDraft({ role: { ...role, ...part } }));
  };
  return (
    <Screen
      bar={bar}
      footer={
        <>
          <FailureNotice error={analysis.error} onRetry={next} />
          <Button label={t('common.next')} onPress={next} />
        </>
      }
    >
      <OnboardingSteps
        step="role"
        title={t('onboarding.roleTitle')}
        text={t('onboarding.roleText')}
      />
      <Controller
        control={form.control}
        name="title"
        render={({ field, fieldState }) => (
          <RolePicker
            value={field.value}
            error={fieldState.error?.message}
            onChange={(title) => {
              field.onChange(title);
              change({ title });
            }}
          />
        )}
      />
      <Card>
        <Text variant="label">{t('onboarding.seniorityLabel')}</Text>
        <FilterPills
          label={t('onboarding.seniorityLabel')}
          options={SENIORITIES.map((value) => ({ value, label: t(`common.seniorities.${value}`) }))}
          value={role.seniority}
          onChange={(seniority) => {
            form.setValue('seniority', seniority);
            change({ seniority });
          }}
        />
      </Card>
      <Card>
        <MinutesSlider
          value={dailyMinutes}
          onChange={(minutes) => dispatch(changeDraft({ dailyMinutes: minutes }))}
        />
      </Card>
      {plan && (
        <TextLink
          label={t('onboarding.otherResume')}
          onPress={() => router.navigate('/onboarding')}
        />
      )}
    </Screen>
  );
}

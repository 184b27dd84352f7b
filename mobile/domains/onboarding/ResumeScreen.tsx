import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { LockIcon, SettingsIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { isOffline } from '@/core/api-error';
import { useLearner } from '../learner/hooks';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppDispatch, useAppSelector, useTask } from '../store/hooks';
import { changeDraft } from './model';
import { OnboardingSteps } from './OnboardingSteps';
import { findSkills } from './repository';
import { ResumeForm, useResumeForm } from './ResumeForm';

export function ResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { plan, draftReport } = useLearner();
  const resume = useAppSelector((state) => state.draft.resume);
  const form = useResumeForm(resume);
  const parsing = useTask(findSkills, {
    onSuccess: () => router.navigate('/onboarding/skills'),
    onError(error) {
      if (isOffline(error)) return;
      toast(error.message, 'error');
      form.setBoxOpen(true);
    },
  });
  // A sync can bring a plan that another phone built, or that this one had not yet saved.
  const [hadPlan] = useState(plan !== null);
  if (plan && !hadPlan) return <Redirect href="/" />;

  const next = (): void => form.submit(() => parsing.mutate());
  const accountButton = (
    <RoundButton
      icon={SettingsIcon}
      variant="plain"
      label={t('settings.account')}
      onPress={() => router.navigate('/onboarding/account')}
    />
  );
  return (
    <Screen
      bar={{
        ...(plan ? backBar() : { trailing: accountButton }),
        title: t('onboarding.resumeBar'),
      }}
      footer={
        <>
          {isOffline(parsing.error) && <FailureNotice error={parsing.error} onRetry={next} />}
          <Button label={t('common.next')} loading={parsing.isPending} onPress={next} />
        </>
      }
    >
      <OnboardingSteps
        step="resume"
        title={t('onboarding.resumeTitle')}
        text={t('onboarding.resumeText')}
      />
      {draftReport && (
        <Notice
          text={t('onboarding.reportWaiting', { role: draftReport.role.title })}
          action={{
            label: t('onboarding.openReport'),
            onPress: () => router.navigate('/onboarding/report'),
          }}
        />
      )}
      <ResumeForm
        {...form}
        resume={resume}
        onChange={(changed) => dispatch(changeDraft({ resume: changed, found: null }))}
      />
      <Notice tone="neutral" icon={LockIcon} text={t('onboarding.privacy')} />
    </Screen>
  );
}

import { withOwnRatings } from '@career/rules/report/assess';
import { endedWeeks } from '@career/rules/score/recap';
import { hasPlan } from '@career/rules/learner/state';
import { PLAN_WEEKS } from '@career/rules/plan/model';
import { Redirect, router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLearner, useNow } from '../learner/hooks';
import { GapReport } from '../report/GapReport';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppDispatch, useAppSelector, useTask } from '../store/hooks';
import { changeDraft } from './model';
import { OnboardingSteps } from './OnboardingSteps';
import { buildPlan } from './repository';

export function DraftReportScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const learner = useLearner();
  const { date } = useNow();
  const ownLevels = useAppSelector((state) => state.draft.ownLevels);
  const [isConfirming, setConfirming] = useState(false);
  const building = useTask(buildPlan);
  const { draftReport } = learner;
  // The draft goes when its plan arrives, by this call or by a later sync.
  if (!draftReport) return learner.plan ? <ToPlan /> : <Redirect href="/onboarding" />;

  const report = { ...draftReport, ...withOwnRatings(draftReport, ownLevels) };
  const replacesPlan = hasPlan(learner) && endedWeeks(learner, date) < PLAN_WEEKS;
  const build = (): void => {
    setConfirming(false);
    building.mutate(report.id);
  };
  return (
    <Screen
      bar={{ ...backBar('/onboarding/role'), title: t('report.title') }}
      footer={
        <>
          <FailureNotice error={building.error} onRetry={build} />
          {report.fitScore !== draftReport.fitScore && (
            <Text variant="label" tone="accent" align="center" aria-live="polite">
              {t('report.fitWithRatings', { from: draftReport.fitScore, to: report.fitScore })}
            </Text>
          )}
          <Button
            label={t('report.build')}
            loading={building.isPending}
            onPress={replacesPlan ? () => setConfirming(true) : build}
          />
        </>
      }
    >
      <OnboardingSteps step="report" />
      <GapReport
        report={report}
        onCorrect={(skillId, level) =>
          dispatch(changeDraft({ ownLevels: { ...ownLevels, [skillId]: level } }))
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('report.replaceTitle')}
        text={t('report.replaceText')}
        confirm={{ label: t('report.replace'), onPress: build }}
        cancel={{ label: t('common.cancel'), onPress: () => setConfirming(false) }}
      />
    </Screen>
  );
}

/** Drops the set-up screens, so that Back from the plan does not walk through them. */
function ToPlan(): null {
  useFocusEffect(useCallback(() => router.dismissTo('/plan'), []));
  return null;
}

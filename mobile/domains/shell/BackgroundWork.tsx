import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/Toast';
import { useDeliveringPurchases } from '../billing/hooks';
import { useDownloadingAhead } from '../content/hooks';
import { useSendingOutbox, useTicking } from '../learner/background';
import { useOpeningTodayOnTap, useSchedulingReminders } from '../reminders/hooks';
import { healthSlice } from '../store/health';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useUpdatingWidgets } from '../widgets/hooks';

function SignedInWork(): null {
  useTicking();
  useSendingOutbox();
  useDownloadingAhead();
  useDeliveringPurchases();
  useOpeningTodayOnTap();
  return null;
}

/** What runs whichever screen is open. */
export function BackgroundWork(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const signedIn = useAppSelector((state) => state.account.signedIn);
  const writeFailed = useAppSelector((state) => state.health.writeFailed);
  useSchedulingReminders();
  useUpdatingWidgets();

  useEffect(() => {
    if (!signedIn) queryClient.getQueryCache().clear();
  }, [signedIn, queryClient]);

  useEffect(() => {
    if (!writeFailed) return;
    toast(t('common.writeFailed'), 'error');
    dispatch(healthSlice.actions.acknowledged());
  }, [writeFailed, toast, t, dispatch]);

  return signedIn ? <SignedInWork /> : null;
}

import { router } from 'expo-router';
import { useEffect } from 'react';
import { onResume } from '@/core/network';
import { selectLearner, selectNow } from '../learner/selectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reminders } from './device-reminders';
import { reschedule } from './repository';

function useIsOn(): boolean {
  return useAppSelector((state) => state.reminders.choice === 'on');
}

/** Reschedules on opening, on sign-out, and when something that the schedule depends on changes. */
export function useSchedulingReminders(): void {
  const dispatch = useAppDispatch();
  const isOn = useIsOn();
  const inputs = useAppSelector((state) => {
    if (!isOn) return String(state.account.signedIn);
    const { activityHours, restChoices, streak, plan } = selectLearner(state);
    const { date, offset } = selectNow(state);
    const restDays = plan?.weeks.map(({ days }) => days.findIndex(({ kind }) => kind === 'rest'));
    const learned = [
      activityHours,
      restChoices,
      plan?.startDate,
      restDays,
      streak.dates[date]?.active,
    ];
    return JSON.stringify([date, offset, state.reminders.quiet, learned]);
  });
  useEffect(() => {
    const run = (): void => void dispatch(reschedule());
    run();
    return onResume(run);
  }, [dispatch, inputs]);
}

export function useOpeningTodayOnTap(): void {
  const isOn = useIsOn();
  useEffect(() => (isOn ? reminders.onTap(() => router.dismissTo('/')) : undefined), [isOn]);
}

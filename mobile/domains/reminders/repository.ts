import { firedToday, planReminders } from '@career/rules/reminders/plan';
import { selectLearner, selectNow } from '../learner/selectors';
import type { AppThunk } from '../store/store';
import { reminders } from './device-reminders';
import { remindersSlice } from './model';

const { actions } = remindersSlice;

/** Runs take turns, or one would cancel the other's reminders halfway. */
let lastRun = Promise.resolve();

function replaceSchedule(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isOn = (): boolean => getState().account.signedIn && getState().reminders.choice === 'on';
    await reminders.cancelAll();
    const isAllowed = isOn() && (await reminders.hasPermission());
    const state = getState();
    if (!state.account.signedIn) return;

    const now = selectNow(state);
    const { quiet, booked } = state.reminders;
    const planned = isAllowed ? planReminders(selectLearner(state), now, quiet, booked) : [];
    dispatch(
      actions.booked({
        booked: [...firedToday(booked, now), ...planned],
        isDenied: isOn() && !isAllowed,
      }),
    );
    for (const { date, hour } of planned) await reminders.schedule(date, hour);
  };
}

/** Makes the phone's schedule match the store. Signed out or turned off, that empties it. */
export function reschedule(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    lastRun = lastRun
      .then(() => dispatch(replaceSchedule()))
      .catch(() => {
        if (getState().account.signedIn) dispatch(actions.failed());
      });
    return lastRun;
  };
}

/** A refusal leaves them on, so that allowing them in the phone's settings is enough. */
export function turnRemindersOn(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // `reschedule` reads the outcome, and reports a refusal or a failure.
    await reminders.requestPermission().catch(() => false);
    dispatch(actions.chosen('on'));
    await dispatch(reschedule());
  };
}

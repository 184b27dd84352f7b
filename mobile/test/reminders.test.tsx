import { newLearner } from '@career/rules/learner/state';
import { markDate } from '@career/rules/streak/streak';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Provider } from 'react-redux';
import { reminders } from '@/domains/reminders/device-reminders';
import { useOpeningTodayOnTap, useSchedulingReminders } from '@/domains/reminders/hooks';
import { createMemoryReminders } from '@/domains/reminders/memory-reminders';
import { remindersSlice } from '@/domains/reminders/model';
import { ReminderSettings } from '@/domains/reminders/ReminderSettings';
import { wiped } from '@/domains/store/wipe';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));
jest.mock('expo-notifications', () => {
  const pending = new Map();
  const getPermissionsAsync = jest.fn();
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync,
    requestPermissionsAsync: getPermissionsAsync,
    scheduleNotificationAsync: async (request) => pending.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => undefined,
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
  };
});

const TODAY = '2099-01-06';
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const hoursOn = async (date) =>
  (await reminders.getScheduled()).filter((one) => one.date === date).map(({ hour }) => hour);

function App() {
  useSchedulingReminders();
  useOpeningTodayOnTap();
  return <ReminderSettings />;
}

async function turnOn(granted) {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  const store = configureStore({
    reducer: {
      reminders: remindersSlice.reducer,
      account: (state = { signedIn: true }, action) =>
        wiped.match(action) ? { signedIn: false } : state,
      clock: (state = { at: Date.parse(`${TODAY}T06:00Z`), offset: 0 }) => state,
      outbox: (state = { events: [] }) => state,
      ledger: (state = { snapshot: newLearner() }, action) => action.ledger ?? state,
    },
  });
  render(
    <Provider store={store}>
      <App />
    </Provider>,
  );
  fireEvent.press(screen.getByRole('switch'));
  await settle();
  return async (action) => {
    act(() => void store.dispatch(action));
    await settle();
  };
}

test('9. Reminders', async () => {
  const dispatch = await turnOn(true);
  expect(await reminders.getScheduled()).toHaveLength(28);
  expect(await hoursOn(TODAY)).toEqual([8, 19]);

  const snapshot = newLearner();
  markDate(snapshot, TODAY).active = true;
  await dispatch({ type: 'completed', ledger: { snapshot } });
  expect(await hoursOn(TODAY)).toEqual([]);
  expect(await hoursOn('2099-01-07')).toEqual([8, 19]);

  await dispatch(wiped());
  expect(await reminders.getScheduled()).toEqual([]);
});

test('turning them off empties the schedule', async () => {
  await turnOn(true);
  fireEvent.press(screen.getByRole('switch'));
  await settle();
  expect(await reminders.getScheduled()).toEqual([]);
});

test('a denial shows a banner and schedules nothing', async () => {
  await turnOn(false);
  expect(screen.getByText('Notifications are off')).toBeTruthy();
  expect(await reminders.getScheduled()).toEqual([]);
});

test('a tap opens Today', async () => {
  await turnOn(true);
  (Notifications.addNotificationResponseReceivedListener as jest.Mock).mock.lastCall[0]();
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('the in-memory version refuses a third on one date', async () => {
  const memory = createMemoryReminders();
  for (const hour of [8, 8, 19]) await memory.schedule(TODAY, hour);
  await expect(memory.schedule(TODAY, 21)).rejects.toThrow('already has 2');
  expect(await memory.getScheduled()).toHaveLength(2);
});

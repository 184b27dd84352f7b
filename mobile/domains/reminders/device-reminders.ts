import type * as ExpoNotifications from 'expo-notifications';
import { t } from '@/core/i18n';
import type { Reminders } from './reminders';

const CHANNEL = 'reminders';

/** Loaded on first use, since importing it reaches for native modules. */
function notifications(): typeof ExpoNotifications {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-notifications') as typeof ExpoNotifications;
}

export const reminders: Reminders = {
  delivers: true,
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists. On iOS this call does nothing.
    await notifications().setNotificationChannelAsync(CHANNEL, {
      name: t('reminders.title'),
      importance: notifications().AndroidImportance.DEFAULT,
    });
    return (await notifications().requestPermissionsAsync()).granted;
  },
  hasPermission: async () => (await notifications().getPermissionsAsync()).granted,
  async schedule(date, hour) {
    const due = new Date(`${date}T${String(hour).padStart(2, '0')}:00:00`);
    // The phone's clock can be ahead of the one that the plan was made by.
    if (due.getTime() <= Date.now()) return;
    await notifications().scheduleNotificationAsync({
      identifier: `${date}/${hour}`,
      content: { title: t('reminders.notificationTitle'), body: t('reminders.notificationText') },
      trigger: {
        type: notifications().SchedulableTriggerInputTypes.DATE,
        date: due,
        channelId: CHANNEL,
      },
    });
  },
  cancelAll: async () => notifications().cancelAllScheduledNotificationsAsync(),
  async getScheduled() {
    const requests = await notifications().getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => {
      const [date = '', hour] = identifier.split('/');
      return { date, hour: Number(hour) };
    });
  },
  onTap(listener) {
    const tapped = (): void => {
      notifications().clearLastNotificationResponse();
      listener();
    };
    if (notifications().getLastNotificationResponse()) tapped();
    const subscription = notifications().addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
  },
};

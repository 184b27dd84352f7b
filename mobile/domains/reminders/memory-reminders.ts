import { MAX_REMINDERS_PER_DATE, type Reminder } from '@career/rules/reminders/plan';
import type { Reminders } from './reminders';

export function createMemoryReminders(): Reminders {
  let scheduled: Reminder[] = [];
  return {
    delivers: false,
    requestPermission: async () => true,
    hasPermission: async () => true,
    async schedule(date, hour) {
      const sameDate = scheduled.filter((reminder) => reminder.date === date);
      if (sameDate.some((reminder) => reminder.hour === hour)) return;
      if (sameDate.length >= MAX_REMINDERS_PER_DATE) {
        throw new Error(`${date} already has ${MAX_REMINDERS_PER_DATE} reminders`);
      }
      scheduled.push({ date, hour });
    },
    async cancelAll() {
      scheduled = [];
    },
    getScheduled: async () => [...scheduled],
    onTap: () => () => undefined,
  };
}

import { createMemoryReminders } from './memory-reminders';
import type { Reminders } from './reminders';

export const reminders: Reminders = createMemoryReminders();

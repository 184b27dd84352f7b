import type { Reminder } from '@career/rules/reminders/plan';
import type { LocalDate } from '@career/rules/time/date';

export interface Reminders {
  /** False where reminders are only listed, and never shown. */
  readonly delivers: boolean;
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  schedule(date: LocalDate, hour: number): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduled(): Promise<Reminder[]>;
  /** Also hears the tap that launched the app. Returns what stops the listening. */
  onTap(listener: () => void): () => void;
}

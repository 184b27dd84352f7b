import { requireOptionalNativeModule } from 'expo';
import type { WidgetDay } from './model';

/** iOS moves along the timeline by itself, also with the app closed. */
export async function showOnWidgets(days: WidgetDay[]): Promise<void> {
  // Expo Go lacks the module, and importing the library there throws.
  if (!requireOptionalNativeModule('ExpoWidgets')) return;
  const { appleWidget } = await import('./apple-widget');
  appleWidget.updateTimeline(days.map((day) => ({ date: new Date(day.from), props: day })));
}

export function startWidgets(): void {}

import type { WidgetDay } from './model';

/** The web has no Home Screen. The `.ios` and `.android` twins draw the widgets. */
export async function showOnWidgets(_days: WidgetDay[]): Promise<void> {}

export function startWidgets(): void {}

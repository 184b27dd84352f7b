import { NativeModules, TurboModuleRegistry } from 'react-native';
import type { WidgetDay } from './model';

/** Expo Go lacks the module, and importing the library there throws. */
function hasWidgets(): boolean {
  return Boolean(TurboModuleRegistry.get('AndroidWidget') ?? NativeModules.AndroidWidget);
}

export async function showOnWidgets(days: WidgetDay[]): Promise<void> {
  if (hasWidgets()) await (await import('./android-widget')).storeAndDraw(days);
}

/** Android wakes this code with the app closed, so it is called from the entry file. */
export function startWidgets(): void {
  if (hasWidgets()) void import('./android-widget').then(({ drawOnRequest }) => drawOnRequest());
}

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppProviders } from '@/domains/shell/AppProviders';
import { ScreenStack } from '@/domains/shell/ScreenStack';

export { CrashScreen as ErrorBoundary } from '@/domains/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <ScreenStack />
    </AppProviders>
  );
}

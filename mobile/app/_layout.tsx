import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ToastProvider } from '@/components/Toast';
import { useFontsReady } from '@/core/fonts';
import { useTheme } from '@/tokens/theme';

export default function RootLayout(): ReactElement | null {
  const { ground } = useTheme();
  if (!useFontsReady()) return null;
  return (
    <ToastProvider>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
    </ToastProvider>
  );
}

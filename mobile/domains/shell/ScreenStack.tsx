import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '@/tokens/theme';

export function ScreenStack(): ReactElement {
  const { ground } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
  );
}

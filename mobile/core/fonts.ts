import { isRunningInExpoGo } from 'expo';
import { useFonts } from 'expo-font';
import { face } from '@/tokens/type-scale';

const FILES = {
  [face.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [face.semiBold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [face.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};

/** Store builds embed the fonts; Expo Go and the web load them. A failure leaves the system font. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null || !(isRunningInExpoGo() || process.env.EXPO_OS === 'web');
}

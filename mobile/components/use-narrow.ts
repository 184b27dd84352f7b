import { useWindowDimensions } from 'react-native';
import { size } from '@/tokens/measures';

/** True on a small phone or with large text, where things side by side should stack. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < size.narrowScreen;
}

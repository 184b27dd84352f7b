import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { duration } from '@/tokens/measures';

function clampShare(share: number): number {
  return Math.min(1, Math.max(0, share || 0));
}

/** Eases towards a share from 0 to 1. Reanimated skips the easing under Reduce Motion. */
export function useFill(share: number): SharedValue<number> {
  const fill = useSharedValue(0);
  useEffect(() => {
    fill.set(
      withTiming(clampShare(share), { duration: duration.fill, easing: Easing.out(Easing.cubic) }),
    );
  }, [fill, share]);
  return fill;
}

export function progressProps(share: number, label: string): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampShare(share) * 100),
  };
}

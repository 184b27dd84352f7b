import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { corner, size } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { themedStyles, useTheme } from '@/tokens/theme';
import { progressProps, useFill } from './use-fill';

interface MeterProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function Meter({ value, label, tone = 'accent' }: MeterProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].strong;
  const fill = useFill(value);
  const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View {...progressProps(value, label)} style={styles.track}>
      <Animated.View style={[styles.bar, { backgroundColor }, width]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: corner.pill,
    backgroundColor: theme.hairline,
    overflow: 'hidden',
  },
  bar: { height: size.meter, borderRadius: corner.pill },
}));

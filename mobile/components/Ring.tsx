import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { size as sizes, space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { useTheme } from '@/tokens/theme';
import { progressProps, useFill } from './use-fill';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCLE = { cx: 50, cy: 50, r: 46.5, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
/** The ring grows with the text in it, as far as the smallest phone allows. */
const MAX_GROWTH = 1.5;

interface RingProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  size?: number;
  children?: ReactNode;
}

export function Ring({
  value,
  label,
  tone = 'accent',
  size = sizes.ring,
  children,
}: RingProps): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const side = size * Math.min(Math.max(fontScale, 1), MAX_GROWTH);
  const fill = useFill(value);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fill.get()) }));
  return (
    <View {...progressProps(value, label)} style={[styles.ring, { width: side, height: side }]}>
      <View style={styles.drawing}>
        <Svg width={side} height={side} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={theme.well} />
          {value > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={theme.tones[tone].strong}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arc}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', padding: space.sm },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});

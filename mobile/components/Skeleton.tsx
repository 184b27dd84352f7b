import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { alpha, corner, duration, size, space } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

/** The outline of some cards while they load. */
export function Skeleton({ label, rows = 3 }: { label: string; rows?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(alpha.faded, { duration: duration.pulse }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={label}
      style={[styles.cards, pulse]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row>
            <View style={styles.tile} />
            <Stack gap="sm" grow>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  cards: { gap: space.md },
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: corner.tile,
    backgroundColor: theme.hairline,
  },
  line: {
    width: '80%',
    height: space.md,
    borderRadius: corner.pill,
    backgroundColor: theme.hairline,
  },
  short: { width: '45%' },
}));

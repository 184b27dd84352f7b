import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, stroke, type Space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { themedStyles, useTheme } from '@/tokens/theme';
import { Touch } from './Touch';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  gap?: Space;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
  /** Read out in place of a pressable card's own text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  tone,
  gap = 'md',
  onPress,
  label,
  style,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = tone && { backgroundColor: tones[tone].soft, borderColor: tones[tone].soft };
  const look = [styles.card, tint, { gap: space[gap] }, style];
  return onPress ? (
    <Touch onPress={onPress} aria-label={label} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: stroke.hairline,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
}));

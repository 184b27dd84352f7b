import type { ReactElement } from 'react';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { alpha, size } from '@/tokens/measures';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const TARGET = { minHeight: size.target, minWidth: size.target };
const PRESSED = { opacity: alpha.pressed };

/** The base of every control: a role, a thumb-sized target, a pressed look and a light haptic. */
export function Touch({
  onPress,
  role = 'button',
  disabled,
  style,
  ...rest
}: TouchProps): ReactElement {
  const press = (): void => {
    // A phone without a haptic engine rejects, which must not fail the press.
    if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress();
  };
  // react-native-web answers the space bar on buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [TARGET, style, pressed && PRESSED]}
      {...(Platform.OS === 'web' ? ({ onKeyDown } as object) : null)}
      {...rest}
    />
  );
}

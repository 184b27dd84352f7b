import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/tokens/measures';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

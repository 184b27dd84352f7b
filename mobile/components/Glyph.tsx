import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes } from '@/tokens/measures';
import { useTheme } from '@/tokens/theme';
import type { Icon } from './icons';
import { inkColour, type Ink } from './ink';

interface GlyphProps {
  icon: Icon;
  tone?: Ink;
  size?: number;
}

/** An icon beside words that say the same, so screen readers skip it. */
export function Glyph({ icon: Shape, tone = 'ink', size = sizes.icon }: GlyphProps): ReactElement {
  const color = inkColour(useTheme(), tone);
  return (
    <View aria-hidden>
      <Shape color={color} size={size} />
    </View>
  );
}

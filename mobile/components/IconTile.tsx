import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, size as sizes } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { useTheme } from '@/tokens/theme';
import { Glyph } from './Glyph';
import type { Icon } from './icons';

const SHAPES = {
  small: { side: sizes.tileSmall, glyph: sizes.iconSmall, borderRadius: corner.pill },
  medium: { side: sizes.tile, glyph: sizes.icon, borderRadius: corner.tile },
  large: { side: sizes.tileLarge, glyph: sizes.iconLarge, borderRadius: corner.card },
};

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: keyof typeof SHAPES;
  /** For a tile on a tinted card, where a soft one would vanish. */
  solid?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 'medium',
  solid,
}: IconTileProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  const { side, glyph, borderRadius } = SHAPES[size];
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius,
        backgroundColor: solid ? strong : soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph icon={icon} tone={solid ? 'onStrong' : tone} size={glyph} />
    </View>
  );
}

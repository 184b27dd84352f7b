import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/tokens/theme';
import { typeScale, type TypeVariant } from '@/tokens/type-scale';
import { inkColour, type Ink } from './ink';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
  /** The heading level, where the variant's own is wrong; 0 for no heading. */
  level?: 0 | 1 | 2 | 3;
}

const HEADING_LEVELS: Partial<Record<TypeVariant, number>> = { title: 1, headline: 2, heading: 2 };

/** Text that is large already grows less, as it does in the system's own apps. */
const MAX_GROWTH: Partial<Record<TypeVariant, number>> = { figure: 1.3, title: 1.5 };

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = inkColour(useTheme(), tone);
  const headingLevel = level ?? HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(headingLevel ? { role: 'heading', 'aria-level': headingLevel } : null)}
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[typeScale[variant], { color, textAlign: align, flexShrink: 1 }, style]}
      {...rest}
    />
  );
}

import type { Tone } from '@/tokens/palette';
import type { Theme } from '@/tokens/theme';

/** A colour that text and icons may take. */
export type Ink = Tone | 'ink' | 'muted' | 'onStrong';

export function inkColour(theme: Theme, ink: Ink): string {
  return ink === 'ink' || ink === 'muted' || ink === 'onStrong'
    ? theme[ink]
    : theme.tones[ink].strong;
}

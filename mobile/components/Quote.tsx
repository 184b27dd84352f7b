import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, stroke } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { useTheme } from '@/tokens/theme';
import { Text } from './Text';

interface QuoteProps {
  text: string;
  caption?: string;
  tone?: Tone;
}

export function Quote({ text, caption, tone }: QuoteProps): ReactElement {
  const theme = useTheme();
  const borderLeftColor = tone ? theme.tones[tone].strong : theme.hairline;
  return (
    <View
      style={{
        borderLeftColor,
        borderLeftWidth: stroke.quote,
        paddingLeft: space.md,
        gap: space.xxs,
      }}
    >
      {caption ? (
        <Text variant="tag" tone="muted">
          {caption}
        </Text>
      ) : null}
      <Text variant="small" selectable>
        {text}
      </Text>
    </View>
  );
}

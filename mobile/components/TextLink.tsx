import type { ReactElement } from 'react';
import type { Tone } from '@/tokens/palette';
import type { Action } from './action';
import { Text } from './Text';
import { Touch } from './Touch';

export function TextLink({
  label,
  onPress,
  tone = 'accent',
}: Action & { tone?: Tone }): ReactElement {
  return (
    <Touch onPress={onPress} style={{ justifyContent: 'center', flexShrink: 1 }}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touch>
  );
}

import type { ReactElement } from 'react';
import { space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import type { Action } from './action';
import { Button } from './Button';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface PlaceholderProps {
  icon: Icon;
  title: string;
  text: string;
  tone?: Tone;
  action?: Action & { loading?: boolean };
}

/** Stands where content is empty or failed, and says what to do next. */
export function Placeholder({ icon, title, text, tone, action }: PlaceholderProps): ReactElement {
  return (
    <Stack
      gap="lg"
      align="center"
      style={{ paddingVertical: space.xxl, paddingHorizontal: space.lg }}
    >
      <IconTile icon={icon} tone={tone} size="large" />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {text}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactElement {
  return (
    <Row align="flex-start">
      <Stack gap="xs" grow>
        <Text variant="title">{title}</Text>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Stack>
      {trailing}
    </Row>
  );
}

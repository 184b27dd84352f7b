import type { ReactElement, ReactNode } from 'react';
import type { Action } from './action';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap={action ? 'xxs' : 'md'}>
      <Row justify="space-between">
        <Text variant="heading">{title}</Text>
        {action && <TextLink {...action} />}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}

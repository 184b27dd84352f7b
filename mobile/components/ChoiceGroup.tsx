import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';

export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {children}
    </Stack>
  );
}

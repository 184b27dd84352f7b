import { type ReactElement, type ReactNode, useState } from 'react';
import { Card } from './Card';
import { ListRow } from './ListRow';
import type { Emblem } from './topic-icons';

interface DisclosureProps extends Emblem {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A card that opens in place. */
export function Disclosure({ children, ...row }: DisclosureProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card>
      <ListRow {...row} expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && children}
    </Card>
  );
}

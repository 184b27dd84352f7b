import type { ReactElement, ReactNode } from 'react';
import { size } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { Glyph } from './Glyph';
import { ChevronDownIcon, ChevronRightIcon, ChevronUpIcon, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';
import { useNarrow } from './use-narrow';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Puts the icon's tile after the text, as on a timeline's cards. */
  iconAtEnd?: boolean;
  /** A badge or a value. It moves under the text where room is short. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Read out in place of a pressable row's own text. */
  label?: string;
  chevron?: boolean;
  /** For a row that opens and closes in place. */
  expanded?: boolean;
  /** Shown under the row, outside its button. */
  children?: ReactNode;
  testID?: string;
}

function chevronFor(expanded: boolean | undefined): Icon {
  if (expanded === undefined) return ChevronRightIcon;
  return expanded ? ChevronUpIcon : ChevronDownIcon;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  iconAtEnd,
  trailing,
  onPress,
  label,
  chevron = onPress !== undefined,
  expanded,
  children,
  testID,
}: ListRowProps): ReactElement {
  const narrow = useNarrow();
  const tile = icon && <IconTile icon={icon} tone={tone} />;
  const line = (
    <Row>
      {!iconAtEnd && tile}
      <Stack gap="xxs" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {narrow && trailing}
      </Stack>
      {!narrow && trailing}
      {iconAtEnd && tile}
      {chevron && <Glyph icon={chevronFor(expanded)} tone="muted" size={size.iconSmall} />}
    </Row>
  );
  return (
    <Stack testID={onPress ? undefined : testID}>
      {onPress ? (
        <Touch
          onPress={onPress}
          aria-label={label}
          aria-expanded={expanded}
          testID={testID}
          style={{ justifyContent: 'center' }}
        >
          {line}
        </Touch>
      ) : (
        line
      )}
      {children}
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { Card } from './Card';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useNarrow } from './use-narrow';

export interface Count {
  label: string;
  value: string | number;
  tone?: Tone;
  icon?: Icon;
}

export function CountTiles({ counts }: { counts: readonly Count[] }): ReactElement {
  const narrow = useNarrow();
  return (
    <Row gap="sm" align="stretch" wrap={narrow}>
      {counts.map(({ label, value, tone, icon }) => (
        <Card key={label} style={[styles.tile, narrow && styles.half]}>
          <Stack accessible gap="xs" align="center">
            {icon && <IconTile icon={icon} tone={tone} size="small" />}
            <Text variant="headline" level={0} tone={tone} align="center">
              {value}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {label}
            </Text>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
  half: { flexBasis: '40%' },
});

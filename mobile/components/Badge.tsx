import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, size, space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { useTheme } from '@/tokens/theme';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].soft;
  // The outer row keeps the badge as narrow as its text in a stretching column.
  return (
    <Row style={styles.shrink}>
      <Row gap="xs" style={[styles.badge, styles.shrink, { backgroundColor }]}>
        {icon && <Glyph icon={icon} tone={tone} size={size.iconSmall} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  badge: { borderRadius: corner.tile, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

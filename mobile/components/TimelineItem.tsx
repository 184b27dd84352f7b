import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, size, space, stroke } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import { themedStyles, useTheme } from '@/tokens/theme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useNarrow } from './use-narrow';

interface TimelineItemProps {
  label: string;
  sublabel?: string;
  tone?: Tone;
  last?: boolean;
  children: ReactNode;
}

/** Items go in a stack with no gap, so that their lines join. */
export function TimelineItem({
  label,
  sublabel,
  tone = 'accent',
  last,
  children,
}: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].strong;
  const narrow = useNarrow();
  const labels = (
    <>
      <Text variant="tag">{label}</Text>
      {sublabel ? (
        <Text variant="caption" tone="muted">
          {sublabel}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row gap="sm" align="stretch">
      {!narrow && <View style={styles.labels}>{labels}</View>}
      <View style={[styles.rail, !narrow && styles.railLowered]}>
        <View style={[styles.dot, { backgroundColor }]} />
        {!last && <View style={[styles.line, !narrow && styles.lineToNextDot]} />}
      </View>
      <Stack grow gap="sm" style={!last && styles.spaced}>
        {narrow && (
          <Row gap="xs" wrap>
            {labels}
          </Row>
        )}
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  labels: { width: size.timelineLabel, paddingTop: space.lg },
  rail: { alignItems: 'center', marginRight: space.xs },
  railLowered: { paddingTop: space.lg },
  dot: { width: size.dot, height: size.dot, marginVertical: space.xs, borderRadius: corner.pill },
  line: { flex: 1, width: stroke.hairline, backgroundColor: theme.hairline },
  lineToNextDot: { marginBottom: -space.lg },
  spaced: { paddingBottom: space.md },
}));

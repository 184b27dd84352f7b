import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface FilterPillsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

export function FilterPills<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scroll,
}: FilterPillsProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scroll ? styles.line : styles.wrap]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="label" tone={chosen ? 'accent' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  bleed: { marginHorizontal: -space.lg, flexGrow: 0, flexShrink: 0 },
  target: { paddingVertical: space.xs, maxWidth: '100%' },
  pill: {
    minHeight: size.pill,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    borderWidth: stroke.hairline,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  chosen: { backgroundColor: theme.tones.accent.soft, borderColor: theme.tones.accent.strong },
}));

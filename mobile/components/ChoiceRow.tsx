import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles, useTheme } from '@/tokens/theme';
import { Glyph } from './Glyph';
import { CircleCheckIcon, CircleMinusIcon, CircleXIcon } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

const VERDICTS = {
  right: { tone: 'success', icon: CircleCheckIcon },
  partial: { tone: 'warning', icon: CircleMinusIcon },
  wrong: { tone: 'danger', icon: CircleXIcon },
  dimmed: undefined,
} as const;
export type ChoiceResult = keyof typeof VERDICTS;

interface ChoiceRowProps {
  title: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Shows how the choice turned out, and locks it. */
  result?: ChoiceResult;
  /** The result in words, so that colour is not its only sign. */
  resultLabel?: string;
  trailing?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function ChoiceRow({
  title,
  description,
  selected,
  disabled,
  result,
  resultLabel,
  trailing,
  children,
  ...rest
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const verdict = result && VERDICTS[result];
  const tone = verdict?.tone ?? (selected && !result ? 'accent' : undefined);
  const tint = tone && { borderColor: tones[tone].strong, backgroundColor: tones[tone].soft };
  return (
    <View style={[styles.card, tint]}>
      <Touch
        role="radio"
        aria-checked={selected}
        disabled={disabled || result !== undefined}
        style={styles.choice}
        {...rest}
      >
        {verdict ? (
          <Glyph icon={verdict.icon} tone={verdict.tone} size={size.mark} />
        ) : (
          <View style={[styles.radio, selected && styles.radioOn, result && styles.radioSpent]}>
            {selected && <View style={styles.dot} />}
          </View>
        )}
        <Stack gap="xxs" grow>
          <Text
            variant={description ? 'strong' : 'body'}
            tone={result === 'dimmed' ? 'muted' : 'ink'}
          >
            {title}
          </Text>
          {description ? (
            <Text variant="small" tone="muted">
              {description}
            </Text>
          ) : null}
          {resultLabel ? (
            <Text variant="label" tone={verdict?.tone ?? 'muted'}>
              {resultLabel}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Touch>
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    borderRadius: corner.card,
    borderWidth: stroke.hairline,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
  },
  radio: {
    width: size.icon,
    height: size.icon,
    margin: (size.mark - size.icon) / 2,
    borderRadius: corner.pill,
    borderWidth: stroke.bold,
    borderColor: theme.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radioOn: { borderColor: theme.tones.accent.strong },
  radioSpent: { borderColor: theme.hairline },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: corner.pill,
    backgroundColor: theme.tones.accent.strong,
  },
  below: {
    gap: space.sm,
    marginTop: -space.sm,
    paddingLeft: space.lg + size.mark + space.md,
    paddingRight: space.lg,
    paddingBottom: space.lg,
  },
}));

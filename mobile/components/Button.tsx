import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { alpha, size, space, stroke } from '@/tokens/measures';
import { themedStyles, useTheme } from '@/tokens/theme';
import type { Action } from './action';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { inkColour } from './ink';
import { Text } from './Text';
import { Touch } from './Touch';

const INKS = {
  primary: 'onStrong',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'onStrong',
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof INKS;
  icon?: Icon;
  loading?: boolean;
  disabled?: boolean;
  /** For a button inside a row or a card's corner. */
  compact?: boolean;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const ink = INKS[variant];
  return (
    <Touch
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.pill, styles[variant], compact && styles.compact, disabled && styles.disabled]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={inkColour(theme, ink)} />
      ) : (
        icon && <Glyph icon={icon} tone={ink} size={compact ? size.iconSmall : size.icon} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} align="center">
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: size.button / 2,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg },
  primary: { backgroundColor: theme.tones.accent.strong },
  secondary: {
    backgroundColor: theme.well,
    borderWidth: stroke.hairline,
    borderColor: theme.hairline,
  },
  quiet: {},
  danger: { backgroundColor: theme.tones.danger.strong },
  disabled: { opacity: alpha.faded },
}));

import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { alpha, space } from '@/tokens/measures';
import { useTheme } from '@/tokens/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ToggleProps } from './toggle-props';
import { Touch } from './Touch';

export function SwitchRow({
  label,
  description,
  checked,
  onChange,
  ...rest
}: ToggleProps): ReactElement {
  const theme = useTheme();
  const webThumb = Platform.OS === 'web' ? { activeThumbColor: theme.thumb } : null;
  return (
    <Touch
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, rest.disabled && styles.disabled]}
      {...rest}
    >
      <Stack gap="xxs" grow>
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      {/* The whole row is the control; the system's switch only shows its state. */}
      <View
        aria-hidden
        style={styles.picture}
        {...(Platform.OS === 'web' ? { inert: true } : null)}
      >
        <Switch
          value={checked}
          thumbColor={theme.thumb}
          trackColor={{ false: theme.outline, true: theme.tones.accent.strong }}
          {...webThumb}
        />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { pointerEvents: 'none' },
  disabled: { opacity: alpha.faded },
});

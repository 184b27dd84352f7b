import type { ReactElement } from 'react';
import { View } from 'react-native';
import { alpha, corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Glyph } from './Glyph';
import { CheckIcon } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ToggleProps } from './toggle-props';
import { Touch } from './Touch';

export function CheckboxRow({
  label,
  description,
  checked,
  onChange,
  ...rest
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, rest.disabled && styles.disabled]}
      {...rest}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Glyph icon={CheckIcon} tone="onStrong" size={size.iconSmall} />}
      </View>
      <Stack gap="xxs" grow>
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: size.mark,
    height: size.mark,
    borderRadius: corner.small,
    borderWidth: stroke.bold,
    borderColor: theme.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: theme.tones.success.strong, borderColor: theme.tones.success.strong },
  disabled: { opacity: alpha.faded },
}));

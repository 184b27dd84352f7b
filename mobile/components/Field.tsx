import { useId, useState, type Ref, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles, useTheme } from '@/tokens/theme';
import { typeScale } from '@/tokens/type-scale';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** Takes the `field` of react-hook-form's Controller as it is. */
interface FieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  counter?: string;
  disabled?: boolean;
  name?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  onChange,
  onBlur,
  hint,
  error,
  counter,
  disabled,
  name: _name,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }}
        readOnly={disabled}
        placeholderTextColor={theme.muted}
        onChangeText={(text) => onChange(text)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          input.multiline && styles.area,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...input}
      />
      {note || counter ? (
        <Row align="flex-start">
          <Stack grow id={noteId}>
            {error ? (
              <Text variant="small" tone="danger" role="alert" aria-live="polite">
                {error}
              </Text>
            ) : (
              <Text variant="small" tone="muted">
                {hint}
              </Text>
            )}
          </Stack>
          {counter ? (
            <Text variant="small" tone="muted">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  // No line height: iOS would push a single line off centre.
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: theme.ink,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.tile,
    borderWidth: stroke.hairline,
    borderColor: theme.outline,
    backgroundColor: theme.card,
    outlineColor: theme.tones.accent.strong,
  },
  // Past its greatest height the text scrolls inside, so a long paste never buries the form.
  area: {
    lineHeight: typeScale.body.lineHeight,
    minHeight: size.textArea,
    maxHeight: 2 * size.textArea,
    textAlignVertical: 'top',
  },
  focused: { borderColor: theme.tones.accent.strong },
  invalid: { borderColor: theme.tones.danger.strong },
}));

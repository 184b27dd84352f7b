import type { ReactElement } from 'react';
import Slider from '@react-native-community/slider';
import { size } from '@/tokens/measures';
import { useTheme } from '@/tokens/theme';
import { MinusIcon, PlusIcon } from './icons';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface StepperSliderProps {
  label: string;
  value: number;
  /** The value with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
}

export function StepperSlider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  decreaseLabel,
  increaseLabel,
}: StepperSliderProps): ReactElement {
  const theme = useTheme();
  const accent = theme.tones.accent.strong;
  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        <Text variant="strong" tone="accent" aria-live="polite">
          {valueText}
        </Text>
      </Row>
      <Row>
        <RoundButton
          icon={MinusIcon}
          label={decreaseLabel}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={(next) => onChange(next)}
          tapToSeek
          minimumTrackTintColor={accent}
          maximumTrackTintColor={theme.hairline}
          thumbTintColor={accent}
          style={{ flex: 1, height: size.target }}
        />
        <RoundButton
          icon={PlusIcon}
          label={increaseLabel}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Stack>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Field } from '@/components/Field';
import { Meter } from '@/components/Meter';
import { Ring } from '@/components/Ring';
import { Screen } from '@/components/Screen';
import { StepperSlider } from '@/components/StepperSlider';
import { SwitchRow } from '@/components/SwitchRow';
import { ToastProvider, useToast } from '@/components/Toast';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
}));

beforeEach(() => jest.useFakeTimers());

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a button works though its haptic fails, and rests while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  press('button', 'Save');
  expect(impactAsync).toHaveBeenCalledWith('light');
  screen.rerender(<Button label="Save" onPress={onPress} loading />);
  press('button', 'Save');
  expect(screen.getByRole('button')).toBeBusy();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a choice locks once it shows its result', () => {
  const onPress = jest.fn();
  render(<ChoiceRow title="Ask" selected result="right" resultLabel="Best" onPress={onPress} />);
  press('radio', 'Best');
  expect(screen.getByRole('radio')).toBeChecked();
  expect(onPress).not.toHaveBeenCalled();
});

test('a switch row is one control', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Reminders" checked onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch'));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a stepper stays inside its range', () => {
  const onChange = jest.fn();
  render(
    <StepperSlider
      label="Time"
      value={10}
      valueText="10 minutes"
      min={10}
      max={12}
      step={5}
      onChange={onChange}
      decreaseLabel="Less"
      increaseLabel="More"
    />,
  );
  press('button', 'Less');
  press('button', 'More');
  expect(onChange.mock.calls).toEqual([[12]]);
});

test.each([
  [0.62, 62],
  [1.4, 100],
  [-1, 0],
  [NaN, 0],
])('a ring and a meter read %p as %p', (value, now) => {
  render(
    <Screen title="Progress">
      <Ring value={value} label="Fit" />
      <Meter value={value} label="Recall" />
    </Screen>,
  );
  expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
  expect(screen.getAllByRole('progressbar', { value: { now } })).toHaveLength(2);
});

test('a field shows its form’s error and keeps the text', async () => {
  const resolver = zodResolver(z.object({ role: z.string().check(z.minLength(3, 'Too short')) }));
  function Form() {
    const { control } = useForm({ resolver, mode: 'onChange', defaultValues: { role: '' } });
    return (
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <Field {...field} label="Role" error={fieldState.error?.message} />
        )}
      />
    );
  }
  render(<Form />);
  fireEvent.changeText(screen.getByLabelText('Role'), 'PM');
  expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
  expect(screen.getByLabelText('Role')).toHaveDisplayValue('PM');
});

test('a dialog confirms, and cannot be left while it works', () => {
  const confirm = { label: 'Delete', onPress: jest.fn() };
  const cancel = { label: 'Keep', onPress: jest.fn() };
  const dialog = { visible: true, title: 'Delete it?', text: 'For good.', confirm, cancel };
  render(<ConfirmDialog {...dialog} />);
  press('button', 'Delete');
  screen.rerender(<ConfirmDialog {...dialog} loading />);
  press('button', 'Keep');
  fireEvent(screen.getByText('For good.'), 'requestClose');
  expect(confirm.onPress).toHaveBeenCalledTimes(1);
  expect(cancel.onPress).not.toHaveBeenCalled();
});

test('a toast comes, goes and can come again', () => {
  function Trigger() {
    const toast = useToast();
    return <Button label="Upload" onPress={() => toast('Too large', 'error')} />;
  }
  render(
    <ToastProvider>
      <Trigger />
    </ToastProvider>,
  );
  for (let round = 0; round < 2; round++) {
    press('button', 'Upload');
    expect(screen.getByRole('alert')).toHaveTextContent('Too large');
    act(() => jest.advanceTimersByTime(6000));
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByRole('alert')).toBeNull();
  }
});

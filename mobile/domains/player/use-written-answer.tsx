import { MAX_ANSWER_LENGTH } from '@career/rules/content/item';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { useAppDispatch } from '../store/hooks';
import { playerSlice, type Session, type Step } from './model';

interface WrittenAnswerOptions {
  session: Session;
  step: Step;
  label: string;
  hint?: string;
  /** There is one try, so a slip of the thumb must not spend it. */
  minWords: number;
  isSending: boolean;
  onSubmit(text: string): void;
}

/** The text box of a rewrite or a roleplay turn. Every keystroke is kept with the session. */
export function useWrittenAnswer({
  session,
  step,
  label,
  hint,
  minWords,
  isSending,
  onSubmit,
}: WrittenAnswerOptions): {
  field: ReactElement;
  submit(): void;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: step.draft } });
  const isCleared = step.draft === '';
  useEffect(() => {
    if (isCleared) reset({ text: '' });
  }, [isCleared, reset]);

  const field = (
    <Controller
      control={control}
      name="text"
      rules={{
        validate: (text) => (text.match(/\S+/g)?.length ?? 0) >= minWords || t('player.tooShort'),
      }}
      render={({ field: input, fieldState }) => (
        <Field
          {...input}
          multiline
          label={label}
          hint={hint}
          disabled={isSending}
          maxLength={MAX_ANSWER_LENGTH}
          counter={t('player.counter', { used: input.value.length, max: MAX_ANSWER_LENGTH })}
          error={fieldState.error?.message}
          onChange={(draft) => {
            input.onChange(draft);
            dispatch(
              playerSlice.actions.stepChanged({
                key: session.key,
                attemptId: step.attemptId,
                change: { draft },
              }),
            );
          }}
        />
      )}
    />
  );
  return { field, submit: () => void handleSubmit(({ text }) => onSubmit(text.trim()))() };
}

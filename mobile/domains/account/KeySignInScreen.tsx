import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { hasStatus } from '@/core/api-error';
import { FailureNotice } from '../shell/FailureNotice';
import { useTask } from '../store/hooks';
import { signIn } from './repository';

export function KeySignInScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { key: '' } });
  const task = useTask(signIn, {
    onError: (error) =>
      hasStatus(error, 401) && form.setError('key', { message: t('account.keyUnknown') }),
  });
  const submit = form.handleSubmit(({ key }) => task.mutate({ with: 'typedKey', key }));
  return (
    <Screen
      bar={{ back: { label: t('common.back'), onPress: onBack } }}
      title={t('account.keyTitle')}
      subtitle={t('account.keyWhere')}
      footer={<Button label={t('account.signIn')} loading={task.isPending} onPress={submit} />}
    >
      <Controller
        control={form.control}
        name="key"
        rules={{ validate: (key) => key.trim() !== '' || t('account.keyMissing') }}
        render={({ field, fieldState }) => (
          <Field
            {...field}
            label={t('account.keyTitle')}
            error={fieldState.error?.message}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={200}
            onSubmitEditing={() => void submit()}
          />
        )}
      />
      {!hasStatus(task.error, 401) && <FailureNotice error={task.error} onRetry={submit} />}
    </Screen>
  );
}

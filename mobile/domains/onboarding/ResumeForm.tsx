import { RESUME_LIMITS } from '@career/rules/files/problem';
import { checkResumeText } from '@career/rules/files/text';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ClipboardPasteIcon, FileTextIcon, UploadIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { useToast } from '@/components/Toast';
import { isOffline } from '@/core/api-error';
import { pickFile } from '@/core/pick-file';
import { FailureNotice } from '../shell/FailureNotice';
import type { ResumeDraft } from './model';
import { readResumeFile } from './repository';

export interface ResumeFormState {
  form: UseFormReturn<{ text: string }>;
  isBoxOpen: boolean;
  setBoxOpen(isOpen: boolean): void;
  /** Runs `onValid` if the text can be analysed, and opens the box at the fault if not. */
  submit(onValid: () => void): void;
}

function problemWith(text: string): string | true {
  try {
    checkResumeText(text);
    return true;
  } catch (error) {
    return (error as Error).message;
  }
}

export function useResumeForm(resume: ResumeDraft): ResumeFormState {
  const form = useForm({ defaultValues: { text: resume.text } });
  const [isBoxOpen, setBoxOpen] = useState(resume.fileName === null && resume.text !== '');
  const submit = (onValid: () => void): void =>
    void form.handleSubmit(onValid, () => setBoxOpen(true))();
  return { form, isBoxOpen, setBoxOpen, submit };
}

interface ResumeFormProps extends ResumeFormState {
  resume: ResumeDraft;
  onChange(resume: ResumeDraft): void;
}

/** Upload or paste. A file's text lands in the same box, where it can be checked and edited. */
export function ResumeForm({
  resume,
  onChange,
  form,
  isBoxOpen,
  setBoxOpen,
}: ResumeFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const upload = useMutation({
    mutationFn: async () => {
      const file = await pickFile();
      if (!file) return null;
      return readResumeFile(file).finally(() => file.discard());
    },
    onSuccess(read) {
      if (!read) return;
      form.reset({ text: read.text });
      onChange(read);
    },
    onError(error) {
      if (isOffline(error)) return;
      toast(error.message, 'error');
      setBoxOpen(true);
    },
  });
  const characters = resume.text.length.toLocaleString();
  return (
    <Stack>
      <Card gap="lg">
        <ListRow
          icon={resume.fileName ? FileTextIcon : UploadIcon}
          tone={resume.fileName ? 'success' : 'accent'}
          title={resume.fileName ?? t('onboarding.fileTitle')}
          subtitle={
            resume.fileName ? t('onboarding.fileRead', { characters }) : t('onboarding.fileKinds')
          }
        />
        <Button
          variant="secondary"
          label={t(resume.fileName ? 'onboarding.uploadAnother' : 'onboarding.upload')}
          loading={upload.isPending}
          onPress={() => upload.mutate()}
        />
      </Card>
      {isOffline(upload.error) && (
        <FailureNotice error={upload.error} onRetry={() => upload.mutate()} />
      )}
      <Controller
        control={form.control}
        name="text"
        rules={{ validate: problemWith }}
        render={({ field, fieldState }) => (
          <Card gap="lg">
            <ListRow
              icon={ClipboardPasteIcon}
              tone="violet"
              title={t(resume.fileName ? 'onboarding.checkText' : 'onboarding.paste')}
              subtitle={t(resume.fileName ? 'onboarding.checkTextHint' : 'onboarding.pasteHint')}
              expanded={isBoxOpen}
              onPress={() => setBoxOpen(!isBoxOpen)}
            />
            {isBoxOpen && (
              <Field
                {...field}
                multiline
                label={t('onboarding.textLabel')}
                hint={t('onboarding.textLength', {
                  min: RESUME_LIMITS.minCharacters,
                  max: RESUME_LIMITS.maxCharacters.toLocaleString(),
                })}
                counter={characters}
                error={fieldState.error?.message}
                onChange={(text) => {
                  field.onChange(text);
                  onChange({ source: 'paste', text, fileName: null });
                }}
              />
            )}
          </Card>
        )}
      />
    </Stack>
  );
}

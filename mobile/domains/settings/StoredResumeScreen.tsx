import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { instantDate } from '@/core/format';
import { usePlannedLearner } from '../learner/hooks';
import { changeDraft } from '../onboarding/model';
import { fetchStoredResume } from '../onboarding/repository';
import { Awaited } from '../shell/Awaited';
import { backBar } from '../shell/back-bar';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function StoredResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { resumeId } = usePlannedLearner().report;
  const hasDraft = useAppSelector((state) => state.draft.newResume.text !== '');
  const query = useQuery({ queryKey: ['resume', resumeId], queryFn: fetchStoredResume, gcTime: 0 });
  const resume = query.data?.resume;
  const update = (): void => {
    if (resume && !hasDraft)
      dispatch(changeDraft({ newResume: { source: 'paste', text: resume.text, fileName: null } }));
    router.navigate('/reassess');
  };
  return (
    <Screen
      bar={backBar()}
      title={t('settings.resume.title')}
      subtitle={
        resume
          ? t('settings.resume.added', { date: instantDate(Date.parse(resume.uploadedAt)) })
          : undefined
      }
      footer={<Button label={t('settings.resume.update')} onPress={update} />}
    >
      {resume ? (
        <Card>
          <Text variant="small" selectable>
            {resume.text}
          </Text>
        </Card>
      ) : (
        <Awaited isLoading={query.isFetching} error={query.error} retry={query.refetch} />
      )}
    </Screen>
  );
}

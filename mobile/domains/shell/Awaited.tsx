import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '@/components/Skeleton';
import type { Fetching } from '../content/hooks';
import { FailureNotice } from './FailureNotice';

/** Stands where fetched content will be: a skeleton, then Retry if it has not come. */
export function Awaited({ isLoading, error, retry }: Fetching): ReactElement {
  const { t } = useTranslation();
  if (isLoading) return <Skeleton label={t('common.loading')} />;
  return <FailureNotice error={error ?? new Error(t('common.unavailable'))} onRetry={retry} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleAlertIcon, WifiOffIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { isOffline } from '@/core/api-error';

interface FailureNoticeProps {
  error: Error | null;
  onRetry: () => void;
  /** What the failure left untouched. */
  reassurance?: string;
}

export function FailureNotice({
  error,
  onRetry,
  reassurance,
}: FailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const offline = isOffline(error);
  return (
    <Notice
      urgent
      tone={offline ? 'warning' : 'danger'}
      icon={offline ? WifiOffIcon : CircleAlertIcon}
      title={t(offline ? 'common.offlineTitle' : 'common.failedTitle')}
      text={[error.message, reassurance].filter(Boolean).join(' ')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

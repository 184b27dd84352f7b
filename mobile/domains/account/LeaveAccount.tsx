import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { LogOutIcon, TrashIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { FailureNotice } from '../shell/FailureNotice';
import { selectHasUnsyncedWork } from '../learner/selectors';
import { useAppSelector, useTask } from '../store/hooks';
import { deleteAccount, signOut } from './repository';

/** Signing out and deleting, each behind a question that says what would be lost. */
export function LeaveAccount(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const hasUnsynced = useAppSelector(selectHasUnsyncedWork);
  const isKeySaved = useAppSelector((state) => state.account.key === 'saved');
  const leaving = useTask(signOut);
  const deleting = useTask(deleteAccount);
  const cancel = {
    label: t('common.cancel'),
    onPress() {
      setAsking(null);
      deleting.reset();
    },
  };
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon={LogOutIcon}
        label={t('settings.signOut')}
        onPress={() => setAsking('signOut')}
      />
      <Button
        variant="secondary"
        icon={TrashIcon}
        label={t('settings.delete')}
        onPress={() => setAsking('delete')}
      />
      <ConfirmDialog
        visible={asking === 'signOut'}
        danger={hasUnsynced || !isKeySaved}
        loading={leaving.isPending}
        title={t('settings.signOutTitle')}
        text={t('settings.signOutText')}
        confirm={{ label: t('settings.signOut'), onPress: () => leaving.mutate() }}
        cancel={cancel}
      >
        {!isKeySaved && <Notice tone="warning" text={t('settings.signOutUnsavedKey')} />}
        {hasUnsynced && <Notice tone="warning" text={t('settings.signOutUnsynced')} />}
      </ConfirmDialog>
      <ConfirmDialog
        danger
        visible={asking === 'delete'}
        loading={deleting.isPending}
        title={t('settings.deleteTitle')}
        text={t('settings.deleteText')}
        confirm={{ label: t('settings.deleteConfirm'), onPress: () => deleting.mutate() }}
        cancel={cancel}
      >
        <FailureNotice
          error={deleting.error}
          onRetry={() => deleting.mutate()}
          reassurance={t('settings.deleteFailed')}
        />
      </ConfirmDialog>
    </Stack>
  );
}

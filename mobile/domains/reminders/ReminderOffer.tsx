import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BellIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reminders } from './device-reminders';
import { remindersSlice } from './model';
import { turnRemindersOn } from './repository';

export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isUnasked = useAppSelector((state) => state.reminders.choice === 'unasked');
  if (!isUnasked || !reminders.delivers) return null;
  return (
    <Notice
      icon={BellIcon}
      title={t('reminders.offerTitle')}
      text={t('reminders.toggleText')}
      action={{
        label: t('reminders.offerAccept'),
        onPress: () => void dispatch(turnRemindersOn()),
      }}
      dismiss={{
        label: t('common.dismiss'),
        onPress: () => dispatch(remindersSlice.actions.chosen('off')),
      }}
    />
  );
}

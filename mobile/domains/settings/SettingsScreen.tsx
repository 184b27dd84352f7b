import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadIcon, KeyRoundIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { LeaveAccount } from '../account/LeaveAccount';
import { exportData } from '../account/repository';
import { SubscriptionRows } from '../billing/SubscriptionRows';
import { PlanLinks } from '../plan/PlanLinks';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppSelector, useTask } from '../store/hooks';
import { MinutesSetting, RestDaySetting } from './RoutineSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isKeySaved = useAppSelector((state) => state.account.key === 'saved');
  const coach = useAppSelector((state) => state.ledger.server?.coach ?? 'built-in');
  const exporting = useTask(exportData);
  return (
    <Screen bar={backBar()} title={t('settings.title')}>
      <Section title={t('settings.subscription')}>
        <SubscriptionRows />
      </Section>
      <Section title={t('settings.routine')}>
        <RestDaySetting />
        <MinutesSetting />
      </Section>
      <ReminderSettings />
      <PlanLinks />
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            icon={KeyRoundIcon}
            tone={isKeySaved ? 'neutral' : 'warning'}
            title={t('account.keyTitle')}
            subtitle={t(isKeySaved ? 'settings.keyIsSaved' : 'settings.keyUnsaved')}
            onPress={() => router.navigate('/settings/account-key')}
          />
          <ListRow
            icon={DownloadIcon}
            tone="neutral"
            title={t('settings.export')}
            subtitle={t(exporting.isPending ? 'settings.exporting' : 'settings.exportText')}
            chevron={false}
            onPress={() => exporting.mutate()}
          />
        </RowGroup>
        <FailureNotice error={exporting.error} onRetry={() => exporting.mutate()} />
        <LeaveAccount />
      </Section>
      <Text variant="caption" tone="muted" align="center">
        {t('settings.about', { coach: t(`common.coaches.${coach}`) })}
      </Text>
    </Screen>
  );
}

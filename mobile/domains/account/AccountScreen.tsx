import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { backBar } from '../shell/back-bar';
import { LeaveAccount } from './LeaveAccount';

/** For a learner with no plan yet, who has no Settings to leave or delete from. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      bar={backBar('/onboarding')}
      title={t('settings.account')}
      subtitle={t('settings.leaveText')}
    >
      <LeaveAccount />
    </Screen>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { TriangleAlertIcon } from '@/components/icons';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { t } from '@/core/i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title={t('common.appName')}>
      <Placeholder
        icon={TriangleAlertIcon}
        tone="warning"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

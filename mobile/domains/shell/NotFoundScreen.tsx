import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompassIcon, type Icon } from '@/components/icons';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { closeBar } from './back-bar';

interface NotFoundScreenProps {
  title?: string;
  text?: string;
  icon?: Icon;
}

export function NotFoundScreen({
  title,
  text,
  icon = CompassIcon,
}: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bar={{ ...closeBar(), title: t('common.appName') }}>
      <Placeholder
        icon={icon}
        title={title ?? t('common.notFoundTitle')}
        text={text ?? t('common.notFoundText')}
        action={{ label: t('common.toToday'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

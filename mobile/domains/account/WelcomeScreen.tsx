import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import logo from '@/assets/images/splash.png';
import { Button } from '@/components/Button';
import { CalendarDaysIcon, FileTextIcon, TrendingUpIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { hasStatus } from '@/core/api-error';
import { size, space } from '@/tokens/measures';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppSelector, useTask } from '../store/hooks';
import { KeySignInScreen } from './KeySignInScreen';
import { signIn } from './repository';

const PROMISES = [
  { key: 'gaps', icon: FileTextIcon, tone: 'accent' },
  { key: 'plan', icon: CalendarDaysIcon, tone: 'violet' },
  { key: 'score', icon: TrendingUpIcon, tone: 'success' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { signedIn, userId } = useAppSelector((state) => state.account);
  const [typesKey, setTypesKey] = useState(false);
  const [isGone, setIsGone] = useState(false);
  const task = useTask(signIn, { onError: (error) => hasStatus(error, 401) && setIsGone(true) });
  if (signedIn) return <Redirect href="/" />;
  if (typesKey) return <KeySignInScreen onBack={() => setTypesKey(false)} />;

  const start = (): void => task.mutate({ with: isGone ? 'newAccount' : 'keptKey' });
  return (
    <Screen
      gap="xxl"
      footer={
        <>
          {!hasStatus(task.error, 401) && <FailureNotice error={task.error} onRetry={start} />}
          {isGone && <Notice tone="warning" urgent text={t('account.gone')} />}
          {userId !== null && !isGone && <Notice text={t('account.expired')} />}
          <Button
            label={t(isGone ? 'account.startNew' : 'account.signIn')}
            loading={task.isPending}
            onPress={start}
          />
          <Button variant="quiet" label={t('account.haveKey')} onPress={() => setTypesKey(true)} />
        </>
      }
    >
      <Stack gap="lg" style={styles.opening}>
        <Image source={logo} style={styles.logo} alt="" aria-hidden />
        <Text variant="title">{t('account.headline')}</Text>
        <Text tone="muted">{t('account.lead')}</Text>
      </Stack>
      <Stack gap="lg">
        {PROMISES.map(({ key, ...emblem }) => (
          <ListRow
            key={key}
            {...emblem}
            title={t(`account.promises.${key}.title`)}
            subtitle={t(`account.promises.${key}.text`)}
          />
        ))}
      </Stack>
      <Text variant="small" tone="muted">
        {t('account.noPassword')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { paddingTop: space.xxl },
  logo: { width: size.tileLarge, height: size.tileLarge },
});

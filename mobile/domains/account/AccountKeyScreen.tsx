import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { CopyIcon } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { backBar } from '../shell/back-bar';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { accountSlice } from './model';
import { readAccountKey } from './repository';

export function AccountKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector((state) => state.account.key === 'saved');
  const { data: key } = useQuery({ queryKey: ['accountKey'], queryFn: readAccountKey, gcTime: 0 });
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(key ?? '').catch(() => false);
    toast(t(copied ? 'account.keyCopied' : 'account.keyNotCopied'), copied ? 'success' : 'error');
  };
  return (
    <Screen bar={backBar()} title={t('account.keyTitle')} subtitle={t('account.keyWhy')}>
      <Card tone="accent" gap="lg">
        <Text variant="heading" level={0} align="center" selectable testID="account-key">
          {key}
        </Text>
        <Button icon={CopyIcon} label={t('account.copyKey')} disabled={!key} onPress={copy} />
      </Card>
      <Text tone="muted">{t('account.keyCare')}</Text>
      <Card>
        <CheckboxRow
          label={t('account.keySaved')}
          checked={isSaved}
          onChange={(saved) => dispatch(accountSlice.actions.keyMarked(saved ? 'saved' : 'asked'))}
        />
      </Card>
    </Screen>
  );
}

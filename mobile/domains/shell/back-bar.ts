import type { Href } from 'expo-router';
import type { ScreenBarProps } from '@/components/ScreenBar';
import { t } from '@/core/i18n';
import { goBack } from '@/core/navigation';

export function backBar(fallback?: Href): ScreenBarProps {
  return { back: { label: t('common.back'), onPress: () => goBack(fallback) } };
}

export function closeBar(): ScreenBarProps {
  return { close: { label: t('common.close'), onPress: () => goBack() } };
}

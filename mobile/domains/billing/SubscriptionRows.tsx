import { trialDaysLeft } from '@career/rules/access/tier';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CrownIcon, RefreshCwIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { instantDate, instantTime } from '@/core/format';
import { useLearner, useNow, useTier } from '../learner/hooks';
import { useRestore } from './hooks';

export function SubscriptionRows(): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const { at } = useNow();
  const tier = useTier();
  const { restore } = useRestore();
  const { trialEndsAt, subscription } = learner.entitlement;
  const standing = (): { title: string; subtitle: string } => {
    if (tier === 'pro' && subscription) {
      const offer = t(`billing.offers.${subscription.offerId}`);
      return {
        title: t('billing.tiers.pro'),
        subtitle: t('billing.proUntil', { offer, date: instantDate(subscription.until) }),
      };
    }
    if (tier === 'trial' && trialEndsAt) {
      return {
        title: t('billing.daysLeft', { count: trialDaysLeft(learner, at) }),
        subtitle: t('billing.trialUntil', { time: instantTime(trialEndsAt) }),
      };
    }
    return { title: t('billing.tiers.free'), subtitle: t('billing.freeText') };
  };
  return (
    <RowGroup>
      <ListRow
        testID="subscription"
        icon={CrownIcon}
        tone="violet"
        {...standing()}
        onPress={() => router.navigate('/paywall')}
      />
      <ListRow
        icon={RefreshCwIcon}
        tone="neutral"
        title={t('billing.restore')}
        chevron={false}
        onPress={restore}
      />
    </RowGroup>
  );
}

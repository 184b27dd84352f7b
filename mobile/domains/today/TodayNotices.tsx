import { paidUntil } from '@career/rules/access/tier';
import { recapNotice, recapOnOffer } from '@career/rules/score/recap';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartNoAxesColumnIcon, CloudOffIcon, CrownIcon, KeyRoundIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { isOffline } from '@/core/api-error';
import { accountSlice } from '../account/model';
import { useSyncQuery } from '../learner/background';
import { useNow, usePlannedLearner, useRecord, useTier } from '../learner/hooks';
import { ledgerSlice } from '../learner/model';
import { selectHasUnsyncedWork } from '../learner/selectors';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Each is shown until it is opened or dismissed, and only one at a time. */
export function OneTimeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const record = useRecord();
  const learner = usePlannedLearner();
  const { date } = useNow();
  const tier = useTier();
  const isKeyUnasked = useAppSelector((state) => state.account.key === 'unasked');
  const controls = (label: string, href: Href, markSeen: () => void): object => ({
    dismiss: { label: t('common.dismiss'), onPress: markSeen },
    action: {
      label,
      onPress() {
        markSeen();
        router.navigate(href);
      },
    },
  });
  const seen = (notice: string) => (): void => record({ type: 'notice_seen', notice });

  const endedAt = paidUntil(learner);
  if (tier === 'free' && endedAt > 0 && !learner.seenNotices.includes(`ended:${endedAt}`)) {
    return (
      <Notice
        tone="violet"
        icon={CrownIcon}
        title={t(
          `billing.endedTitle.${endedAt === learner.entitlement.trialEndsAt ? 'trial' : 'pro'}`,
        )}
        text={t('billing.endedText')}
        {...controls(t('billing.seePro'), '/paywall', seen(`ended:${endedAt}`))}
      />
    );
  }
  const week = recapOnOffer(learner, date);
  if (week) {
    return (
      <Notice
        icon={ChartNoAxesColumnIcon}
        title={t('today.recapTitle', { week })}
        text={t('today.recapText')}
        {...controls(t('today.recapOpen'), `/recap/${week}`, seen(recapNotice(learner.plan, week)))}
      />
    );
  }
  if (!learner.lastFinished) return null;
  if (!isKeyUnasked) return <ReminderOffer />;
  return (
    <Notice
      icon={KeyRoundIcon}
      title={t('today.keyTitle')}
      text={t('today.keyText')}
      {...controls(t('today.keyOpen'), '/settings/account-key', () =>
        dispatch(accountSlice.actions.keyMarked('asked')),
      )}
    />
  );
}

export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { error } = useSyncQuery();
  const rejected = useAppSelector((state) => state.ledger.rejected);
  const hasUnsynced = useAppSelector(selectHasUnsyncedWork);
  if (rejected.length > 0) {
    return (
      <Notice
        tone="warning"
        title={t('today.rejectedTitle', { count: rejected.length })}
        text={[...new Set(rejected.map(({ message }) => message))].join(' ')}
        dismiss={{
          label: t('common.dismiss'),
          onPress: () => dispatch(ledgerSlice.actions.rejectionsSeen()),
        }}
      />
    );
  }
  return hasUnsynced && isOffline(error) ? (
    <Notice tone="neutral" icon={CloudOffIcon} text={t('today.unsynced')} />
  ) : null;
}

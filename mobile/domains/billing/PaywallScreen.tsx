import { access } from '@career/rules/access/access';
import { mayStartTrial } from '@career/rules/access/tier';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { goBack, type Playable, playerHref } from '@/core/navigation';
import { useNow, usePlannedLearner, useTier } from '../learner/hooks';
import { closeBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { useTask } from '../store/hooks';
import { formatPrice } from './billing';
import { useOffers, useRestore } from './hooks';
import { type Choice, OfferChoice } from './OfferChoice';
import { PaywallPitch } from './PaywallPitch';
import { buy, deliverWaitingPurchase, startTrial } from './repository';
import { TestCheckout } from './TestCheckout';
import { TierTable } from './TierTable';

const TOAST_KINDS = {
  purchased: 'success',
  failed: 'error',
  cancelled: 'info',
  pending: 'info',
} as const;

function useTappedTarget(): Playable | null {
  const { lesson, booster } = useLocalSearchParams<{ lesson?: string; booster?: string }>();
  if (lesson) return { kind: 'lesson', lessonId: String(lesson) };
  return booster ? { kind: 'booster', boosterId: String(booster) } : null;
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const learner = usePlannedLearner();
  const now = useNow();
  const tier = useTier();
  const target = useTappedTarget();
  const offers = useOffers();
  const restoring = useRestore();
  const [picked, setPicked] = useState<Choice>();
  const [isCheckingOut, setCheckingOut] = useState(false);
  const trial = useTask(startTrial, {
    onSuccess() {
      toast(t('billing.trialStarted'), 'success');
      if (!target) goBack();
    },
  });
  const purchase = useTask(buy, {
    onSuccess(status) {
      toast(t(`billing.results.${status}`), TOAST_KINDS[status]);
      if (status === 'purchased' && !target) goBack();
    },
  });
  const delivery = useTask(deliverWaitingPurchase, { onSuccess: purchase.reset });

  const verdict = target && access(learner, target, now);
  // However it came to open (a trial, a purchase, a restore), the learner lands in what they tapped.
  if (target && verdict?.allowed && tier !== 'free') return <Redirect href={playerHref(target)} />;

  const current = tier === 'pro' ? (learner.entitlement.subscription?.offerId ?? null) : null;
  const offersTrial = tier === 'free' && mayStartTrial(learner);
  const choices: Choice[] = [
    ...(offersTrial ? (['trial'] as const) : []),
    ...(offers ?? []).map(({ id }) => id).filter((id) => id !== current),
  ];
  const choice = choices.find((one) => one === picked) ?? choices[0];
  const offer = offers?.find(({ id }) => id === choice);
  return (
    <Screen
      testID="paywall"
      bar={{ ...closeBar(), title: t('billing.bar') }}
      footer={
        <>
          <FailureNotice error={trial.error} onRetry={trial.mutate} />
          <FailureNotice
            error={purchase.error}
            onRetry={delivery.mutate}
            reassurance={t('billing.purchaseKept')}
          />
          {choice === 'trial' && (
            <Button
              label={t('billing.startTrial')}
              loading={trial.isPending}
              onPress={trial.mutate}
            />
          )}
          {offer && (
            <Button
              label={t(current ? 'billing.switchPlan' : 'billing.subscribe', {
                price: formatPrice(offer.price, offer.currency),
              })}
              loading={purchase.isPending || delivery.isPending}
              onPress={() => setCheckingOut(true)}
            />
          )}
          <Button
            variant="quiet"
            label={t(tier === 'free' ? 'billing.stayFree' : 'billing.notNow')}
            onPress={() => goBack()}
          />
        </>
      }
    >
      <PaywallPitch
        lock={target && verdict && !verdict.allowed ? { target, refusal: verdict } : null}
      />
      <TierTable />
      <Stack>
        {offers && choice && (
          <OfferChoice
            offers={offers}
            offersTrial={offersTrial}
            current={current}
            value={choice}
            onChange={setPicked}
          />
        )}
        {offers && !choice && <Notice text={t('billing.nothingOnSale')} />}
        {offers && offers.length > 0 && (
          <Text variant="small" tone="muted" align="center">
            {t('billing.testOnly')}
          </Text>
        )}
        <Button
          variant="secondary"
          label={t('billing.restore')}
          loading={restoring.isPending}
          onPress={restoring.restore}
        />
      </Stack>
      {isCheckingOut && offer && (
        <TestCheckout
          offer={offer}
          replacesPlan={current !== null}
          onAnswer={(answer) => {
            setCheckingOut(false);
            purchase.mutate({ offerId: offer.id, answer });
          }}
        />
      )}
    </Screen>
  );
}

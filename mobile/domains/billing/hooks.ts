import { MINUTE_MS } from '@career/rules/time/date';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/Toast';
import { useAppDispatch, useAppSelector, useTask } from '../store/hooks';
import type { Offer } from './billing';
import { deliverWaitingPurchase, fetchOffers, restorePurchases } from './repository';

function useSells(): boolean {
  return useAppSelector((state) => state.ledger.server?.testPurchases ?? false);
}

export function useOffers(): Offer[] | undefined {
  const dispatch = useAppDispatch();
  return useQuery({ queryKey: ['offers', useSells()], queryFn: () => dispatch(fetchOffers()) })
    .data;
}

export function useDeliveringPurchases(): void {
  const dispatch = useAppDispatch();
  useQuery({
    queryKey: ['waitingPurchase'],
    queryFn: () => dispatch(deliverWaitingPurchase()).then(() => null),
    enabled: useSells(),
    refetchInterval: MINUTE_MS / 4,
  });
}

export function useRestore(): { restore: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, isPending } = useTask(restorePurchases, {
    onSuccess: (isPro) =>
      toast(t(isPro ? 'billing.restored' : 'billing.nothingToRestore'), isPro ? 'success' : 'info'),
    onError: (error) => toast(error.message, 'error'),
  });
  return { restore: () => mutate(), isPending };
}

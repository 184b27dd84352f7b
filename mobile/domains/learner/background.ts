import { paidUntil } from '@career/rules/access/tier';
import { MINUTE_MS } from '@career/rules/time/date';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onResume } from '@/core/network';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { noteTheDay, sync } from './repository';
import { selectLearner } from './selectors';

/** Long enough to send an answer and the finish that follows it together. */
const SEND_AFTER_MS = 800;
const RETRY_EVERY_MS = 15_000;
const REFRESH_EVERY_MS = 5 * MINUTE_MS;

/** Moves the app's clock on each minute, so at midnight, and at the instant that a trial ends. */
export function useTicking(): void {
  const dispatch = useAppDispatch();
  const at = useAppSelector((state) => state.clock.at);
  const endsAt = useAppSelector((state) => paidUntil(selectLearner(state)));
  useEffect(() => {
    const tick = (): void => dispatch(noteTheDay());
    const untilMinute = MINUTE_MS - (at % MINUTE_MS);
    // An interval, since a clock that was set back leaves `at` as it is.
    const timer = setInterval(tick, endsAt > at ? Math.min(untilMinute, endsAt - at) : untilMinute);
    const stop = onResume(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [dispatch, at, endsAt]);
}

/** Syncs at launch, on coming back, and every so often. Every caller shares the one query. */
export function useSyncQuery(): UseQueryResult<null> {
  const dispatch = useAppDispatch();
  const isWaiting = useAppSelector((state) => state.outbox.events.length > 0);
  return useQuery({
    queryKey: ['sync'],
    queryFn: () => dispatch(sync()).then(() => null),
    refetchOnMount: false,
    refetchInterval: isWaiting ? RETRY_EVERY_MS : REFRESH_EVERY_MS,
  });
}

export function useSendingOutbox(): void {
  const { refetch } = useSyncQuery();
  const last = useAppSelector((state) => state.outbox.events.at(-1));
  useEffect(() => {
    if (!last) return undefined;
    const timer = setTimeout(() => void refetch(), SEND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [last, refetch]);
}

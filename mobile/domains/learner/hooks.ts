import { type Tier, tierAt } from '@career/rules/access/tier';
import type { PhoneAction } from '@career/rules/learner/events';
import type { Learner, PlannedLearner } from '@career/rules/learner/state';
import type { Moment } from '@career/rules/time/date';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { record } from './repository';
import { selectLearner, selectNow, selectPlannedLearner } from './selectors';

export function useLearner(): Learner {
  return useAppSelector(selectLearner);
}

export function usePlannedLearner(): PlannedLearner {
  return useAppSelector(selectPlannedLearner);
}

export function useNow(): Moment {
  return useAppSelector(selectNow);
}

export function useTier(): Tier {
  return useAppSelector((state) => tierAt(selectLearner(state), state.clock.at));
}

export function useRecord(): (action: PhoneAction) => void {
  const dispatch = useAppDispatch();
  return useCallback((action) => dispatch(record(action)), [dispatch]);
}

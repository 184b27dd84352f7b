import type { PhoneEvent } from '@career/rules/learner/events';
import { applyEvent } from '@career/rules/learner/fold';
import {
  hasPlan,
  type Learner,
  newLearner,
  type PlannedLearner,
} from '@career/rules/learner/state';
import { type Moment, momentAt } from '@career/rules/time/date';
import { createNextState, createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../store/store';

const NOBODY = newLearner();

/** By snapshot: the learner after the last event folded onto it, so that a tap folds just one more. */
const views = new WeakMap<Learner, { last: PhoneEvent; learner: Learner }>();

/** The server's last snapshot with the outbox folded on top. */
export function selectLearner({ ledger, outbox }: AppState): Learner {
  const { snapshot, throughSeq } = ledger;
  const last = outbox.events.at(-1);
  if (!snapshot || !last || last.seq <= throughSeq) return snapshot ?? NOBODY;
  const view = views.get(snapshot);
  if (view?.last === last) return view.learner;

  const start = view && outbox.events.includes(view.last) ? view : null;
  const pending = outbox.events.filter((event) => event.seq > (start?.last.seq ?? throughSeq));
  const learner = createNextState(start?.learner ?? snapshot, (draft) => {
    for (const event of pending) applyEvent(draft, event);
  });
  views.set(snapshot, { last, learner });
  return learner;
}

/** For screens under the plan's layout, which shows none of them without a plan. */
export function selectPlannedLearner(state: AppState): PlannedLearner {
  const learner = selectLearner(state);
  if (!hasPlan(learner)) throw new Error('This screen needs a plan');
  return learner;
}

export const selectNow: (state: AppState) => Moment = createSelector(
  [(state: AppState): number => state.clock.at, (state: AppState): number => state.clock.offset],
  momentAt,
);

export function selectHasUnsyncedWork({ outbox }: AppState): boolean {
  return outbox.events.some((event) => event.type !== 'app_opened');
}

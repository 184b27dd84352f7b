import { useEffect } from 'react';
import { showOnWidgets } from '@/widgets/show';
import { selectLearner, selectNow } from '../learner/selectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { widgetTimeline } from './timeline';

/** Waits for a pause, so that answering never pays for the widgets. */
const UPDATE_AFTER_MS = 500;

/** Keeps the widgets current, and clears them when nobody is signed in. */
export function useUpdatingWidgets(): void {
  const dispatch = useAppDispatch();
  const learner = useAppSelector((state) => (state.account.signedIn ? selectLearner(state) : null));
  const syllabus = useAppSelector((state) => state.catalog.syllabus);
  useEffect(() => {
    const timer = setTimeout(() => {
      const now = dispatch((_dispatch, getState) => selectNow(getState()));
      void showOnWidgets(widgetTimeline(learner, now, (id) => syllabus[id]?.title ?? ''));
    }, UPDATE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [learner, syllabus, dispatch]);
}

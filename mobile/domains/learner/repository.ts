import type { SyncReply } from '@career/rules/api/replies';
import { MAX_EVENTS_PER_SYNC } from '@career/rules/api/requests';
import { EVENT_VERSION, type PhoneAction } from '@career/rules/learner/events';
import { hasPlan } from '@career/rules/learner/state';
import { type Moment, momentAt } from '@career/rules/time/date';
import { api } from '@/core/api';
import { newId } from '@/core/new-id';
import type { AppThunk } from '../store/store';
import { clockSlice, outboxSlice, synced } from './model';
import { selectLearner, selectNow } from './selectors';

export function deviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const readClock = (): AppThunk<Moment> => (dispatch, getState) => {
  const offset = 0 - new Date().getTimezoneOffset();
  dispatch(clockSlice.actions.ticked({ deviceAt: Date.now(), offset }));
  return selectNow(getState());
};

/** Stamps what the learner did and queues it. The screen shows it at once; the server hears later. */
export const record =
  (action: PhoneAction, id = newId()): AppThunk =>
  (dispatch, getState, { flush }) => {
    const now = dispatch(readClock());
    const { outbox, ledger } = getState();
    // A sync may have set the clock back while events were waiting; they must stay in order.
    const at = Math.max(now.at, outbox.events.at(-1)?.at ?? 0);
    dispatch(
      outboxSlice.actions.queued({
        ...action,
        ...momentAt(at, now.offset),
        v: EVENT_VERSION,
        id,
        device: outbox.device ?? newId(),
        seq: Math.max(outbox.lastSeq, ledger.throughSeq) + 1,
      }),
    );
    // redux-persist would start writing a few ticks later, and the app may be closed by then.
    void flush();
  };

/** A new date or zone goes into the log: open weeks and lost dates are read from it. */
export const noteTheDay = (): AppThunk => (dispatch, getState) => {
  const { date, offset } = dispatch(readClock());
  const learner = selectLearner(getState());
  const isNew = date > (learner.latestDate ?? '') || offset !== learner.offset;
  if (getState().account.signedIn && hasPlan(learner) && isNew)
    dispatch(record({ type: 'app_opened' }));
};

/** Sends the whole outbox and takes the server's snapshot. Calls run one after another. */
export const sync = (): AppThunk<Promise<void>> => (dispatch, getState, services) => {
  const run = async (): Promise<void> => {
    let events;
    do {
      events = getState().outbox.events.slice(0, MAX_EVENTS_PER_SYNC);
      const reply = await api.post<SyncReply>('/sync', { timezone: deviceTimezone(), events });
      dispatch(synced({ ...reply, throughSeq: events.at(-1)?.seq ?? 0, deviceAt: Date.now() }));
    } while (events.length === MAX_EVENTS_PER_SYNC);
    dispatch(noteTheDay());
  };
  services.lastSync = services.lastSync.then(run, run);
  return services.lastSync;
};

/** Before a call whose answer depends on what the learner has done. */
export const sendOutbox = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().outbox.events.length > 0) await dispatch(sync());
};

/** For calls that write the server's own events: it hears the outbox first, and we its result. */
export const changeOnServer =
  <Reply>(url: string, body: object): AppThunk<Promise<Reply>> =>
  async (dispatch) => {
    await dispatch(sync());
    const reply = await api.post<Reply>(url, body);
    await dispatch(sync());
    return reply;
  };

import type { RejectedEvent, ServerInfo, SyncReply } from '@career/rules/api/replies';
import type { PhoneEvent } from '@career/rules/learner/events';
import type { Learner } from '@career/rules/learner/state';
import { createAction, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { resetOnWipe } from '../store/wipe';

/** `throughSeq` is the last of this phone's events that the reply's snapshot holds. */
export const synced = createAction<SyncReply & { throughSeq: number; deviceAt: number }>(
  'learner/synced',
);

interface Ledger {
  snapshot: Learner | null;
  /** Kept with the snapshot, so that a crash between two writes never folds an event twice. */
  throughSeq: number;
  server: ServerInfo | null;
  rejected: RejectedEvent[];
}

const EMPTY_LEDGER: Ledger = { snapshot: null, throughSeq: 0, server: null, rejected: [] };
const REJECTIONS_KEPT = 20;

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: EMPTY_LEDGER,
  reducers: {
    rejectionsSeen(ledger) {
      ledger.rejected = [];
    },
  },
  extraReducers(builder) {
    resetOnWipe(EMPTY_LEDGER)(builder);
    builder.addCase(synced, (ledger, { payload }) => {
      ledger.snapshot = freeze(payload.snapshot, true);
      ledger.throughSeq = Math.max(ledger.throughSeq, payload.throughSeq);
      ledger.server = payload.server;
      ledger.rejected = [...ledger.rejected, ...payload.rejected].slice(-REJECTIONS_KEPT);
    });
  },
});

interface Outbox {
  device: string | null;
  lastSeq: number;
  events: PhoneEvent[];
}

const EMPTY_OUTBOX: Outbox = { device: null, lastSeq: 0, events: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX,
  reducers: {
    queued(outbox, { payload: event }: PayloadAction<PhoneEvent>) {
      outbox.device = event.device;
      outbox.lastSeq = event.seq;
      outbox.events.push(event);
    },
  },
  extraReducers(builder) {
    resetOnWipe(EMPTY_OUTBOX)(builder);
    builder.addCase(synced, (outbox, { payload }) => {
      if (outbox.events.length === 0) return;
      outbox.events = outbox.events.filter((event) => event.seq > payload.throughSeq);
    });
  },
});

interface Clock {
  /** The latest instant seen. Only a sync moves it back, so a phone set back revives nothing. */
  at: number;
  offset: number;
  /** The server's clock less the phone's, at the last sync. */
  skew: number;
}

const UNSET_CLOCK: Clock = { at: 0, offset: 0, skew: 0 };

export const clockSlice = createSlice({
  name: 'clock',
  initialState: UNSET_CLOCK,
  reducers: {
    ticked(clock, { payload }: PayloadAction<{ deviceAt: number; offset: number }>) {
      clock.at = Math.max(clock.at, payload.deviceAt + clock.skew);
      clock.offset = payload.offset;
    },
  },
  extraReducers(builder) {
    resetOnWipe(UNSET_CLOCK)(builder);
    builder.addCase(synced, (clock, { payload }) => {
      clock.at = payload.now;
      clock.skew = payload.now - payload.deviceAt;
    });
  },
});

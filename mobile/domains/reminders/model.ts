import type { QuietHours, Reminder } from '@career/rules/reminders/plan';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetOnWipe } from '../store/wipe';

interface RemindersState {
  /** `unasked` until the learner answers the offer or uses the switch. */
  choice: 'unasked' | 'on' | 'off';
  quiet: QuietHours;
  /** What is scheduled, and what has fired today. */
  booked: Reminder[];
  problem: 'denied' | 'failed' | null;
}

const UNASKED: RemindersState = {
  choice: 'unasked',
  quiet: { from: 22, until: 7 },
  booked: [],
  problem: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: UNASKED,
  reducers: {
    chosen(state, { payload }: PayloadAction<'on' | 'off'>) {
      state.choice = payload;
    },
    quietHoursChosen(state, { payload }: PayloadAction<Partial<QuietHours>>) {
      Object.assign(state.quiet, payload);
    },
    booked(state, { payload }: PayloadAction<{ booked: Reminder[]; isDenied: boolean }>) {
      state.booked = payload.booked;
      state.problem = payload.isDenied ? 'denied' : null;
    },
    failed(state) {
      state.problem = 'failed';
    },
  },
  extraReducers: resetOnWipe(UNASKED),
});

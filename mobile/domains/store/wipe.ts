import { type ActionReducerMapBuilder, createAction } from '@reduxjs/toolkit';

export const wiped = createAction('store/wiped');

/** A slice's `extraReducers`: on sign-out and deletion it goes back to how it was installed. */
export function resetOnWipe<State>(
  initialState: State,
): (builder: ActionReducerMapBuilder<State>) => void {
  return (builder) => void builder.addCase(wiped, () => initialState as never);
}

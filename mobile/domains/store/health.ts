import { createSlice } from '@reduxjs/toolkit';

/** Not stored: it says that storing has failed. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: { writeFailed: false },
  reducers: {
    writeFailed: () => ({ writeFailed: true }),
    acknowledged: () => ({ writeFailed: false }),
  },
});

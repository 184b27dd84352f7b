import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetOnWipe } from '../store/wipe';

interface Account {
  /** Whose data this phone holds. It outlives a 401, and so does the outbox. */
  userId: string | null;
  signedIn: boolean;
  /** `asked` once the learner has been asked to save the key, `saved` once they say they have. */
  key: 'unasked' | 'asked' | 'saved';
  /** The last purchase on this device that the server has heard of. */
  deliveredPurchaseId: string | null;
}

const NO_ACCOUNT: Account = {
  userId: null,
  signedIn: false,
  key: 'unasked',
  deliveredPurchaseId: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: NO_ACCOUNT,
  reducers: {
    signedIn(account, { payload: userId }: PayloadAction<string>) {
      account.userId = userId;
      account.signedIn = true;
    },
    signedOut(account) {
      account.signedIn = false;
    },
    purchaseDelivered(account, { payload }: PayloadAction<string>) {
      account.deliveredPurchaseId = payload;
    },
    keyMarked(account, { payload }: PayloadAction<Account['key']>) {
      account.key = payload;
    },
  },
  extraReducers: resetOnWipe(NO_ACCOUNT),
});

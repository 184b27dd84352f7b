import type { SessionReply } from '@career/rules/api/replies';
import { api, setCredentials } from '@/core/api';
import { hasStatus } from '@/core/api-error';
import { getSecret, removeSecret, setSecret } from '@/core/secrets';
import { discardSharedFiles, shareJson } from '@/core/share-file';
import { forgetTestPurchases } from '../billing/local-billing';
import { deviceTimezone, noteTheDay, sendOutbox } from '../learner/repository';
import type { AppThunk } from '../store/store';
import { wiped } from '../store/wipe';
import { accountSlice } from './model';

const TOKEN = 'session-token';
const ACCOUNT_KEY = 'account-key';
const USER_ID = 'user-id';

export function readAccountKey(): Promise<string | null> {
  return getSecret(ACCOUNT_KEY);
}

const clearData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, flush }) => {
    dispatch(wiped());
    discardSharedFiles();
    await Promise.all([forgetTestPurchases(storage), flush()]);
  };

/** The account key and the outbox stay, so that signing in again loses nothing. */
const dropSession = (): AppThunk => (dispatch) => {
  setCredentials(null);
  dispatch(accountSlice.actions.signedOut());
  void removeSecret(TOKEN);
};

const enter =
  (token: string, userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // What another account left here must never be sent as this one's.
    if (getState().account.userId !== userId) await dispatch(clearData());
    setCredentials({ token, onRefused: () => dispatch(dropSession()) });
    dispatch(accountSlice.actions.signedIn(userId));
    dispatch(noteTheDay());
  };

/** At launch. It waits for no request: the first sync finds out whether the token still holds. */
export const restoreSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [token, userId] = await Promise.all([getSecret(TOKEN), getSecret(USER_ID)]);
  if (token && userId) await dispatch(enter(token, userId));
  else dispatch(dropSession());
};

export type SignIn = { with: 'keptKey' | 'newAccount' } | { with: 'typedKey'; key: string };

export const signIn =
  (how: SignIn): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const kept = how.with === 'keptKey' ? await readAccountKey() : null;
    const accountKey = how.with === 'typedKey' ? how.key.trim() : (kept ?? undefined);
    const session = await api.post<SessionReply>('/auth/session', {
      timezone: deviceTimezone(),
      accountKey,
    });
    await setSecret(ACCOUNT_KEY, session.accountKey ?? accountKey ?? '');
    await setSecret(USER_ID, session.userId);
    await setSecret(TOKEN, session.token);
    await dispatch(enter(session.token, session.userId));
    if (how.with === 'typedKey') dispatch(accountSlice.actions.keyMarked('saved'));
  };

const forgetAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  setCredentials(null);
  await Promise.all([TOKEN, ACCOUNT_KEY, USER_ID].map(removeSecret));
  await dispatch(clearData());
};

/** The learner has been warned of unsynced work, so being offline does not stop it. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(sendOutbox())
    .then(() => api.delete('/auth/session'))
    .catch(() => undefined);
  await dispatch(forgetAccount());
};

/** The phone is wiped only once the server has confirmed. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  try {
    await api.delete('/account').catch(async (error: unknown) => {
      if (!hasStatus(error, 401) || !(await readAccountKey())) throw error;
      // Either the token had lapsed, or the first try worked and its reply was lost: the key tells.
      await dispatch(signIn({ with: 'keptKey' }));
      await api.delete('/account');
    });
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
  }
  await dispatch(forgetAccount());
};

export const exportData = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(sendOutbox());
  const data = await api.get<object>('/account/export');
  await shareJson('career-skills-data.json', JSON.stringify(data, null, 2));
};

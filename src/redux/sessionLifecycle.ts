import { signOutUser, watchAuthUid } from '../services/auth';
import { clearAccountValues, readStoredValues } from '../services/storage';
import { api } from './api/api';
import { restoreSession, selectUid, switchAccount } from './slices/session';
import type { AppThunk } from './store';
import { defineStoredValue, selectStoredValue, updateStoredValue } from './storedValues';

const lastUid = defineStoredValue<string | null>('uid', null, 'device');
const isSignOutPending = defineStoredValue('isSignOutPending', false, 'device');

function applyAuthUid(uid: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (uid === selectUid(getState())) return;
    dispatch(switchAccount(uid));
    dispatch(api.util.resetApiState());
    await clearAccountValues();
    await dispatch(updateStoredValue(lastUid, () => uid));
  };
}

/**
 * Closes the account on the phone at once. Auth queues its own sign-out behind its start-up request,
 * so on a dead connection it finishes much later, or only after a restart.
 */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateStoredValue(isSignOutPending, () => true));
    await dispatch(applyAuthUid(null));
    await signOutUser();
    await dispatch(updateStoredValue(isSignOutPending, () => false));
  };
}

/**
 * Opens the last account from the phone's own storage, then follows Firebase Auth. Auth reloads the
 * user over the network before its first answer, which can take a minute on a dead connection.
 */
export function startSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const device = await readStoredValues(null);
    const storedUid = device[lastUid.name];
    const uid = typeof storedUid === 'string' ? storedUid : null;
    const account = uid === null ? {} : await readStoredValues(uid);
    dispatch(restoreSession({ uid, stored: { device, account } }));

    const isSigningOut = () => selectStoredValue(getState(), isSignOutPending);
    watchAuthUid((authUid) => void dispatch(applyAuthUid(isSigningOut() ? null : authUid)));
    if (isSigningOut()) await dispatch(endSession());
  };
}

import { watchAuthUid } from '../services/auth';
import { clearAccountValues, readStoredValues } from '../services/storage';
import { api } from './api/api';
import { restoreSession, selectUid, switchAccount } from './slices/session';
import type { AppThunk } from './store';
import { defineStoredValue, updateStoredValue } from './storedValues';

const lastUid = defineStoredValue<string | null>('uid', null, 'device');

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
 * Opens the last account from the phone's own storage, then follows Firebase Auth. Auth reloads the
 * user over the network before its first answer, which can take a minute on a dead connection.
 */
export function startSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const device = await readStoredValues(null);
    const storedUid = device[lastUid.name];
    const uid = typeof storedUid === 'string' ? storedUid : null;
    const account = uid === null ? {} : await readStoredValues(uid);
    dispatch(restoreSession({ uid, stored: { device, account } }));
    watchAuthUid((authUid) => void dispatch(applyAuthUid(authUid)));
  };
}

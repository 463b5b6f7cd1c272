import { writeStoredValue } from '../services/storage';
import {
  recordStorageFailure,
  selectUid,
  setStoredValue,
  type StorageScope,
} from './slices/session';
import type { AppThunk, RootState } from './store';

/** A JSON value that the phone owns and that survives a restart. Its writer keeps it bounded. */
export interface StoredValue<Value> {
  name: string;
  initialValue: Value;
  scope: StorageScope;
}

/** An `account` value belongs to the signed-in user and is erased at sign-out. */
export function defineStoredValue<Value>(
  name: string,
  initialValue: Value,
  scope: StorageScope = 'account',
): StoredValue<Value> {
  return { name, initialValue, scope };
}

export function selectStoredValue<Value>(state: RootState, stored: StoredValue<Value>): Value {
  const value = state.session.stored[stored.scope][stored.name];
  return value === undefined ? stored.initialValue : (value as Value);
}

/** Changes the value in memory at once, and resolves with whether it reached the disk. */
export function updateStoredValue<Value>(
  stored: StoredValue<Value>,
  update: (current: Value) => Value,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { name, scope } = stored;
    const uid = selectUid(getState());
    // A listener or a call that finishes after sign-out must leave nothing on the phone.
    if (scope === 'account' && uid === null) return false;
    const value = update(selectStoredValue(getState(), stored));
    dispatch(setStoredValue({ scope, name, value }));
    const isSaved = await writeStoredValue(scope === 'account' ? uid : null, name, value);
    if (!isSaved) dispatch(recordStorageFailure());
    return isSaved;
  };
}

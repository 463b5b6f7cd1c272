import { useCallback } from 'react';
import { selectStoredValue, updateStoredValue, type StoredValue } from '../redux/storedValues';
import { useAppDispatch, useAppSelector } from './useStore';

export function useStoredValue<Value>(stored: StoredValue<Value>) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectStoredValue(state, stored));
  const updateValue = useCallback(
    (update: (current: Value) => Value) => dispatch(updateStoredValue(stored, update)),
    [dispatch, stored],
  );
  return [value, updateValue] as const;
}

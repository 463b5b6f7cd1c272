import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function failNextWrite(): void {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}

export function returnToForeground(): Promise<void> {
  return act(async () => {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    for (const [, listener] of calls) listener('active');
  });
}

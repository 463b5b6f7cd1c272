import { HOUR_MS } from '@ayari/domain/time/durations';
import { renderHook } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { useNow } from '../../src/hooks/useNow';
import { installSetup } from '../../src/services/setup';
import { START_MS } from '../support/startTime';
import { returnToForeground } from './support/device';

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: jest.fn(),
}));

const { watchNetwork } = jest.requireActual('../../src/services/connection');

test('the network state is read again on return to the foreground', async () => {
  const onChange = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  watchNetwork(onChange);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  await returnToForeground();

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('the time is read again on return to the foreground', async () => {
  jest.useFakeTimers({ now: START_MS });
  installSetup({});
  const { result } = renderHook(() => useNow());
  jest.setSystemTime(START_MS + HOUR_MS);

  await returnToForeground();

  expect(result.current).toBe(START_MS + HOUR_MS);
});

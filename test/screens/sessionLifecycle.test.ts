import AsyncStorage from '@react-native-async-storage/async-storage';

import { endSession, startSession } from '../../src/redux/sessionLifecycle';
import { recentTownIds } from '../../src/redux/slices/recentTowns';
import { selectUid } from '../../src/redux/slices/session';
import { createStore } from '../../src/redux/store';
import { selectStoredValue, updateStoredValue } from '../../src/redux/storedValues';
import { signOutUser } from '../../src/services/auth';
import { backend } from './support/backend';
import { failNextWrite } from './support/device';

async function dispatchAndSettle(store, thunk) {
  void store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

function stallNextSignOut() {
  signOutUser.mockImplementationOnce(() => new Promise(() => {}));
}

async function startSignedIn() {
  jest.useFakeTimers();
  backend.uid = 'user';
  const store = await dispatchAndSettle(createStore(), startSession());
  expect(selectUid(store.getState())).toBe('user');
  return store;
}

async function signOutWhileAuthStalls() {
  const store = await startSignedIn();
  stallNextSignOut();
  return dispatchAndSettle(store, endSession());
}

test('signing out does not wait for Firebase Auth', async () => {
  const store = await signOutWhileAuthStalls();
  expect(selectUid(store.getState())).toBeNull();
});

test('an unfinished sign-out does not reopen the account after a restart', async () => {
  await signOutWhileAuthStalls();
  stallNextSignOut();
  const store = await dispatchAndSettle(createStore(), startSession());
  expect(selectUid(store.getState())).toBeNull();
});

test('signing out works when storage is full', async () => {
  const store = await startSignedIn();
  failNextWrite();
  await dispatchAndSettle(store, endSession());
  expect(selectUid(store.getState())).toBeNull();
});

test('an unreadable stored value does not block restoring the others', async () => {
  await (await startSignedIn()).dispatch(updateStoredValue(recentTownIds, () => ['2332459']));
  await AsyncStorage.setItem('ayari:v1:account:user:outbox', '[{"trunc');
  const store = await dispatchAndSettle(createStore(), startSession());
  expect(selectStoredValue(store.getState(), recentTownIds)).toEqual(['2332459']);
});

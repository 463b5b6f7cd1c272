import { endSession, startSession } from '../../src/redux/sessionLifecycle';
import { selectUid } from '../../src/redux/slices/session';
import { createStore } from '../../src/redux/store';
import { signOutUser } from '../../src/services/auth';
import { backend } from './support/backend';

async function dispatchAndSettle(store, thunk) {
  void store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

function stallNextSignOut() {
  signOutUser.mockImplementationOnce(() => new Promise(() => {}));
}

async function signOutWhileAuthStalls() {
  jest.useFakeTimers();
  backend.uid = 'user';
  const store = await dispatchAndSettle(createStore(), startSession());
  expect(selectUid(store.getState())).toBe('user');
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

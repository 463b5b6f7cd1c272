import { HOUR_MS } from '@ayari/domain/time/durations';

import { sendCommand } from '../../src/redux/sendCommand';
import { setHasNetwork } from '../../src/redux/slices/connection';
import { startSession } from '../../src/redux/sessionLifecycle';
import { createStore } from '../../src/redux/store';
import { installSetup } from '../../src/services/setup';
import { backend, CallFailure } from './support/backend';
import { failNextWrite } from './support/device';

const TOP_UP = { amount: 500, currency: 'NGN' };
const GROUP = { name: 'Lagos drivers', user_ids: ['other'] };

async function startStore() {
  installSetup({});
  backend.uid = 'user';
  const store = createStore();
  await store.dispatch(startSession());
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

/** Sends one command that the server answers with `response`, and returns its request id. */
async function getRequestId(store, name, input, response) {
  backend.responses = { [name]: response };
  await store.dispatch(sendCommand(name, input));
  return backend.calls.at(-1).requestId;
}

beforeEach(() => jest.useFakeTimers());

test('a retry after a timeout and a restart reuses the request id', async () => {
  const timeout = new CallFailure('outcome_unknown');
  const firstId = await getRequestId(await startStore(), 'topUp', TOP_UP, timeout);
  expect(await getRequestId(await startStore(), 'topUp', TOP_UP, {})).toBe(firstId);
});

test('the same payment after a success gets a new request id', async () => {
  const store = await startStore();
  const firstId = await getRequestId(store, 'topUp', TOP_UP, {});
  expect(await getRequestId(store, 'topUp', TOP_UP, {})).not.toBe(firstId);
});

test('an unanswered payment keeps its request id when another command succeeds', async () => {
  const store = await startStore();
  const firstId = await getRequestId(store, 'topUp', TOP_UP, new CallFailure('outcome_unknown'));
  await getRequestId(store, 'completeRide', { ride_id: 'ride' }, {});
  expect(await getRequestId(store, 'topUp', TOP_UP, {})).toBe(firstId);
});

test('a request id lasts a day from its latest attempt', async () => {
  const store = await startStore();
  const firstId = await getRequestId(store, 'topUp', TOP_UP, new CallFailure('busy'));
  jest.advanceTimersByTime(23 * HOUR_MS);
  await getRequestId(store, 'topUp', TOP_UP, new CallFailure('outcome_unknown'));
  jest.advanceTimersByTime(2 * HOUR_MS);
  expect(await getRequestId(store, 'topUp', TOP_UP, {})).toBe(firstId);
});

test('an unanswered command keeps its request id when a background command succeeds', async () => {
  const store = await startStore();
  const firstId = await getRequestId(
    store,
    'createGroup',
    GROUP,
    new CallFailure('outcome_unknown'),
  );
  await getRequestId(store, 'uploadPhoto', { base64: 'photo' }, {});
  expect(await getRequestId(store, 'createGroup', GROUP, {})).toBe(firstId);
});

test('an unanswered command gets a new request id after a command that may undo it', async () => {
  const store = await startStore();
  const input = { user_id: 'other' };
  const firstId = await getRequestId(store, 'blockUser', input, new CallFailure('outcome_unknown'));
  await getRequestId(store, 'unblockUser', input, {});
  expect(await getRequestId(store, 'blockUser', input, {})).not.toBe(firstId);
});

test('a payment whose request id cannot be saved is not sent', async () => {
  const store = await startStore();
  failNextWrite();
  const result = await store.dispatch(sendCommand('topUp', TOP_UP));
  expect([result.failure.code, backend.calls]).toEqual(['storage_full', []]);
});

test('a command that moves no money is sent although storage is full', async () => {
  const store = await startStore();
  backend.responses = { blockUser: {} };
  failNextWrite();
  expect((await store.dispatch(sendCommand('blockUser', { user_id: 'other' }))).ok).toBe(true);
});

test('a payment reports its success when storage fills during the call', async () => {
  const store = await startStore();
  backend.responses = { topUp: failNextWrite };
  expect((await store.dispatch(sendCommand('topUp', TOP_UP))).ok).toBe(true);
});

test('nothing is sent while offline', async () => {
  const store = await startStore();
  store.dispatch(setHasNetwork(false));
  const result = await store.dispatch(sendCommand('topUp', TOP_UP));
  expect([result.failure.code, backend.calls]).toEqual(['offline', []]);
});

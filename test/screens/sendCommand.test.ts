import { sendCommand } from '../../src/redux/sendCommand';
import { setHasNetwork } from '../../src/redux/slices/connection';
import { startSession } from '../../src/redux/sessionLifecycle';
import { createStore } from '../../src/redux/store';
import { installSetup } from '../../src/services/setup';
import { backend, CallFailure } from './support/backend';

const TOP_UP = { amount: 500, currency: 'NGN' };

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

test('nothing is sent while offline', async () => {
  const store = await startStore();
  store.dispatch(setHasNetwork(false));
  const result = await store.dispatch(sendCommand('topUp', TOP_UP));
  expect([result.failure.code, backend.calls]).toEqual(['offline', []]);
});

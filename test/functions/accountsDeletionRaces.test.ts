import { setTimeout } from 'node:timers/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import * as unfinished from '../../functions/src/wallet/unfinished';
import { createBorrower, listTestCar, requestTestRental } from '../support/rentals';
import { createTestServer, type TestServer } from '../support/testServer';

/** Long enough for a call that no lock blocks to commit. */
const COMPETING_CALL_TIMEOUT_MS = 500;

const { hasPendingPayments } = unfinished;

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => vi.restoreAllMocks());

/** Starts the competing call between the deletion's last check and its commit. */
async function countWinners(uid: string, sendCompetingCall: () => Promise<unknown>) {
  let competingCall;
  vi.spyOn(unfinished, 'hasPendingPayments').mockImplementationOnce(async (...args) => {
    const result = await hasPendingPayments(...args);
    competingCall = Promise.allSettled([sendCompetingCall()]);
    await Promise.race([competingCall, setTimeout(COMPETING_CALL_TIMEOUT_MS)]);
    return result;
  });
  const deletion = await Promise.allSettled([server.call(uid, 'deleteAccount', { forfeits: [] })]);
  return [...deletion, ...(await competingCall)].filter(({ status }) => status === 'fulfilled')
    .length;
}

test('a deletion and a top-up never both succeed', async () => {
  const { id } = await server.createUser();
  server.setBehavior('paymentGateway', 'stay_pending');
  const topUp = () => server.call(id, 'topUp', { amount: 1000, currency: 'NGN' });
  expect(await countWinners(id, topUp)).toBe(1);
});

test('a deletion and a request for the user’s car never both succeed', async () => {
  const car = await listTestCar(server, (await server.createUser()).id);
  const borrower = await createBorrower(server);
  expect(await countWinners(car.owner_id, () => requestTestRental(server, borrower.id, car))).toBe(
    1,
  );
});

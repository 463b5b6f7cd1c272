import { DAY_MS } from '@ayari/domain/time/durations';
import { beforeEach, expect, test, vi } from 'vitest';

import { updateOrder } from '../../dev/standIns/providerOrders';
import { createWebhookRequest } from '../../dev/standIns/providerWebhooks';
import { handleWebhook } from '../../functions/src/wallet/webhooks';
import { deleteAndEraseAccount } from '../support/accounts';
import { createTestServer } from '../support/testServer';
import { advanceProviders } from '../support/wallet';

const MONEY = { amount: 1000, currency: 'NGN' };

let server;
let uid;

beforeEach(async () => {
  server = createTestServer();
  uid = (await server.createUser()).id;
});

/** Returns the provider's reference. */
async function startTopUp(behavior) {
  server.setBehavior('paymentGateway', behavior);
  const { operation_id } = await server.call(uid, 'topUp', MONEY);
  return (await server.getDocument('topUps', operation_id)).reference;
}

function reviseWithoutWebhook(reference, behavior) {
  updateOrder(server.store, 'paymentGateway', reference, { behavior, hasCalledBack: true });
}

function failNextStatusRequest() {
  vi.spyOn(server.ports.paymentGateway, 'getChargeStatus').mockRejectedValueOnce(
    new Error('HTTP 502'),
  );
}

test('a declined top-up that is then paid is credited without a webhook', async () => {
  reviseWithoutWebhook(await startTopUp('fail'), 'succeed');
  await advanceProviders(server, DAY_MS);
  expect(await server.getBalanceAmount(uid, 'NGN')).toBe(MONEY.amount);
});

test('a final check that gets no status is repeated', async () => {
  reviseWithoutWebhook(await startTopUp('succeed'), 'reverse');
  failNextStatusRequest();
  await advanceProviders(server, DAY_MS);
  await advanceProviders(server, DAY_MS);
  expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
});

test('a late webhook that gets no status schedules a check', async () => {
  const reference = await startTopUp('succeed');
  await advanceProviders(server, 3 * DAY_MS);
  reviseWithoutWebhook(reference, 'reverse');
  failNextStatusRequest();
  await handleWebhook(server, 'paymentGateway', createWebhookRequest(reference));
  await advanceProviders(server, DAY_MS);
  expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
});

test('a withdrawal that is reversed after the account’s deletion opens a report', async () => {
  await startTopUp('succeed');
  server.setBehavior('paymentGateway', 'reverse');
  const { operation_id } = await server.call(uid, 'withdraw', MONEY);
  await deleteAndEraseAccount(server, uid);
  await advanceProviders(server, DAY_MS);
  expect(await server.listDocuments('reports')).toMatchObject([
    { category: 'payment_mismatch', status: 'open', context_path: `withdrawals/${operation_id}` },
  ]);
});

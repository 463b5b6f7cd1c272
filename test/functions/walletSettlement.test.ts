import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { UNKNOWN_REFERENCE_TIMEOUT_MS } from '@ayari/domain/wallet/operations';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { PROVIDER_DELAY_MS } from '../../dev/standIns/providerOrders';
import { createWebhookRequest, deliverCallbacks } from '../../dev/standIns/providerWebhooks';
import { runTransaction } from '../../functions/src/core/transaction';
import { hasPendingPayments } from '../../functions/src/wallet/unfinished';
import { handleWebhook } from '../../functions/src/wallet/webhooks';
import { createTestServer } from '../support/testServer';
import {
  advanceProviders,
  countSubmissions,
  createFundedUser,
  ELECTRICITY,
  INITIAL_AMOUNT,
} from '../support/wallet';

const MONEY = { amount: 1000, currency: 'NGN' };

const OPERATIONS = [
  {
    name: 'topUp',
    input: MONEY,
    sign: 1,
    collection: 'topUps',
    provider: 'paymentGateway',
    submitMethod: 'startCharge',
    statusMethod: 'getChargeStatus',
  },
  {
    name: 'recharge',
    input: ELECTRICITY,
    sign: -1,
    collection: 'recharges',
    provider: 'rechargeProvider',
    submitMethod: 'startRecharge',
    statusMethod: 'getRechargeStatus',
  },
  {
    name: 'withdraw',
    input: MONEY,
    sign: -1,
    collection: 'withdrawals',
    provider: 'paymentGateway',
    submitMethod: 'startPayout',
    statusMethod: 'getPayoutStatus',
  },
];

describe.each(OPERATIONS)('$name', (operation) => {
  const { name, input, sign, collection, provider, submitMethod, statusMethod } = operation;
  let server;
  let uid;

  beforeEach(async () => {
    server = createTestServer();
    uid = await createFundedUser(server);
  });

  const startOperation = (options = {}) => server.call(uid, name, input, options);
  const getOperation = async () => (await server.listDocuments(collection))[0];
  const sendWebhook = (reference) =>
    handleWebhook(server, provider, createWebhookRequest(reference));

  async function getResult() {
    const balanceChange = (await server.getBalanceAmount(uid, 'NGN')) - INITIAL_AMOUNT;
    return {
      status: (await getOperation()).status,
      movedAmount: balanceChange && balanceChange * sign,
      submissionCount: countSubmissions(server, provider),
    };
  }

  test.each([
    ['succeed', 'succeeded', 1000],
    ['fail', 'failed', 0],
    ['time_out_after_delivery', 'succeeded', 1000],
    ['call_back_twice', 'succeeded', 1000],
    ['never_call_back', 'succeeded', 1000],
    ['wrong_amount', 'succeeded', 500],
    ['reverse', 'succeeded', 0],
  ])('with the behavior %s ends %s and moves %i', async (behavior, status, movedAmount) => {
    server.setBehavior(provider, behavior);
    await startOperation();
    await advanceProviders(server, HOUR_MS);
    await advanceProviders(server, 2 * DAY_MS);
    expect(await getResult()).toEqual({ status, movedAmount, submissionCount: 1 });
    expect((await getOperation()).due_at).toBeNull();
  });

  test('stays pending after a timeout', async () => {
    server.setBehavior(provider, 'time_out_after_delivery');
    await startOperation();
    expect(await runTransaction(server, (tx) => hasPendingPayments(tx, uid))).toBe(true);
  });

  test('stays pending while status requests fail', async () => {
    server.setBehavior(provider, 'stay_pending');
    await startOperation();
    vi.spyOn(server.ports[provider], statusMethod).mockRejectedValue(new Error('HTTP 502'));
    await advanceProviders(server, HOUR_MS);
    expect((await getOperation()).status).toBe('pending');
  });

  test('is settled by a callback without a sweep', async () => {
    server.setBehavior(provider, 'call_back_twice');
    await startOperation();
    server.clock.advanceTime(PROVIDER_DELAY_MS);
    await deliverCallbacks(server, server.store);
    expect(await runTransaction(server, (tx) => hasPendingPayments(tx, uid))).toBe(false);
    expect(server.listPushes(uid)).toHaveLength(1);
  });

  test('is submitted once for a repeated request id', async () => {
    const first = await startOperation({ requestId: 'repeated' });
    expect(await startOperation({ requestId: 'repeated' })).toEqual(first);
    expect(await getResult()).toEqual({
      status: 'succeeded',
      movedAmount: 1000,
      submissionCount: 1,
    });
  });

  test('stores its reference before the provider call', async () => {
    let storedReference;
    const submit = vi.spyOn(server.ports[provider], submitMethod).mockImplementation(async () => {
      storedReference = (await getOperation()).reference;
      return { state: 'pending' };
    });
    await startOperation();
    expect(submit.mock.calls[0][0].reference).toBe(storedReference);
  });

  test('moves nothing after a crash just before the provider call', async () => {
    vi.spyOn(server.ports[provider], submitMethod).mockRejectedValueOnce(
      new Error('Instance terminated'),
    );
    await startOperation();
    await advanceProviders(server, UNKNOWN_REFERENCE_TIMEOUT_MS);
    expect(await getResult()).toEqual({ status: 'failed', movedAmount: 0, submissionCount: 0 });
  });

  test('settles after a crash just after the provider call', async () => {
    const submit = server.ports[provider][submitMethod];
    vi.spyOn(server.ports[provider], submitMethod).mockImplementation((order) => {
      vi.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Instance terminated'));
      return submit(order);
    });
    await startOperation();
    expect((await getOperation()).status).toBe('pending');
    await advanceProviders(server, MINUTE_MS);
    expect(await getResult()).toEqual({
      status: 'succeeded',
      movedAmount: 1000,
      submissionCount: 1,
    });
  });

  test('is not failed by a sweep that runs before the order reaches the provider', async () => {
    const submit = server.ports[provider][submitMethod];
    vi.spyOn(server.ports[provider], submitMethod).mockImplementation(async (order) => {
      await advanceProviders(server, MINUTE_MS);
      return submit(order);
    });
    await startOperation();
    expect(await getResult()).toEqual({
      status: 'succeeded',
      movedAmount: 1000,
      submissionCount: 1,
    });
  });

  test('is not submitted by an instance that resumes after the refund', async () => {
    const runNativeTransaction = server.db.runTransaction.bind(server.db);
    vi.spyOn(server.db, 'runTransaction').mockImplementationOnce(async (callback) => {
      const result = await runNativeTransaction(callback);
      await advanceProviders(server, UNKNOWN_REFERENCE_TIMEOUT_MS);
      return result;
    });
    await startOperation();
    expect(await getResult()).toEqual({ status: 'failed', movedAmount: 0, submissionCount: 0 });
  });

  test('settles once when a sweep, a webhook and the first call overlap', async () => {
    const submit = server.ports[provider][submitMethod];
    let overlappingChecks;
    vi.spyOn(server.ports[provider], submitMethod).mockImplementation(async (order) => {
      const status = await submit(order);
      server.clock.advanceTime(MINUTE_MS);
      overlappingChecks = Promise.allSettled([server.runSweeps(), sendWebhook(order.reference)]);
      return status;
    });
    await startOperation();
    await overlappingChecks;
    expect(await getResult()).toEqual({
      status: 'succeeded',
      movedAmount: 1000,
      submissionCount: 1,
    });
  });

  test('posts a reversal once for repeated webhooks', async () => {
    server.setBehavior(provider, 'reverse');
    await startOperation();
    await advanceProviders(server, MINUTE_MS);
    await sendWebhook((await getOperation()).reference);
    expect((await getResult()).movedAmount).toBe(0);
  });

  test('is refused without a write if its port is absent', async () => {
    delete server.ports[provider];
    const { writeCount } = await server.countDocuments(() =>
      expect(startOperation()).rejects.toMatchObject({ code: 'provider_unavailable' }),
    );
    expect(writeCount).toBe(0);
  });
});

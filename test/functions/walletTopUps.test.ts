import { LIMITS } from '@ayari/domain/limits';
import { DAY_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createWebhookRequest } from '../../dev/standIns/providerWebhooks';
import { handleWebhook } from '../../functions/src/wallet/webhooks';
import { createTestServer } from '../support/testServer';
import { advanceProviders, AIRTIME, listOperationRows } from '../support/wallet';

let server;
let uid;

beforeEach(async () => {
  server = createTestServer();
  uid = (await server.createUser()).id;
});

async function startTopUp(behavior, input = { amount: 1000, currency: 'NGN' }) {
  server.setBehavior('paymentGateway', behavior);
  const { operation_id } = await server.call(uid, 'topUp', input);
  return server.getDocument('topUps', operation_id);
}

function sendWebhook(request) {
  return handleWebhook(server, 'paymentGateway', request);
}

describe('a pending top-up', () => {
  test('shows in the history and adds nothing to the balance', async () => {
    const topUp = await startTopUp('stay_pending');
    expect(await listOperationRows(server, topUp.id)).toEqual([
      { type: 'topup', amount: 1000, status: 'pending' },
    ]);
    expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
  });

  test('stores the next step', async () => {
    expect((await startTopUp('checkout')).next_step.type).toBe('checkout');
  });

  test('opens a report at 24 hours', async () => {
    const topUp = await startTopUp('stay_pending');
    await advanceProviders(server, LIMITS.pendingPaymentReportMs - 1);
    expect(await server.listDocuments('reports')).toEqual([]);
    await advanceProviders(server, 1);
    expect(await server.listDocuments('reports')).toMatchObject([
      { category: 'payment_pending', status: 'open', context_path: `topUps/${topUp.id}` },
    ]);
  });

  test('resolves its report when it settles', async () => {
    await startTopUp('stay_pending');
    await advanceProviders(server, DAY_MS);
    server.setBehavior('paymentGateway', 'succeed');
    await advanceProviders(server, DAY_MS);
    expect(await server.listDocuments('reports')).toMatchObject([{ status: 'resolved' }]);
  });
});

describe('the order', () => {
  test('has a decimal amount in the major unit', async () => {
    const startCharge = vi.spyOn(server.ports.paymentGateway, 'startCharge');
    await startTopUp('succeed', { amount: 1250, currency: 'GHS' });
    expect(startCharge.mock.calls[0][0]).toMatchObject({ amount: '12.50', currency: 'GHS' });
  });

  test('omits a phone number that is not verified', async () => {
    uid = (await server.createUser({ verified_phone: null })).id;
    const startCharge = vi.spyOn(server.ports.paymentGateway, 'startCharge');
    await startTopUp('succeed');
    expect(startCharge.mock.calls[0][0].customer.phone).toBeNull();
  });
});

describe('a confirmation', () => {
  test('of another amount opens a report', async () => {
    await startTopUp('wrong_amount');
    expect(await server.listDocuments('reports')).toMatchObject([{ category: 'payment_mismatch' }]);
  });

  test.each([
    ['1000', 'USD'],
    ['999.50', 'NGN'],
    ['-1000', 'NGN'],
    ['1e3', 'NGN'],
  ])('of %s %s is reported and not credited', async (amount, currency) => {
    vi.spyOn(server.ports.paymentGateway, 'startCharge').mockResolvedValue({
      state: 'succeeded',
      amount,
      currency,
    });
    expect((await startTopUp('succeed')).status).toBe('pending');
    expect(await server.listDocuments('balances')).toEqual([]);
    expect(await server.listDocuments('reports')).toMatchObject([{ category: 'payment_mismatch' }]);
  });

  test('after a failure is credited in a new row', async () => {
    const topUp = await startTopUp('fail');
    vi.spyOn(server.ports.paymentGateway, 'getChargeStatus').mockResolvedValue({
      state: 'succeeded',
      amount: '1000',
      currency: 'NGN',
    });
    await advanceProviders(server, MINUTE_MS);
    await sendWebhook(createWebhookRequest(topUp.reference));
    expect(await listOperationRows(server, topUp.id)).toEqual([
      { type: 'topup', amount: 1000, status: 'failed' },
      { type: 'topup', amount: 1000, status: 'succeeded' },
    ]);
  });
});

describe('a reversal', () => {
  test('is a new row', async () => {
    const topUp = await startTopUp('reverse');
    await advanceProviders(server, MINUTE_MS);
    expect(await listOperationRows(server, topUp.id)).toEqual([
      { type: 'topup', amount: 1000, status: 'succeeded' },
      { type: 'reversal', amount: -1000, status: 'succeeded' },
    ]);
    expect(await server.listDocuments('reports')).toEqual([]);
  });

  test('that leaves a debt opens a report', async () => {
    await startTopUp('reverse');
    await server.call(uid, 'recharge', AIRTIME);
    await advanceProviders(server, MINUTE_MS);
    expect(await server.getBalanceAmount(uid, 'NGN')).toBe(-1000);
    expect(await server.listDocuments('reports')).toMatchObject([{ category: 'negative_balance' }]);
  });

  test('whose webhook is lost is found by the sweep a day later', async () => {
    const topUp = await startTopUp('reverse');
    await sendWebhook(createWebhookRequest(topUp.reference));
    server.clock.advanceTime(DAY_MS);
    await server.runSweeps();
    expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
  });
});

describe('a webhook', () => {
  test('with a wrong signature requests no status', async () => {
    const { reference } = await startTopUp('stay_pending');
    const getChargeStatus = vi.spyOn(server.ports.paymentGateway, 'getChargeStatus');
    expect(await sendWebhook({ ...createWebhookRequest(reference), headers: {} })).toBe(401);
    expect(getChargeStatus).not.toHaveBeenCalled();
  });

  test('credits nothing while the gateway reports pending', async () => {
    const { reference } = await startTopUp('stay_pending');
    await sendWebhook(createWebhookRequest(reference));
    expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
  });

  test('for an unknown reference is acknowledged', async () => {
    expect(await sendWebhook(createWebhookRequest('unknown'))).toBe(200);
  });
});

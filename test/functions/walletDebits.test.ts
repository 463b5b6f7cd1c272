import { MINUTE_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { creditClearing } from '../../functions/src/ledger';
import { createTestServer } from '../support/testServer';
import {
  advanceProviders,
  AIRTIME,
  countSubmissions,
  createFundedUser,
  ELECTRICITY,
  INITIAL_AMOUNT,
  listOperationRows,
} from '../support/wallet';

let server;
let uid;

beforeEach(async () => {
  server = createTestServer();
  uid = await createFundedUser(server);
});

async function buyRecharge(input) {
  const { operation_id } = await server.call(uid, 'recharge', input);
  return server.getDocument('recharges', operation_id);
}

describe('recharge', () => {
  test('that fails has a debit followed by a refund', async () => {
    server.setBehavior('rechargeProvider', 'fail');
    const recharge = await buyRecharge({ ...AIRTIME, amount: 200 });
    expect(recharge.status).toBe('failed');
    expect(await listOperationRows(server, recharge.id)).toEqual([
      { type: 'recharge', amount: -200, status: 'succeeded' },
      { type: 'refund', amount: 200, status: 'succeeded' },
    ]);
  });

  test.each([
    ['a short number', { ...AIRTIME, target: '0803123' }, 'wrong_airtime_number'],
    ['a foreign number', { ...AIRTIME, target: '+254712345678' }, 'wrong_airtime_number'],
    ['an unknown meter', { ...ELECTRICITY, target: '45012340000' }, 'unknown_meter'],
    ['a meter with a letter', { ...ELECTRICITY, target: '45O12345670' }, 'unknown_meter'],
    ['an amount below the range', { ...AIRTIME, amount: 49 }, 'recharge_amount_out_of_range'],
    ['an amount above the range', { ...AIRTIME, amount: 50_001 }, 'recharge_amount_out_of_range'],
    [
      'an unlisted fixed amount',
      { ...AIRTIME, provider_code: 'ng-9mobile', amount: 150 },
      'recharge_amount_not_offered',
    ],
    ['a product of the other kind', { ...ELECTRICITY, provider_code: 'ng-mtn' }, 'unknown_product'],
    ['another currency', { ...AIRTIME, currency: 'KES' }, 'unknown_product'],
    ['more than the balance', { ...AIRTIME, amount: INITIAL_AMOUNT + 1 }, 'insufficient_funds'],
  ])('refuses %s before any debit', async (_description, input, code) => {
    await expect(buyRecharge(input)).rejects.toMatchObject({ code });
    expect(await server.listDocuments('walletTx', { type: 'recharge' })).toEqual([]);
    expect(countSubmissions(server, 'rechargeProvider')).toBe(0);
  });

  test('stores every token of a sale', async () => {
    const { token } = await buyRecharge({ ...ELECTRICITY, target: '45012345333' });
    expect(token).toMatch(/^\d{20}\n\d{20}\n\d{20}$/);
  });

  test('stays pending until the token arrives', async () => {
    const { startRecharge } = server.ports.rechargeProvider;
    vi.spyOn(server.ports.rechargeProvider, 'startRecharge').mockImplementation(async (order) => ({
      ...(await startRecharge(order)),
      tokens: [],
    }));
    const { id, status } = await buyRecharge(ELECTRICITY);
    expect(status).toBe('pending');
    await advanceProviders(server, MINUTE_MS);
    expect((await server.getDocument('recharges', id)).token).toMatch(/^\d{20}$/);
  });

  test('that is delivered after its refund opens a report', async () => {
    server.setBehavior('rechargeProvider', 'fail');
    await buyRecharge(AIRTIME);
    vi.spyOn(server.ports.rechargeProvider, 'getRechargeStatus').mockResolvedValue({
      state: 'succeeded',
      amount: '1000',
      currency: 'NGN',
    });
    await advanceProviders(server, MINUTE_MS);
    expect(await server.listDocuments('reports')).toMatchObject([{ category: 'payment_mismatch' }]);
  });

  test('reads as many documents with 10,000 rows of history as with 10', async () => {
    async function countReadsWithMoreRows(rowCount) {
      const batch = server.db.batch();
      for (let index = 0; index < rowCount; index += 1) {
        batch.set(server.db.collection('walletTx').doc(), {
          user_id: uid,
          currency: 'NGN',
          status: 'succeeded',
          amount: 0,
        });
      }
      await batch.commit();
      return (await server.countDocuments(() => server.call(uid, 'recharge', AIRTIME))).readCount;
    }
    const shortHistoryCount = await countReadsWithMoreRows(9);
    expect(shortHistoryCount).toBeLessThanOrEqual(6);
    expect(await countReadsWithMoreRows(9989)).toBe(shortHistoryCount);
  });
});

describe('lookUpMeter', () => {
  const input = { country: 'NG', provider_code: 'ng-ikeja-electric', target: '4501 2345-670' };

  test('names the customer of a number typed with separators', async () => {
    expect(await server.call(uid, 'lookUpMeter', input)).toEqual({
      customer_name: 'Folake Adebayo',
    });
  });

  test('does not call a meter unknown when the provider is down', async () => {
    vi.spyOn(server.ports.rechargeProvider, 'findMeter').mockRejectedValue(new Error('HTTP 502'));
    await expect(server.call(uid, 'lookUpMeter', input)).rejects.toMatchObject({
      code: 'provider_unavailable',
    });
  });
});

describe('listRechargeProducts', () => {
  test.each([
    [{ type: 'range', min: '49.50', max: '100.99' }, [{ type: 'range', min: 50, max: 100 }]],
    [{ type: 'range', min: '50.00', max: '100' }, [{ type: 'range', min: 50, max: 100 }]],
    [{ type: 'fixed', values: ['99.50', '200.00'] }, [{ type: 'fixed', values: [200] }]],
    [{ type: 'fixed', values: ['99.50'] }, []],
  ])('offers only the whole minor units of %j', async (amounts, expected) => {
    vi.spyOn(server.ports.rechargeProvider, 'listProducts').mockResolvedValue([
      { code: 'network', name: 'Network', kind: 'airtime', currency: 'NGN', amounts },
    ]);
    const { products } = await server.call(uid, 'listRechargeProducts', { country: 'NG' });
    expect(products.map((product) => product.amounts)).toEqual(expected);
  });
});

describe('withdraw', () => {
  const withdrawAmount = (amount) => server.call(uid, 'withdraw', { amount, currency: 'NGN' });

  test('pays the verified phone, not the one in the profile', async () => {
    await server.updateDocument('users', uid, {
      phone: '+2348031111111',
      verified_phone: '+2348032222222',
    });
    const startPayout = vi.spyOn(server.ports.paymentGateway, 'startPayout');
    await withdrawAmount(100);
    expect(startPayout.mock.calls[0][0].phone).toBe('+2348032222222');
  });

  test('is refused without a verified phone', async () => {
    await server.updateDocument('users', uid, { verified_phone: null });
    await expect(withdrawAmount(100)).rejects.toMatchObject({ code: 'payout_phone_required' });
  });

  test('is refused below the minimum', async () => {
    await expect(withdrawAmount(99)).rejects.toMatchObject({
      code: 'withdrawal_too_small',
      params: { amount: 100 },
    });
  });

  test('cannot take an earning that is clearing', async () => {
    const subject = { kind: 'rental', car_name: 'Toyota Corolla', days: 1 };
    await runTransaction(server, (tx) =>
      creditClearing(tx, {
        user_id: uid,
        type: 'earning',
        amount: 900,
        currency: 'NGN',
        ref_id: 'rental',
        subject,
      }),
    );
    await expect(withdrawAmount(INITIAL_AMOUNT + 1)).rejects.toMatchObject({
      code: 'insufficient_funds',
      params: { amount: 1 },
    });
  });
});

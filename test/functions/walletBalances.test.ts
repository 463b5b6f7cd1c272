import { DAY_MS } from '@ayari/domain/time/durations';
import { getBalanceId } from '@ayari/domain/wallet/balances';
import { beforeEach, describe, expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/core/transaction';
import { eraseWalletDetails } from '../../functions/src/wallet/eraseUser';
import { forfeitBalance } from '../../functions/src/wallet/forfeit';
import { createTestServer } from '../support/testServer';
import { createFundedUser, ELECTRICITY, INITIAL_AMOUNT } from '../support/wallet';

let server;
let uid;
let balanceId;

beforeEach(async () => {
  server = createTestServer();
  uid = await createFundedUser(server);
  balanceId = getBalanceId(uid, 'NGN');
});

async function listReportsNextDay() {
  server.clock.advanceTime(DAY_MS);
  expect((await server.runSweeps()).failedCount).toBe(0);
  return server.listDocuments('reports', { category: 'balance_mismatch' });
}

describe('the daily check', () => {
  test('accepts a balance that equals its succeeded rows', async () => {
    await server.fundWallet(uid, 700, 'KES');
    server.setBehavior('paymentGateway', 'stay_pending');
    await server.call(uid, 'topUp', { amount: 300, currency: 'NGN' });
    await server.updateDocument('balances', balanceId, { amount: INITIAL_AMOUNT });
    expect(await listReportsNextDay()).toEqual([]);
    expect(await server.listDocuments('balanceChecks')).toEqual([]);
  });

  test('opens one report for a balance that was edited twice', async () => {
    await server.updateDocument('balances', balanceId, { amount: 8000 });
    await server.updateDocument('balances', balanceId, { amount: 9000 });
    expect(await listReportsNextDay()).toMatchObject([
      {
        target_user: uid,
        context_path: `balances/${balanceId}`,
        evidence: { balance_amount: 9000, row_total: INITIAL_AMOUNT },
      },
    ]);
  });

  test.each([{ amount: 1 }, { status: 'failed' }])('reports a row edited to %j', async (fields) => {
    const [row] = await server.listDocuments('walletTx');
    await server.updateDocument('walletTx', row.id, fields);
    expect(await listReportsNextDay()).toHaveLength(1);
  });

  test('reports a deleted balance', async () => {
    const before = await server.getDocument('balances', balanceId);
    await server.db.doc(`balances/${balanceId}`).delete();
    await server.runTriggers(`balances/${balanceId}`, { before });
    expect(await listReportsNextDay()).toHaveLength(1);
  });
});

describe('forfeitBalance', () => {
  async function forfeitRemainder(remainder) {
    await server.call(uid, 'withdraw', { amount: INITIAL_AMOUNT - remainder, currency: 'NGN' });
    await runTransaction(server, (tx) => forfeitBalance(tx, uid, 'NGN'));
  }

  test('empties a balance below the minimum withdrawal with a row', async () => {
    await forfeitRemainder(99);
    const rows = await server.listDocuments('walletTx');
    expect(rows.reduce((total, row) => total + row.amount, 0)).toBe(0);
    expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
  });

  test('refuses a balance that can be withdrawn', async () => {
    await expect(forfeitRemainder(100)).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

test('erasure removes numbers, names and tokens and keeps the amounts', async () => {
  await server.call(uid, 'recharge', ELECTRICITY);
  await server.call(uid, 'withdraw', { amount: 4000, currency: 'NGN' });
  await eraseWalletDetails(server, uid);
  expect(await server.listDocuments('recharges')).toMatchObject([
    { amount: 1000, target: '', customer_name: null, token: null },
  ]);
  expect(await server.listDocuments('withdrawals')).toMatchObject([{ amount: 4000, target: '' }]);
  expect((await server.listDocuments('walletTx')).filter((row) => row.subject.target)).toEqual([]);
});

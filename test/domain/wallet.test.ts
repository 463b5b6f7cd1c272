import { CURRENCIES } from '@ayari/domain/money/currencies';
import { DAY_MS } from '@ayari/domain/time/durations';
import {
  createEmptyBalance,
  getBalanceId,
  orderBalances,
  splitBalanceId,
} from '@ayari/domain/wallet/balances';
import { isSecureCheckoutUrl } from '@ayari/domain/wallet/checkoutUrl';
import { getHistoryState, getReceiptState } from '@ayari/domain/wallet/history';
import { getNextCheckMs } from '@ayari/domain/wallet/operations';
import {
  listFormattedTokens,
  listRecentTargets,
  listRechargePresets,
  parseMeterNumber,
} from '@ayari/domain/wallet/recharges';
import { getMinimumWithdrawal, listWithdrawalPresets } from '@ayari/domain/wallet/withdrawals';
import { describe, expect, test } from 'vitest';

test.each([
  ['https://pay.example.com/session?id=1', true],
  ['http://127.0.0.1:12003/checkout?reference=1', true],
  ['http://pay.example.com/', false],
  ['http://127.0.0.1.example.com/', false],
  ['http://127.0.0.1@example.com/', false],
  ['https://bank.example@example.com/', false],
  ['javascript:alert(1)//https://example.com', false],
  ['tel:*123#', false],
])('isSecureCheckoutUrl(%s) is %s', (url, expected) => {
  expect(isSecureCheckoutUrl(url)).toBe(expected);
});

test('status checks back off, and one falls on the 24th hour', () => {
  const checkTimes = [0];
  while (checkTimes.at(-1) < DAY_MS) checkTimes.push(getNextCheckMs(0, checkTimes.at(-1)));
  expect(checkTimes.at(-1)).toBe(DAY_MS);
  expect(checkTimes.length).toBeLessThan(30);
});

test('every currency has whole presets and a whole minimum withdrawal', () => {
  const amounts = CURRENCIES.flatMap((currency) => [
    getMinimumWithdrawal(currency),
    ...listRechargePresets('airtime', currency, undefined),
  ]);
  expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 1)).toEqual([]);
});

test.each([
  [99, []],
  [100, [100]],
  [2000, [1000, 2000]],
  [7350, [1000, 2000, 5000, 7350]],
])('a balance of %i naira has the withdrawal presets %j', (availableAmount, expected) => {
  expect(listWithdrawalPresets(availableAmount, 'NGN')).toEqual(expected);
});

test('a balance id splits at its last separator', () => {
  expect(splitBalanceId(getBalanceId('user_1', 'NGN'))).toEqual({
    userId: 'user_1',
    currency: 'NGN',
  });
});

test('the home currency comes first even if it was never used', () => {
  const balances = orderBalances([createEmptyBalance('user', 'GHS')], 'user', 'NGN');
  expect(balances.map(({ currency }) => currency)).toEqual(['NGN', 'GHS']);
});

test.each([
  ['0450 1234-567', '04501234567'],
  ['٠٤٥٠١٢٣٤٥٦٧', '04501234567'],
  ['O4501234567', null],
  ['123', null],
])('parseMeterNumber(%s) is %s', (text, expected) => {
  expect(parseMeterNumber(text)).toBe(expected);
});

test('tokens are grouped in fours and keep their leading zeros', () => {
  expect(listFormattedTokens({ token: '00123456789012345678\n1111-2222-3333-4444-5555' })).toEqual([
    '0012 3456 7890 1234 5678',
    '1111 2222 3333 4444 5555',
  ]);
});

test('recent targets omit repeats and failures', () => {
  const latest = { id: '3', target: 'A', status: 'succeeded' };
  const recharges = [latest, { id: '2', target: 'B', status: 'failed' }, { ...latest, id: '1' }];
  expect(listRecentTargets(recharges)).toEqual([latest]);
});

describe('the state of a row', () => {
  const debit = {
    id: 'debit',
    ref_id: 'operation',
    type: 'recharge',
    amount: -200,
    status: 'succeeded',
  };
  const refund = { ...debit, id: 'refund', type: 'refund', amount: 200 };

  test('is pending for a debit whose operation is pending', () => {
    expect(getHistoryState(debit, [debit], [{ id: 'operation' }])).toBe('pending');
  });

  test('is failed for a debit that was refunded in full', () => {
    expect(getHistoryState(debit, [refund, debit], [])).toBe('failed');
  });

  test('is succeeded for a debit that was refunded in part', () => {
    expect(getHistoryState(debit, [{ ...refund, amount: 100 }, debit], [])).toBe('succeeded');
  });

  test('is failed for a debit that was refunded in two parts', () => {
    const part = { ...refund, amount: 100 };
    expect(getHistoryState(debit, [part, part, debit], [])).toBe('failed');
  });

  test('is succeeded for the payment of a cancelled booking', () => {
    const payment = { ...debit, type: 'payment' };
    expect(getHistoryState(payment, [refund, payment], [])).toBe('succeeded');
  });

  test('is reversed for a top-up that was taken back', () => {
    const topUp = { ...refund, type: 'topup' };
    expect(getHistoryState(topUp, [{ ...debit, type: 'reversal' }, topUp], [])).toBe('reversed');
  });

  test('is succeeded on the receipt of a refund, although its operation failed', () => {
    expect(getReceiptState(refund, { wallet_tx_id: 'debit', status: 'failed' })).toBe('succeeded');
  });
});

import { Refusal } from '@ayari/domain/errors';
import type { Currency } from '@ayari/domain/money/currencies';
import { getMinimumWithdrawal } from '@ayari/domain/wallet/withdrawals';
import type { Transaction } from '../core/transaction';
import { debitWallet, getBalance } from '../ledger';

/** Debits a balance that is too small to withdraw. Refuses a debt, a clearing or a larger sum. */
export async function forfeitBalance(
  tx: Transaction,
  uid: string,
  currency: Currency,
): Promise<void> {
  const { id, amount, clearing_amount } = await getBalance(tx, uid, currency);
  if (amount < 0 || clearing_amount > 0 || amount >= getMinimumWithdrawal(currency)) {
    throw new Refusal('invalid_state');
  }
  if (amount === 0) return;
  await debitWallet(tx, {
    user_id: uid,
    type: 'withdrawal',
    amount,
    currency,
    ref_id: id,
    subject: { kind: 'forfeit' },
  });
}

import type { User } from '@ayari/domain/accounts/documents';
import { isActive } from '@ayari/domain/accounts/profiles';
import { createTombstone } from '@ayari/domain/accounts/tombstone';
import type { ParsedInput } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import type { Currency } from '@ayari/domain/money/currencies';
import { getMinimumWithdrawal } from '@ayari/domain/wallet/withdrawals';
import { getCollection, scanDocuments } from '../core/collections';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';
import { getBalance } from '../ledger';
import { hasUnfinishedRentals } from '../rentals/unfinished';
import { hasUnfinishedRides } from '../rides/unfinished';
import { forfeitBalance } from '../wallet/forfeit';
import { hasPendingPayments } from '../wallet/unfinished';
import { unlinkPhone } from './phoneLinks';
import { deleteSignUp } from './signUps';

type Forfeits = ParsedInput<'deleteAccount'>['forfeits'];

async function requireNothingUnfinished(tx: Transaction, uid: string): Promise<void> {
  if (await hasUnfinishedRides(tx, uid)) throw new Refusal('rides_remain');
  if (await hasUnfinishedRentals(tx, uid)) throw new Refusal('rentals_remain');
  if (await hasPendingPayments(tx, uid)) throw new Refusal('payment_remains');
}

async function closeBalance(tx: Transaction, uid: string, currency: Currency, forfeits: Forfeits) {
  const { amount, clearing_amount } = await getBalance(tx, uid, currency);
  if (clearing_amount > 0) throw new Refusal('rides_remain');
  if (amount === 0) return;
  if (amount < 0) throw new Refusal('debt_remains', { amount: -amount, currency });
  if (amount >= getMinimumWithdrawal(currency))
    throw new Refusal('balance_remains', { amount, currency });
  const isAccepted = forfeits.some(
    (forfeit) => forfeit.currency === currency && forfeit.amount === amount,
  );
  if (!isAccepted) throw new Refusal('small_balance_remains', { amount, currency });
  await forfeitBalance(tx, uid, currency);
}

async function deleteUser(tx: Transaction, user: User, forfeits: Forfeits): Promise<void> {
  await requireNothingUnfinished(tx, user.id);
  const balances = getCollection(tx.server.db, 'balances').where('user_id', '==', user.id);
  for await (const { currency } of scanDocuments(balances)) {
    await closeBalance(tx, user.id, currency, forfeits);
  }
  // A suspended number stays linked to the tombstone, which stops it from opening a new account.
  if (user.verified_phone && isActive(user)) unlinkPhone(tx, user.verified_phone);
  saveUser(tx, createTombstone(user, tx.nowMs));
}

/** Writes the tombstone, whose trigger runs every feature's `eraseUser`. */
export const deleteAccount: Handler<'deleteAccount'> = async (tx, uid, { forfeits }) => {
  const user = await tx.find('users', uid);
  if (!user) await deleteSignUp(tx, uid);
  else if (!user.deleted_at) await deleteUser(tx, user, forfeits);
  return {};
};

import { Refusal } from '@ayari/domain/errors';
import type { Currency } from '@ayari/domain/money/currencies';
import {
  createEmptyBalance,
  getAvailableAmount,
  getBalanceId,
} from '@ayari/domain/wallet/balances';
import type { Balance, WalletTx } from '@ayari/domain/wallet/documents';
import type { Transaction } from './core/transaction';

// The only writer of `balances` and `walletTx`. A balance changes in the transaction of its row.

export type LedgerEntry = Omit<WalletTx, 'id' | 'status' | 'created_at'>;

export async function getBalance(
  tx: Transaction,
  uid: string,
  currency: Currency,
): Promise<Balance> {
  const balance = await tx.find('balances', getBalanceId(uid, currency));
  return balance ?? createEmptyBalance(uid, currency);
}

/** Refuses with `insufficient_funds` and the shortfall unless `amount` can be spent now. */
export async function requireFunds(
  tx: Transaction,
  uid: string,
  amount: number,
  currency: Currency,
): Promise<void> {
  const shortfall = amount - getAvailableAmount(await getBalance(tx, uid, currency));
  if (shortfall > 0) throw new Refusal('insufficient_funds', { amount: shortfall, currency });
}

async function adjustBalance(
  tx: Transaction,
  { user_id, currency }: Pick<Balance, 'user_id' | 'currency'>,
  amountDelta: number,
  clearingDelta: number,
): Promise<Balance> {
  const previous = await getBalance(tx, user_id, currency);
  const amount = previous.amount + amountDelta;
  const clearingAmount = previous.clearing_amount + clearingDelta;
  if (
    !Number.isSafeInteger(amount) ||
    !Number.isSafeInteger(clearingAmount) ||
    clearingAmount < 0
  ) {
    throw new Error(
      `Invalid balance ${previous.id}: amount=${amount}, clearing_amount=${clearingAmount}`,
    );
  }
  const balance = {
    ...previous,
    amount,
    clearing_amount: clearingAmount,
    // Strictly increasing, so that rows written in the same millisecond keep their order.
    updated_at: Math.max(tx.nowMs, previous.updated_at + 1),
  };
  tx.set('balances', balance);
  return balance;
}

function addRow(tx: Transaction, row: Omit<WalletTx, 'id'>): WalletTx {
  const stored = { ...row, id: tx.createId('walletTx') };
  tx.set('walletTx', stored);
  return stored;
}

async function postEntry(
  tx: Transaction,
  entry: LedgerEntry,
  sign: 1 | -1,
  isClearing: boolean,
): Promise<WalletTx> {
  if (!Number.isSafeInteger(entry.amount) || entry.amount <= 0) {
    throw new Error(`entry.amount must be a positive integer, received ${entry.amount}`);
  }
  const amount = sign * entry.amount;
  const balance = await adjustBalance(tx, entry, amount, isClearing ? amount : 0);
  return addRow(tx, { ...entry, amount, status: 'succeeded', created_at: balance.updated_at });
}

/** `entry.amount` is positive here and in every function below; the ledger applies the sign. */
export function creditWallet(tx: Transaction, entry: LedgerEntry): Promise<WalletTx> {
  return postEntry(tx, entry, 1, false);
}

export async function debitWallet(tx: Transaction, entry: LedgerEntry): Promise<WalletTx> {
  await requireFunds(tx, entry.user_id, entry.amount, entry.currency);
  return postEntry(tx, entry, -1, false);
}

/** A provider took a payment back. This is the only debit that can leave a debt. */
export function debitReversal(tx: Transaction, entry: Omit<LedgerEntry, 'type'>) {
  return postEntry(tx, { ...entry, type: 'reversal' }, -1, false);
}

/** Credits money that cannot be spent until `releaseClearing`. */
export function creditClearing(tx: Transaction, entry: LedgerEntry): Promise<WalletTx> {
  return postEntry(tx, entry, 1, true);
}

/** Takes back money that is still clearing, after a lost dispute. */
export function debitClearing(tx: Transaction, entry: LedgerEntry): Promise<WalletTx> {
  return postEntry(tx, entry, -1, true);
}

export async function releaseClearing(
  tx: Transaction,
  entry: Pick<LedgerEntry, 'user_id' | 'amount' | 'currency'>,
): Promise<void> {
  await adjustBalance(tx, entry, 0, -entry.amount);
}

/** Shows an expected credit in the history. It counts towards no balance until it is settled. */
export function openPendingCredit(tx: Transaction, entry: LedgerEntry): WalletTx {
  return addRow(tx, { ...entry, status: 'pending', created_at: tx.nowMs });
}

async function getPendingRow(tx: Transaction, rowId: string): Promise<WalletTx> {
  const row = await tx.get('walletTx', rowId);
  if (row.status !== 'pending') throw new Error(`walletTx/${rowId} is already ${row.status}`);
  return row;
}

export async function confirmPendingCredit(
  tx: Transaction,
  rowId: string,
  confirmedAmount: number,
): Promise<void> {
  const row = await getPendingRow(tx, rowId);
  await adjustBalance(tx, row, confirmedAmount, 0);
  tx.set('walletTx', { ...row, amount: confirmedAmount, status: 'succeeded' });
}

export async function failPendingCredit(tx: Transaction, rowId: string): Promise<void> {
  tx.set('walletTx', { ...(await getPendingRow(tx, rowId)), status: 'failed' });
}

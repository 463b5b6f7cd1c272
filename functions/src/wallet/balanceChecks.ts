import { DAY_MS } from '@ayari/domain/time/durations';
import { getLocalDate } from '@ayari/domain/time/zonedTime';
import { getBalanceId, splitBalanceId } from '@ayari/domain/wallet/balances';
import type { Balance, WalletTx } from '@ayari/domain/wallet/documents';
import { AggregateField } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { Trigger } from '../core/feature';
import { openReport } from '../core/reports';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';

/** Idempotent: every change of one balance within a UTC day schedules the same check. */
async function scheduleCheck({ db, ports }: Server, balanceId: string): Promise<void> {
  const date = getLocalDate(ports.clock.now(), 'UTC');
  const id = `${balanceId}_${date}`;
  const check = { id, balance_id: balanceId, due_at: Date.parse(date) + DAY_MS };
  await getCollection(db, 'balanceChecks').doc(id).set(check);
}

// Triggers detect changes, because an edit in the console does not advance `updated_at`.

export const watchBalance: Trigger<Balance> = {
  document: 'balances/{id}',
  async handle(server, { before, after }) {
    const balance = after ?? before;
    if (balance) await scheduleCheck(server, balance.id);
  },
};

export const watchWalletTx: Trigger<WalletTx> = {
  document: 'walletTx/{id}',
  async handle(server, { before, after }) {
    const balanceIds = [before, after].flatMap((row) =>
      row?.status === 'succeeded' ? getBalanceId(row.user_id, row.currency) : [],
    );
    await Promise.all([...new Set(balanceIds)].map((id) => scheduleCheck(server, id)));
  },
};

/** A read-only transaction reads one snapshot and takes no lock on the wallet. */
function readTotals({ db }: Server, balanceId: string) {
  const { userId, currency } = splitBalanceId(balanceId);
  const sumQuery = db
    .collection('walletTx')
    .where('user_id', '==', userId)
    .where('currency', '==', currency)
    .where('status', '==', 'succeeded')
    .aggregate({ total: AggregateField.sum('amount') });
  return db.runTransaction(
    async (snapshot) => {
      const balance = await snapshot.get(getCollection(db, 'balances').doc(balanceId));
      const rows = await snapshot.get(sumQuery);
      return {
        balance_amount: balance.data()?.amount ?? 0,
        row_total: rows.data().total,
        currency,
      };
    },
    { readOnly: true },
  );
}

/** Opens a report if the balance differs from the sum of its succeeded rows. */
export async function runBalanceCheck(server: Server, id: string): Promise<void> {
  const check = (await getCollection(server.db, 'balanceChecks').doc(id).get()).data();
  if (!check) return;
  const totals = await readTotals(server, check.balance_id);
  await runTransaction(server, async (tx) => {
    tx.delete('balanceChecks', id);
    if (totals.balance_amount === totals.row_total) return;
    await openReport(tx, {
      id: `balance_mismatch_${id}`,
      category: 'balance_mismatch',
      reporter_id: null,
      target_user: splitBalanceId(check.balance_id).userId,
      reason: `The balance is ${totals.balance_amount}, but its rows add up to ${totals.row_total}.`,
      context_path: `balances/${check.balance_id}`,
      evidence: totals,
    });
  });
}

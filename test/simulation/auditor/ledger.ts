import { filterByStatus, groupBy, listOperations, sumBy, sumRows, type Evidence } from './evidence';

const SPENDING_TYPES = ['payment', 'recharge', 'withdrawal'];

function groupRowsByBalance({ state }: Evidence) {
  const rows = filterByStatus(state.walletTx, 'succeeded');
  return groupBy(rows, (row) => `${row.user_id}_${row.currency}`);
}

export function* checkBalances(evidence: Evidence) {
  const rowGroups = groupRowsByBalance(evidence);
  const amounts = new Map(evidence.state.balances.map(({ id, amount }) => [id, amount]));
  for (const id of new Set([...rowGroups.keys(), ...amounts.keys()])) {
    const rowTotal = sumRows(rowGroups.get(id));
    if (amounts.get(id) !== rowTotal) {
      yield `balances/${id} is ${amounts.get(id)}, but its rows sum to ${rowTotal}`;
    }
  }
}

export function* checkClearingAmounts({ state }: Evidence) {
  const groups = groupBy(state.bookings, (booking) => `${booking.driver_id}_${booking.currency}`);
  for (const { id, clearing_amount } of state.balances) {
    const expected = sumBy(groups.get(id) ?? [], (booking) => booking.clearing_amount);
    if (clearing_amount !== expected) {
      yield `balances/${id} has clearing_amount ${clearing_amount}, expected ${expected}`;
    }
  }
}

export function* checkOverdrafts(evidence: Evidence) {
  const rowGroups = groupRowsByBalance(evidence);
  for (const { id, amount, clearing_amount } of evidence.state.balances) {
    const rows = rowGroups.get(id) ?? [];
    const reversedAmount = sumRows(rows.filter(({ type }) => type === 'reversal'));
    if (amount - clearing_amount < reversedAmount) {
      yield `balances/${id} has ${amount - clearing_amount} available, but reversals of ${reversedAmount}`;
    }
    let runningTotal = 0;
    for (const row of rows.sort((a, b) => a.created_at - b.created_at || b.amount - a.amount)) {
      runningTotal += row.amount;
      if (runningTotal < 0 && SPENDING_TYPES.includes(row.type)) {
        yield `walletTx/${row.id} (${row.type}) took balances/${id} to ${runningTotal}`;
      }
    }
  }
}

/** Money in and out comes from the operations, which are independent of the rows and balances. */
export function* checkConservation({ state }: Evidence) {
  const operations = listOperations(state).filter(
    ({ status, reversed_at }) => status !== 'failed' && reversed_at === null,
  );
  for (const [currency, balances] of groupBy(state.balances, (balance) => balance.currency)) {
    const hasCurrency = (document: { currency: string }) => document.currency === currency;
    const trips = [...state.bookings, ...state.rentals].filter(hasCurrency);
    const total =
      sumBy(balances, ({ amount }) => amount) + sumBy(trips, (trip) => trip.held_amount);
    const forfeits = state.walletTx.filter(({ subject }) => subject.kind === 'forfeit');
    const netInflow = sumBy(operations.filter(hasCurrency), ({ kind, amount, confirmed_amount }) =>
      kind === 'topup' ? (confirmed_amount ?? 0) : -(confirmed_amount ?? amount),
    );
    const expected = netInflow + sumRows(forfeits.filter(hasCurrency));
    if (total !== expected) {
      yield `Wallets plus held money are ${total} ${currency}, but money in minus money out is ${expected}`;
    }
  }
}

export function* checkSettledRows({ changes }: Evidence) {
  for (const { collection, path, before, after } of changes) {
    if (collection !== 'walletTx' || !before || before.status === 'pending') continue;
    for (const field of ['user_id', 'type', 'amount', 'currency', 'status'] as const) {
      if (before[field] !== after?.[field]) yield `${path} changed its ${field} after settlement`;
    }
  }
}

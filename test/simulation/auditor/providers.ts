import type { OrderRecord } from '../../../dev/standIns/providerOrders';
import { groupBy, listOperations, sumBy, sumRows, type Evidence } from './evidence';

const MINOR_UNITS_PER_MAJOR = { NGN: 1, GHS: 100 };

function getOrderedAmount({ amount, currency }: OrderRecord): number {
  return Math.round(Number(amount) * MINOR_UNITS_PER_MAJOR[currency]);
}

/** What the provider has moved once the order is final. */
function getTransferredAmount(order: OrderRecord): number {
  if (order.behavior === 'fail' || order.behavior === 'reverse') return 0;
  const amount = getOrderedAmount(order);
  return order.behavior === 'wrong_amount' ? Math.ceil(amount / 2) : amount;
}

export function* checkSubmissions({ state, orders }: Evidence) {
  const operationGroups = groupBy(listOperations(state), ({ reference }) => reference);
  for (const [reference, submissions] of groupBy(orders, (order) => order.reference)) {
    const submitted = submissions.map((order) => `${getOrderedAmount(order)} ${order.currency}`);
    const operations = operationGroups.get(reference) ?? [];
    const stored = operations.map(({ amount, currency }) => `${amount} ${currency}`);
    if (submitted.join() !== stored.join()) {
      yield `${reference} was submitted as [${submitted}], but stored as [${stored}]`;
    }
  }
}

export function* checkReconciliation({ state, orders, isFinal }: Evidence) {
  if (!isFinal) return;
  const orderGroups = groupBy(orders, (order) => order.reference);
  const rowGroups = groupBy(state.walletTx, (row) => row.ref_id);
  for (const { id, kind, status, reference } of listOperations(state)) {
    const transferredAmount = sumBy(orderGroups.get(reference) ?? [], getTransferredAmount);
    const postedAmount = sumRows(rowGroups.get(id)) * (kind === 'topup' ? 1 : -1);
    if (postedAmount !== transferredAmount) {
      yield `${kind} ${id} (${status}) posted ${postedAmount}, but the provider moved ${transferredAmount}`;
    }
  }
}

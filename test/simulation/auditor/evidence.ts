import type { WalletTx } from '@ayari/domain/wallet/documents';

import type { OrderRecord } from '../../../dev/standIns/providerOrders';
import type { DocumentEvent, State } from '../replica';

// The auditor imports only types from outside this directory, so it cannot inherit a handler's bug.

export const HOUR_MS = 3_600_000;

export interface Evidence {
  state: State;
  /** The changes that the latest step made. */
  changes: DocumentEvent[];
  /** The providers' own records of the orders that they received. */
  orders: OrderRecord[];
  /** Users with a change whose trigger has not been delivered yet. */
  unpropagatedUserIds: Set<string>;
  nowMs: number;
  /** The latest step ran the sweeps. */
  isSwept: boolean;
  /** Every deadline has passed, and the providers and moderators have answered everything. */
  isFinal: boolean;
}

/** Yields a description of each violation. */
export type Invariant = (evidence: Evidence) => Iterable<string>;

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function sumRows(rows: WalletTx[] = []): number {
  return sumBy(rows, (row) => (row.status === 'succeeded' ? row.amount : 0));
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

export function filterByStatus<Item extends { status: string }>(
  items: Item[],
  ...statuses: Item['status'][]
): Item[] {
  return items.filter(({ status }) => statuses.includes(status));
}

export function listOperations(state: State) {
  return [...state.topUps, ...state.recharges, ...state.withdrawals];
}

export function hasOpenReport(state: State, documentId: string): boolean {
  return filterByStatus(state.reports, 'open').some(({ context_path }) =>
    context_path.endsWith(`/${documentId}`),
  );
}

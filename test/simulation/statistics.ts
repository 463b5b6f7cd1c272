import { CALLABLE_NAMES } from '@ayari/domain/contract';

import type { DocumentEvent } from './replica';

/** Counts by label: `call <name> <outcome>`, `event <name>` or `state <collection.field> <value>`. */
export type Statistics = Record<string, number>;

const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'];

/** The values that a full run must store at least once. */
const EXPECTED_STATES: Record<string, string[]> = {
  'rides.status': ['open', 'full', 'departed', 'completed', 'cancelled'],
  'bookings.status': ['requested', 'accepted', 'declined', 'cancelled', 'completed'],
  'bookings.cancellation_reason': [
    'expired',
    'passenger',
    'driver',
    'ride_cancelled',
    'dispute',
    'moderation',
  ],
  'bookings.dispute.status': ['open', 'refunded', 'released'],
  'bookings.awaits_funds': ['true'],
  'cars.status': ['active', 'paused', 'deleted'],
  'rentals.status': ['requested', 'approved', 'declined', 'cancelled', 'active', 'returned'],
  'rentals.closure_reason': [
    'owner',
    'borrower',
    'dates_taken',
    'expired',
    'no_handover',
    'moderation',
  ],
  'rentals.overdue_step': ['notified', 'reported'],
  'rentals.awaits_funds': ['true'],
  'topUps.status': PAYMENT_STATUSES,
  'recharges.status': PAYMENT_STATUSES,
  'withdrawals.status': PAYMENT_STATUSES,
  'walletTx.type': ['topup', 'payment', 'earning', 'refund', 'recharge', 'withdrawal', 'reversal'],
  'reports.category': [
    'dispute',
    'overdue_rental',
    'payment_pending',
    'payment_mismatch',
    'negative_balance',
  ],
  'moderatorActions.status': ['done', 'failed'],
  'users.status': ['active', 'suspended', 'deleted'],
};

export function addCount(statistics: Statistics, label: string, count = 1): void {
  statistics[label] = (statistics[label] ?? 0) + count;
}

export function countTransitions(statistics: Statistics, event: DocumentEvent): void {
  for (const path of Object.keys(EXPECTED_STATES)) {
    const [collection, ...fields] = path.split('.');
    if (collection !== event.collection) continue;
    const readValue = (document) => fields.reduce((value, field) => value?.[field], document);
    const value = readValue(event.after);
    if (value && value !== readValue(event.before)) addCount(statistics, `state ${path} ${value}`);
  }
}

export function sumCounts(statistics: Statistics, labelPattern: RegExp): number {
  const entries = Object.entries(statistics).filter(([label]) => labelPattern.test(label));
  return entries.reduce((total, [, count]) => total + count, 0);
}

export function getSuccessRatio(statistics: Statistics): number {
  return sumCounts(statistics, /^call \w+ ok$/) / sumCounts(statistics, /^call /);
}

/** The callables that never succeeded, and the states that were never stored. */
export function listCoverageGaps(statistics: Statistics): string[] {
  const expectedLabels = [
    ...CALLABLE_NAMES.map((name) => `call ${name} ok`),
    ...Object.entries(EXPECTED_STATES).flatMap(([path, values]) =>
      values.map((value) => `state ${path} ${value}`),
    ),
  ];
  return expectedLabels.filter((label) => !statistics[label]);
}

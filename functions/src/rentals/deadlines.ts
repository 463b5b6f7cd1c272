import type { Car, Rental } from '@ayari/domain/rentals/documents';
import {
  getNextDeadline,
  isLiveRental,
  type RentalDeadline,
} from '@ayari/domain/rentals/lifecycle';
import type { Sweep } from '../core/feature';
import { runTransaction, type Transaction } from '../core/transaction';
import { announceOverdue, reportOverdue } from './overdueSteps';
import { listRentalEntries, refreshCar } from './storage';
import { abortRental, completeRental, expireRental } from './transitions';

// Handlers and sweeps read through the same two loaders, so a late sweep changes no outcome.

type DeadlineHandler = (tx: Transaction, rental: Rental, dueMs: number) => Promise<void>;

const DEADLINE_HANDLERS: Record<RentalDeadline['kind'], DeadlineHandler> = {
  expiry: expireRental,
  no_handover: (tx, rental) => abortRental(tx, rental, 'no_handover'),
  auto_return: completeRental,
  overdue: announceOverdue,
  overdue_report: reportOverdue,
};

async function applyDeadlines(tx: Transaction, rentalId: string): Promise<void> {
  const rental = await tx.get('rentals', rentalId);
  const deadline = getNextDeadline(rental);
  if (!deadline || tx.nowMs < deadline.dueMs) return;
  await DEADLINE_HANDLERS[deadline.kind](tx, rental, deadline.dueMs);
  await applyDeadlines(tx, rentalId);
}

/** Reads a car, first applying the due deadlines of its rentals. A deleted car is `not_found`. */
export async function loadCar(tx: Transaction, carId: string): Promise<Car> {
  for (const { id, due_at } of await listRentalEntries(tx, carId)) {
    if (due_at !== null && due_at <= tx.nowMs) await applyDeadlines(tx, id);
  }
  return tx.get('cars', carId);
}

/** Reads a rental, first applying the due deadlines of its car's rentals. */
export async function loadRental(tx: Transaction, rentalId: string): Promise<Rental> {
  const rental = await tx.get('rentals', rentalId);
  if (isLiveRental(rental)) await loadCar(tx, rental.car_id);
  return tx.get('rentals', rentalId);
}

export const rentalSweep: Sweep<'rentals'> = {
  collection: 'rentals',
  getLockKey: (rental) => rental.owner_id,
  process: (server, id) => runTransaction(server, (tx) => loadRental(tx, id)),
};

export const carSweep: Sweep<'cars'> = {
  collection: 'cars',
  process: (server, id) => runTransaction(server, (tx) => refreshCar(tx, id)),
};

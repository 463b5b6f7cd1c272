import { Refusal } from '@ayari/domain/errors';
import { getRentalActions, type RentalAction } from '@ayari/domain/rentals/actions';
import type { Car, Rental } from '@ayari/domain/rentals/documents';
import { getRentalRole } from '@ayari/domain/rentals/lifecycle';
import type { Transaction } from '../core/transaction';
import { loadCar, loadRental } from './deadlines';

export async function loadOwnCar(tx: Transaction, uid: string, carId: string): Promise<Car> {
  const car = await loadCar(tx, carId);
  if (car.owner_id !== uid) throw new Refusal('not_found');
  return car;
}

/** Refuses with `not_found` if `uid` is neither party. */
export async function loadOwnRental(
  tx: Transaction,
  uid: string,
  rentalId: string,
): Promise<Rental> {
  const { owner_id, borrower_id } = await tx.get('rentals', rentalId);
  if (uid !== owner_id && uid !== borrower_id) throw new Refusal('not_found');
  return loadRental(tx, rentalId);
}

function createActionRefusal(rental: Rental, uid: string, action: RentalAction): Refusal {
  if (rental.status !== 'approved') return new Refusal('invalid_state');
  if (action === 'confirmHandover' && uid === rental.borrower_id) {
    return new Refusal('handover_too_early', { start_date: rental.start_date });
  }
  return new Refusal(action === 'confirmReturn' ? 'handover_unconfirmed' : 'invalid_state');
}

/** Refuses unless `uid` is a party to the rental and can take `action` now. */
export async function loadRentalForAction(
  tx: Transaction,
  uid: string,
  rentalId: string,
  action: RentalAction,
): Promise<Rental> {
  const rental = await loadOwnRental(tx, uid, rentalId);
  if (getRentalActions(rental, getRentalRole(rental, uid), tx.nowMs)[action]) return rental;
  throw createActionRefusal(rental, uid, action);
}

import { isDeepStrictEqual } from 'node:util';
import type { User } from '@ayari/domain/accounts/documents';
import { isActive, toPersonSummary } from '@ayari/domain/accounts/profiles';
import { getCarCurrency } from '@ayari/domain/rentals/cars';
import { getCarToday, getDayEndMs } from '@ayari/domain/rentals/dates';
import type { Car, Rental, RentalEntry } from '@ayari/domain/rentals/documents';
import { getNextDeadline, isBookedRental, isLiveRental } from '@ayari/domain/rentals/lifecycle';
import { listFilterKeys } from '@ayari/domain/rentals/search';
import { getCityId } from '@ayari/domain/towns/towns';
import type { Transaction } from '../core/transaction';

// Every change to a car or a live rental passes through here, which keeps derived data consistent.

type CarFields = Omit<
  Car,
  'owner_id' | 'owner' | 'currency' | 'is_listed' | 'city_id' | 'filter_keys' | 'due_at'
>;

export function saveCar(tx: Transaction, owner: User, fields: CarFields): void {
  const today = getCarToday(fields, tx.nowMs);
  const listingEndMs = getDayEndMs(fields, fields.available_to);
  const isListed = fields.status === 'active' && isActive(owner) && tx.nowMs < listingEndMs;
  tx.set('cars', {
    ...fields,
    owner_id: owner.id,
    owner: toPersonSummary(owner),
    currency: getCarCurrency(fields),
    blocked_dates: fields.blocked_dates.filter((date) => date >= today),
    is_listed: isListed,
    city_id: getCityId(fields.town_id),
    filter_keys: listFilterKeys(fields),
    due_at: isListed ? listingEndMs : null,
  });
}

/** Recomputes a car's derived fields after its owner or the date has changed. */
export async function refreshCar(tx: Transaction, carId: string): Promise<void> {
  const car = await tx.get('cars', carId);
  saveCar(tx, await tx.get('users', car.owner_id), car);
}

async function syncBookedRanges(tx: Transaction, carId: string, entries: RentalEntry[]) {
  const car = await tx.get('cars', carId);
  const ranges = entries
    .filter(isBookedRental)
    .map(({ start_date, end_date }) => ({ start_date, end_date }));
  // Each write to a car costs a read for every search that shows it.
  if (isDeepStrictEqual(ranges, car.booked_ranges)) return;
  tx.set('cars', { ...car, booked_ranges: ranges });
}

/** Saves a rental that is live, or that this transaction has closed. */
export async function saveRental(tx: Transaction, fields: Rental): Promise<void> {
  const rental = { ...fields, due_at: getNextDeadline(fields)?.dueMs ?? null };
  tx.set('rentals', rental);

  const { id, borrower_id, status, start_date, end_date, due_at } = rental;
  const record = await tx.get('carRecords', rental.car_id);
  const entries = record.live_rentals.filter((entry) => entry.id !== id);
  if (isLiveRental(rental)) entries.push({ id, borrower_id, status, start_date, end_date, due_at });
  entries.sort((first, second) => first.start_date.localeCompare(second.start_date));
  tx.set('carRecords', { ...record, live_rentals: entries });
  await syncBookedRanges(tx, rental.car_id, entries);
}

/** The car's live rentals, earliest start first. */
export async function listRentalEntries(tx: Transaction, carId: string): Promise<RentalEntry[]> {
  return (await tx.get('carRecords', carId)).live_rentals;
}

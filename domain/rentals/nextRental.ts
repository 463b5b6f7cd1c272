import type { Rental } from './documents';
import { getRentalStatus, isBookedRental } from './lifecycle';

/** The approved or active rental that starts first. */
export function findNextRental(rentals: Rental[], nowMs: number): Rental | undefined {
  return rentals
    .filter((rental) => isBookedRental({ status: getRentalStatus(rental, nowMs) }))
    .sort((first, second) => first.start_date.localeCompare(second.start_date))[0];
}

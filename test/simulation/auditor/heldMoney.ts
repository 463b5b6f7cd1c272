import type { Rental } from '@ayari/domain/rentals/documents';
import type { Booking, Ride } from '@ayari/domain/rides/documents';
import type { WalletTx } from '@ayari/domain/wallet/documents';

import { groupBy, HOUR_MS, sumRows, type Evidence } from './evidence';

/** Where a price should be. The payer has paid the sum of both parts. */
interface Allocation {
  heldAmount?: number;
  earnedAmount?: number;
}

function getLateCancellationAmount(booking: Booking, rows: WalletTx[]): number {
  const refundTimes = rows.filter(({ type }) => type === 'refund').map((row) => row.created_at);
  if (booking.cancellation_reason !== 'passenger' || refundTimes.length === 0) return 0;
  const isLate = booking.depart_at - Math.min(...refundTimes) <= 24 * HOUR_MS;
  return isLate ? Math.floor(booking.amount / 2) : 0;
}

function allocateFare(booking: Booking, rideStatus: Ride['status'], rows: WalletTx[]): Allocation {
  if (booking.status === 'accepted') return { heldAmount: booking.amount };
  if (booking.status === 'completed') return { earnedAmount: booking.amount };
  if (rideStatus === 'cancelled') return {};
  const amount = getLateCancellationAmount(booking, rows);
  return rideStatus === 'completed' ? { earnedAmount: amount } : { heldAmount: amount };
}

function allocateRent({ status, amount }: Rental): Allocation {
  if (status === 'approved' || status === 'active') return { heldAmount: amount };
  return status === 'returned' ? { earnedAmount: amount } : {};
}

function* compareAllocation(trip: Booking | Rental, rows: WalletTx[], allocation: Allocation) {
  const { heldAmount = 0, earnedAmount = 0 } = allocation;
  const [payerId, payeeId] =
    'ride_id' in trip ? [trip.passenger_id, trip.driver_id] : [trip.borrower_id, trip.owner_id];
  const sumUserRows = (uid: string) =>
    sumRows(rows.filter((row) => row.user_id === uid && row.currency === trip.currency));
  const actual = `paid ${-sumUserRows(payerId)}, held ${trip.held_amount}, earned ${sumUserRows(payeeId)}`;
  const expected = `paid ${heldAmount + earnedAmount}, held ${heldAmount}, earned ${earnedAmount}`;
  if (actual !== expected) yield `${trip.id} (${trip.status}) has ${actual}; expected ${expected}`;
}

export function* checkHeldMoney({ state }: Evidence) {
  const rowGroups = groupBy(state.walletTx, (row) => row.ref_id);
  const rideStatuses = new Map(state.rides.map(({ id, status }) => [id, status]));
  for (const booking of state.bookings) {
    const rows = rowGroups.get(booking.id) ?? [];
    // A ride is erased with its driver's account, by which time it is in one of these statuses.
    const erasedStatus = booking.refunded_amount === booking.amount ? 'cancelled' : 'completed';
    const rideStatus = rideStatuses.get(booking.ride_id) ?? erasedStatus;
    yield* compareAllocation(booking, rows, allocateFare(booking, rideStatus, rows));
  }
  for (const rental of state.rentals) {
    yield* compareAllocation(rental, rowGroups.get(rental.id) ?? [], allocateRent(rental));
  }
}

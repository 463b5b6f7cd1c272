import { randomInt } from 'node:crypto';
import { LIMITS } from '@ayari/domain/limits';
import { getClearingDeadlineMs } from '@ayari/domain/rides/actions';
import type { Booking, CancellationReason } from '@ayari/domain/rides/documents';
import { BOOKING_LIFECYCLE, type BookingEvent } from '@ayari/domain/rides/lifecycle';
import { releaseSeats } from '@ayari/domain/rides/seats';
import { resolveReport } from '../core/reports';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';
import { creditEarning, holdFare, reclaimEarning, refundFare } from './fares';
import { saveRide } from './storage';

interface Closure {
  event: 'decline' | 'expire' | 'cancel' | 'refund';
  reason: CancellationReason | null;
  /** Defaults to everything that the passenger paid. */
  refundAmount?: number;
}

function applyEvent(booking: Booking, event: BookingEvent): Booking {
  const { from, to } = BOOKING_LIFECYCLE[event];
  if (!from.includes(booking.status)) {
    throw new Error(`Event ${event} is invalid for bookings/${booking.id} in ${booking.status}`);
  }
  return { ...booking, status: to };
}

function generateBoardingCode(): string {
  const digitCount = LIMITS.boardingCodeDigits;
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

async function adjustTripsCompleted(tx: Transaction, uid: string, delta: number): Promise<void> {
  const user = await tx.get('users', uid);
  saveUser(tx, { ...user, trips_completed: user.trips_completed + delta });
}

/** A ride counts once for its driver, and only while it has a completed booking. */
async function countCompletion(tx: Transaction, booking: Booking, delta: 1 | -1): Promise<void> {
  const manifest = await tx.get('rideManifests', booking.ride_id);
  const previousCount = manifest.completed_booking_count;
  const count = previousCount + delta;
  tx.set('rideManifests', { ...manifest, completed_booking_count: count });
  await adjustTripsCompleted(tx, booking.passenger_id, delta);
  if (previousCount === 0 || count === 0) await adjustTripsCompleted(tx, booking.driver_id, delta);
}

export function getDisputeReportId(bookingId: string): string {
  return `dispute_${bookingId}`;
}

/** Resolves the report of an open dispute. The caller saves the returned booking. */
export async function closeDispute(
  tx: Transaction,
  booking: Booking,
  status: 'refunded' | 'released',
): Promise<Booking> {
  if (booking.dispute?.status !== 'open') return booking;
  await resolveReport(tx, getDisputeReportId(booking.id));
  return { ...booking, dispute: { ...booking.dispute, status } };
}

/** Debits the fare and gives the passenger the plate and a boarding code. */
export async function acceptBooking(tx: Transaction, booking: Booking): Promise<Booking> {
  const { id, passenger_id, driver_id } = booking;
  const { plate } = await tx.get('rideManifests', booking.ride_id);
  tx.set('tripCards', {
    id,
    passenger_id,
    driver_id,
    plate,
    boarding_code: generateBoardingCode(),
    last_wrong_code: null,
  });
  return holdFare(tx, applyEvent(booking, 'accept'));
}

export async function completeBooking(
  tx: Transaction,
  booking: Booking,
  completionMs: number,
): Promise<Booking> {
  await countCompletion(tx, booking, 1);
  const clears_at = getClearingDeadlineMs(booking, completionMs);
  return creditEarning(tx, { ...applyEvent(booking, 'complete'), clears_at });
}

/** Ends a booking without a trip: releases its seats, deletes its trip card and refunds it. */
export async function closeBooking(
  tx: Transaction,
  booking: Booking,
  { event, reason, refundAmount }: Closure,
): Promise<Booking> {
  let closed = await closeDispute(tx, applyEvent(booking, event), 'refunded');
  if (booking.status === 'completed') {
    await countCompletion(tx, booking, -1);
    closed = await reclaimEarning(tx, closed);
  }
  if (booking.status !== 'requested') tx.delete('tripCards', booking.id);
  saveRide(tx, releaseSeats(await tx.get('rides', booking.ride_id), booking, booking.seats));
  const amount = refundAmount ?? closed.held_amount;
  return refundFare(tx, { ...closed, cancellation_reason: reason }, amount);
}

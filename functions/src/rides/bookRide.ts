import type { User } from '@ayari/domain/accounts/documents';
import { isActive, toPersonSummary } from '@ayari/domain/accounts/profiles';
import type { ParsedInput } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import type { Booking, Ride, Segment } from '@ayari/domain/rides/documents';
import {
  getRequestDeadlineMs,
  isLiveBooking,
  isScheduledRide,
} from '@ayari/domain/rides/lifecycle';
import { getBookingAmount } from '@ayari/domain/rides/pricing';
import { crossesBorder, findSegment, getStop } from '@ayari/domain/rides/route';
import { countFreeSeats, reserveSeats } from '@ayari/domain/rides/seats';
import { meetsWomenOnlyRule, needsCompanionConfirmation } from '@ayari/domain/rides/womenOnly';
import { openTripConversation } from '../chat/tripConversation';
import { requireNotBlocked } from '../core/blocks';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { requireFunds } from '../ledger';
import { acceptBooking } from './bookingTransitions';
import { loadRide } from './deadlines';
import { notifyDriver } from './notices';
import { markRidesUsed, saveBooking, saveRide } from './storage';

interface Parties {
  passenger: User;
  driver: User;
}

async function requireEligibleParties(tx: Transaction, ride: Ride, { passenger, driver }: Parties) {
  if (passenger.id === driver.id) throw new Refusal('own_ride');
  if (!meetsWomenOnlyRule(passenger, ride)) throw new Refusal('women_only');
  // A moderator's edit to the driver applies before its trigger has cancelled the ride.
  if (!isScheduledRide(ride) || !isActive(driver) || !meetsWomenOnlyRule(driver, ride)) {
    throw new Refusal('ride_closed');
  }
  await requireNotBlocked(tx, passenger.id, driver.id);
  const { entries } = await tx.get('rideManifests', ride.id);
  if (entries.some((entry) => entry.passenger_id === passenger.id && isLiveBooking(entry))) {
    throw new Refusal('already_booked');
  }
}

/** Refuses unless the route, the seats and the price are still those that the passenger saw. */
function requireQuotedSegment(ride: Ride, input: ParsedInput<'bookRide'>): Segment {
  const segment = findSegment(ride.stops, input.from_town_id, input.to_town_id);
  if (!segment) throw new Refusal('not_on_route');
  if (countFreeSeats(ride, segment) < input.seats) throw new Refusal('not_enough_seats');
  const amount = getBookingAmount(ride, segment, input.seats);
  if (input.amount !== amount || input.currency !== ride.currency) {
    throw new Refusal('amount_changed', { amount, currency: ride.currency });
  }
  return segment;
}

function buildRequest(
  tx: Transaction,
  ride: Ride,
  { passenger, driver }: Parties,
  segment: Segment,
  seatCount: number,
): Booking {
  const fromStop = getStop(ride.itinerary, segment.from_index);
  const toStop = getStop(ride.itinerary, segment.to_index);
  const deadlineMs = getRequestDeadlineMs(ride.depart_at, tx.nowMs);
  return {
    ...segment,
    id: tx.createId('bookings'),
    ride_id: ride.id,
    passenger_id: passenger.id,
    passenger: toPersonSummary(passenger),
    driver_id: driver.id,
    driver: toPersonSummary(driver),
    from_town_id: fromStop.town_id,
    to_town_id: toStop.town_id,
    depart_at: ride.depart_at,
    board_at: fromStop.stop_at,
    arrive_at: toStop.stop_at,
    delay_minutes: ride.delay_minutes,
    meeting_point: fromStop.meeting_point,
    car: ride.car,
    women_only: ride.women_only,
    crosses_border: crossesBorder(ride.stops, segment),
    seats: seatCount,
    amount: getBookingAmount(ride, segment, seatCount),
    currency: ride.currency,
    held_amount: 0,
    clearing_amount: 0,
    refunded_amount: 0,
    status: 'requested',
    cancellation_reason: null,
    awaits_funds: false,
    respond_by_at: deadlineMs,
    boarded_at: null,
    boarding_attempts: 0,
    clears_at: null,
    dispute: null,
    rated_by: [],
    is_settled: false,
    due_at: deadlineMs,
    created_at: tx.nowMs,
  };
}

function openBookingConversation(tx: Transaction, booking: Booking, parties: Parties) {
  const { id, ride_id, seats, from_town_id, to_town_id, board_at } = booking;
  return openTripConversation(tx, {
    sender: parties.passenger,
    recipient: parties.driver,
    trip: { kind: 'booking', booking_id: id, ride_id, seats, from_town_id, to_town_id, board_at },
  });
}

export const bookRide: Handler<'bookRide'> = async (tx, passenger, input) => {
  const ride = await loadRide(tx, input.ride_id);
  const parties = { passenger, driver: await tx.get('users', ride.driver_id) };
  await requireEligibleParties(tx, ride, parties);
  if (needsCompanionConfirmation(ride, input.seats) && !input.companions_confirmed) {
    throw new Refusal('companions_unconfirmed');
  }
  const request = buildRequest(tx, ride, parties, requireQuotedSegment(ride, input), input.seats);

  saveRide(tx, reserveSeats(ride, request, request.seats));
  await markRidesUsed(tx, passenger.id);
  await openBookingConversation(tx, request, parties);

  // Funds are checked after every other refusal, so that nobody tops up in vain.
  if (ride.instant_booking) {
    await acceptBooking(tx, request);
    await notifyDriver(tx, request, 'booking_instant');
    return { booking_id: request.id, status: 'accepted' };
  }
  await saveBooking(tx, request);
  await requireFunds(tx, passenger.id, request.amount, request.currency);
  await notifyDriver(tx, request, 'booking_requested');
  return { booking_id: request.id, status: 'requested' };
};

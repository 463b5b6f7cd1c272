import { toPersonSummary } from '@ayari/domain/accounts/profiles';
import type { RideDraft } from '@ayari/domain/rides/contract';
import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { toRideFields } from '@ayari/domain/rides/drafts';
import { getRequestDeadlineMs } from '@ayari/domain/rides/lifecycle';
import { getFullSegment, getStop } from '@ayari/domain/rides/route';

import { buildRideDraft } from './rides';
import { START_MS } from './startTime';
import { buildUser } from './users';

/** An open ride without bookings, as `buildRideDraft` describes it at `START_MS`. */
export function buildRide(
  overrides: Partial<Ride> = {},
  draftOverrides: Partial<RideDraft> = {},
): Ride {
  const draft = buildRideDraft(START_MS, draftOverrides);
  const fields = toRideFields(draft);
  return {
    ...fields,
    id: 'ride1',
    driver_id: 'driver1',
    driver: toPersonSummary(buildUser({ id: 'driver1' })),
    delay_minutes: 0,
    seats_free: draft.seats_total,
    leg_seats_taken: draft.stops.slice(1).map(() => 0),
    series_id: null,
    status: 'open',
    search_keys: [],
    due_at: fields.depart_at,
    created_at: START_MS,
    ...overrides,
  };
}

/** An accepted booking of 2 seats for the whole of `ride`. */
export function buildBooking(overrides: Partial<Booking> = {}, ride = buildRide()): Booking {
  const amount = 2 * ride.price_per_seat;
  return {
    ...getFullSegment(ride.stops),
    id: 'booking1',
    ride_id: ride.id,
    passenger_id: 'passenger1',
    passenger: toPersonSummary(buildUser({ id: 'passenger1', display_name: 'Ngozi Okafor' })),
    driver_id: ride.driver_id,
    driver: ride.driver,
    from_town_id: getStop(ride.stops, 0),
    to_town_id: getStop(ride.stops, -1),
    depart_at: ride.depart_at,
    board_at: ride.depart_at,
    arrive_at: getStop(ride.itinerary, -1).stop_at,
    delay_minutes: 0,
    meeting_point: '',
    car: ride.car,
    women_only: ride.women_only,
    crosses_border: false,
    seats: 2,
    amount,
    currency: ride.currency,
    held_amount: amount,
    clearing_amount: 0,
    refunded_amount: 0,
    status: 'accepted',
    cancellation_reason: null,
    awaits_funds: false,
    respond_by_at: getRequestDeadlineMs(ride.depart_at, START_MS),
    boarded_at: null,
    boarding_attempts: 0,
    clears_at: null,
    dispute: null,
    rated_by: [],
    is_settled: false,
    due_at: null,
    created_at: START_MS,
    ...overrides,
  };
}

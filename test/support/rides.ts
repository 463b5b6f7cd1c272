import type { User } from '@ayari/domain/accounts/documents';
import type { CallInput } from '@ayari/domain/contract';
import type { RideDraft } from '@ayari/domain/rides/contract';
import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { getBookingAmount } from '@ayari/domain/rides/pricing';
import { findSegment, getFullSegment, getStop } from '@ayari/domain/rides/route';
import { DAY_MS } from '@ayari/domain/time/durations';
import { getLocalDate } from '@ayari/domain/time/zonedTime';

import type { ServerHelpers } from './serverHelpers';

export const TOWN_IDS = {
  lagos: '2332459',
  ikeja: '2338313',
  sagamu: '2323411',
  ore: '2325821',
  beninCity: '2347283',
  ibadan: '2339354',
  cotonou: '2394819',
  accra: '2306104',
  nairobi: '184745',
  mombasa: '186301',
};

type OfferOverrides = Partial<CallInput<'offerRide'>>;
type BookingOverrides = Partial<CallInput<'bookRide'>>;

export function buildStops(...townIds: string[]): RideDraft['stops'] {
  return townIds.map((town_id) => ({ town_id, offset_minutes: null, meeting_point: '' }));
}

/** Lagos → Sagamu → Ore → Benin City at 08:00, three days after `nowMs`: 3 seats at ₦500. */
export function buildRideDraft(nowMs: number, overrides: Partial<RideDraft> = {}): RideDraft {
  return {
    stops: buildStops(TOWN_IDS.lagos, TOWN_IDS.sagamu, TOWN_IDS.ore, TOWN_IDS.beninCity),
    date: getLocalDate(nowMs + 3 * DAY_MS, 'Africa/Lagos'),
    time: '08:00',
    seats_total: 3,
    price_per_seat: 500,
    leg_prices: null,
    currency: 'NGN',
    car: { description: 'Toyota Corolla', colour: 'Silver' },
    plate: 'KJA 482 XY',
    women_only: false,
    instant_booking: false,
    notes: '',
    ...overrides,
  };
}

export async function offerRide(
  server: ServerHelpers,
  driverId: string,
  overrides: OfferOverrides = {},
): Promise<Ride> {
  const input = { ...buildRideDraft(server.clock.now()), repeat: null, ...overrides };
  const { ride_id } = await server.call(driverId, 'offerRide', input);
  return server.getDocument('rides', ride_id);
}

/** One seat for the whole route unless overridden, with the amount that the app would show. */
export function buildBookingInput(
  ride: Ride,
  overrides: BookingOverrides = {},
): CallInput<'bookRide'> {
  const {
    from_town_id = getStop(ride.stops, 0),
    to_town_id = getStop(ride.stops, -1),
    seats = 1,
  } = overrides;
  const segment = findSegment(ride.stops, from_town_id, to_town_id) ?? getFullSegment(ride.stops);
  return {
    ride_id: ride.id,
    from_town_id,
    to_town_id,
    seats,
    amount: getBookingAmount(ride, segment, seats),
    currency: ride.currency,
    companions_confirmed: false,
    ...overrides,
  };
}

/** The passenger's wallet must already hold the fare. */
export async function requestBooking(
  server: ServerHelpers,
  passengerId: string,
  ride: Ride,
  overrides: BookingOverrides = {},
): Promise<Booking> {
  const input = buildBookingInput(ride, overrides);
  const { booking_id } = await server.call(passengerId, 'bookRide', input);
  return server.getDocument('bookings', booking_id);
}

export async function acceptBooking(server: ServerHelpers, booking: Booking): Promise<Booking> {
  const input = { booking_id: booking.id, response: 'accept' } as const;
  await server.call(booking.driver_id, 'respondBooking', input);
  return server.getDocument('bookings', booking.id);
}

/** A user whose wallet holds `amount` naira. */
export async function createPassenger(
  server: ServerHelpers,
  amount = 1000,
  overrides: Partial<User> = {},
): Promise<User> {
  const passenger = await server.createUser({ display_name: 'Ngozi Okafor', ...overrides });
  await server.fundWallet(passenger.id, amount, 'NGN');
  return passenger;
}

/** A new driver, the default ride, and a new passenger with ₦1,000 who has not booked. */
export async function setUpRide(server: ServerHelpers, overrides: OfferOverrides = {}) {
  const driver = await server.createUser();
  const ride = await offerRide(server, driver.id, overrides);
  return { driver, ride, passenger: await createPassenger(server) };
}

/** `setUpRide`, then a request for 2 seats: ₦1,000 by default. `ride` predates the request. */
export async function setUpRequest(
  server: ServerHelpers,
  offerOverrides: OfferOverrides = {},
  bookingOverrides: BookingOverrides = {},
) {
  const trip = await setUpRide(server, offerOverrides);
  const overrides = { seats: 2, ...bookingOverrides };
  const booking = await requestBooking(server, trip.passenger.id, trip.ride, overrides);
  return { ...trip, booking };
}

/** `setUpRequest`, accepted. */
export async function setUpAcceptedBooking(...args: Parameters<typeof setUpRequest>) {
  const trip = await setUpRequest(...args);
  return { ...trip, booking: await acceptBooking(args[0], trip.booking) };
}

/** Moves the clock to the arrival at the last stop, and completes the ride as its driver. */
export async function completeRide(server: ServerHelpers, ride: Ride): Promise<void> {
  server.clock.setTime(getStop(ride.itinerary, -1).stop_at);
  await server.call(ride.driver_id, 'completeRide', { ride_id: ride.id });
}

import type { Booking, Ride } from './documents';
import { getBookingStatus, getRideStatus, isLiveBooking, LIVE_RIDE_STATUSES } from './lifecycle';
import { getStop } from './route';
import { applyDelay } from './schedule';

/** A ride that the user drives, or a booking that the user holds. Its times include any delay. */
export type Trip = { fromTownId: string; toTownId: string; startMs: number; endMs: number } & (
  { role: 'driver'; ride: Ride } | { role: 'passenger'; booking: Booking }
);

function toDriverTrip(ride: Ride): Trip {
  return {
    role: 'driver',
    ride,
    fromTownId: getStop(ride.stops, 0),
    toTownId: getStop(ride.stops, -1),
    startMs: applyDelay(ride.depart_at, ride.delay_minutes),
    endMs: applyDelay(getStop(ride.itinerary, -1).stop_at, ride.delay_minutes),
  };
}

function toPassengerTrip(booking: Booking): Trip {
  return {
    role: 'passenger',
    booking,
    fromTownId: booking.from_town_id,
    toTownId: booking.to_town_id,
    startMs: applyDelay(booking.board_at, booking.delay_minutes),
    endMs: applyDelay(booking.arrive_at, booking.delay_minutes),
  };
}

/** The earliest live trip that has not arrived; otherwise the latest that awaits completion. */
export function findNextTrip(rides: Ride[], bookings: Booking[], nowMs: number): Trip | undefined {
  const liveRides = rides.filter((ride) => LIVE_RIDE_STATUSES.includes(getRideStatus(ride, nowMs)));
  const liveBookings = bookings.filter((booking) =>
    isLiveBooking({ status: getBookingStatus(booking, nowMs) }),
  );
  const trips = [...liveRides.map(toDriverTrip), ...liveBookings.map(toPassengerTrip)];
  trips.sort((a, b) => a.startMs - b.startMs);
  return trips.find((trip) => trip.endMs > nowMs) ?? trips.at(-1);
}

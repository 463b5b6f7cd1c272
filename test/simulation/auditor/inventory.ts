import type { Booking, Ride } from '@ayari/domain/rides/documents';

import { filterByStatus, groupBy, HOUR_MS, sumBy, type Evidence } from './evidence';

function countSeatsPerLeg(ride: Ride, bookings: Booking[]): number[] {
  const seatedBookings = filterByStatus(bookings, 'requested', 'accepted', 'completed');
  return ride.stops.slice(1).map((_, legIndex) =>
    sumBy(seatedBookings, ({ from_index, to_index, seats }) => {
      const isOnLeg = from_index <= legIndex && legIndex < to_index;
      return isOnLeg || ride.leg_prices === null ? seats : 0;
    }),
  );
}

export function* checkSeats({ state }: Evidence) {
  const bookingGroups = groupBy(state.bookings, (booking) => booking.ride_id);
  for (const ride of state.rides) {
    const { id, seats_total, seats_free, leg_seats_taken, status } = ride;
    const bookings = bookingGroups.get(id) ?? [];
    const soldCounts = countSeatsPerLeg(ride, bookings);
    const freeCount = seats_total - Math.min(...soldCounts);
    if (Math.max(...soldCounts) > seats_total) {
      yield `rides/${id} sold [${soldCounts}] of ${seats_total} seats`;
    }
    if (soldCounts.join() !== leg_seats_taken.join() || seats_free !== freeCount) {
      yield `rides/${id} sold [${soldCounts}], but stores [${leg_seats_taken}] and ${seats_free} free`;
    }
    if (status === (freeCount > 0 ? 'full' : 'open')) {
      yield `rides/${id} is ${status} with ${freeCount} free seats`;
    }
    const liveBookings = filterByStatus(bookings, 'requested', 'accepted');
    const occupantIds = [ride.driver_id, ...liveBookings.map((booking) => booking.passenger_id)];
    if (new Set(occupantIds).size < occupantIds.length) {
      yield `rides/${id} has a duplicate occupant in [${occupantIds}]`;
    }
  }
}

export function* checkRentalDates({ state }: Evidence) {
  const bookedRentals = filterByStatus(state.rentals, 'approved', 'active');
  for (const [carId, rentals] of groupBy(bookedRentals, (rental) => rental.car_id)) {
    const car = state.cars.find(({ id, status }) => id === carId && status !== 'deleted');
    if (!car) yield `cars/${carId} is deleted, but has a booked rental`;
    const takenDates = new Set(car?.blocked_dates);
    for (const { start_date, end_date } of rentals) {
      for (let ms = Date.parse(start_date); ms <= Date.parse(end_date); ms += 24 * HOUR_MS) {
        const date = new Date(ms).toISOString().slice(0, 10);
        if (takenDates.has(date)) yield `cars/${carId} is taken twice on ${date}`;
        takenDates.add(date);
      }
    }
  }
}

import type { Ride, Segment } from './documents';

type Seating = Pick<Ride, 'seats_total' | 'leg_seats_taken' | 'leg_prices'>;

/** The one difference between the two ways of selling: a whole-ride seat occupies every leg. */
function occupiesLeg(ride: Seating, segment: Segment, legIndex: number): boolean {
  if (ride.leg_prices === null) return true;
  return legIndex >= segment.from_index && legIndex < segment.to_index;
}

/** The seats that can still be booked for all of `segment`. */
export function countFreeSeats(ride: Seating, segment: Segment): number {
  const takenCounts = ride.leg_seats_taken.filter((_, index) => occupiesLeg(ride, segment, index));
  return ride.seats_total - Math.max(...takenCounts);
}

/** The free seats of the emptiest leg. At 0 the ride is full. */
export function countMaxFreeSeats(ride: Seating): number {
  return ride.seats_total - Math.min(...ride.leg_seats_taken);
}

/** The taken seats of the fullest leg, which is the minimum for `seats_total`. */
export function countTakenSeats(ride: Seating): number {
  return Math.max(...ride.leg_seats_taken);
}

export function reserveSeats<T extends Seating>(ride: T, segment: Segment, seatCount: number): T {
  const takenCounts = ride.leg_seats_taken.map((takenCount, index) =>
    occupiesLeg(ride, segment, index) ? takenCount + seatCount : takenCount,
  );
  if (takenCounts.some((takenCount) => takenCount < 0 || takenCount > ride.seats_total)) {
    throw new RangeError(
      `leg_seats_taken [${takenCounts.join()}] is outside 0 to seats_total ${ride.seats_total}`,
    );
  }
  return { ...ride, leg_seats_taken: takenCounts };
}

export function releaseSeats<T extends Seating>(ride: T, segment: Segment, seatCount: number): T {
  return reserveSeats(ride, segment, -seatCount);
}

import type { User } from '../accounts/documents';
import type { Ride } from './documents';

type Trip = Pick<Ride, 'women_only'>;

export function meetsWomenOnlyRule(user: Pick<User, 'gender'>, trip: Trip): boolean {
  return !trip.women_only || user.gender === 'female';
}

/** Whether the passenger must confirm that her companions are women. */
export function needsCompanionConfirmation(trip: Trip, seatCount: number): boolean {
  return trip.women_only && seatCount > 1;
}

import type { User } from '../accounts/documents';
import { Refusal } from '../errors';
import { getCountryCurrency, type Currency } from '../money/currencies';
import { getTown } from '../towns/towns';
import { countRentalDays } from './dates';
import type { Car, CarTerms, DateRange } from './documents';

export function getCarName({ make, model }: Pick<CarTerms, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

export function getCarCurrency(car: Pick<CarTerms, 'town_id'>): Currency {
  return getCountryCurrency(getTown(car.town_id).country);
}

export function getRentalAmount(car: Pick<CarTerms, 'daily_rate'>, range: DateRange): number {
  return countRentalDays(range) * car.daily_rate;
}

/** Makers sell next year's model during this one. */
export function getNewestCarYear(nowMs: number): number {
  return new Date(nowMs).getUTCFullYear() + 1;
}

/** Why `user` may not borrow `car`, or `null`. */
export function findBorrowerRefusal(car: Car, user: User): Refusal | null {
  if (user.id === car.owner_id) return new Refusal('own_car');
  if (car.requires_verified_phone && user.verified_phone === null) {
    return new Refusal('car_needs_verified_phone');
  }
  if (user.trips_completed < car.required_trip_count) {
    return new Refusal('car_needs_trips', { min: car.required_trip_count });
  }
  return null;
}

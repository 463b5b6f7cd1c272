import { Refusal } from '../errors';
import { LIMITS } from '../limits';
import { addDaysToDate, countDaysInclusive } from '../time/calendar';
import { getLocalDate, toInstantMs } from '../time/zonedTime';
import { getTown } from '../towns/towns';
import type { Car, CarTerms, DateRange } from './documents';

type Located = Pick<CarTerms, 'town_id'>;

export type CarCalendar = Located &
  Pick<Car, 'available_from' | 'available_to' | 'booked_ranges' | 'blocked_dates'>;

export type DayStatus = 'free' | 'booked' | 'blocked' | 'unavailable';

export function getCarTimeZone(car: Located): string {
  return getTown(car.town_id).time_zone;
}

export function getCarToday(car: Located, nowMs: number): string {
  return getLocalDate(nowMs, getCarTimeZone(car));
}

export function getDayStartMs(car: Located, date: string): number {
  return toInstantMs(date, '00:00', getCarTimeZone(car));
}

/** The first instant after `date`. */
export function getDayEndMs(car: Located, date: string): number {
  return getDayStartMs(car, addDaysToDate(date, 1));
}

export function getLastListableDate(today: string): string {
  return addDaysToDate(today, LIMITS.carAvailabilityDays);
}

export function countRentalDays(range: DateRange): number {
  return countDaysInclusive(range.start_date, range.end_date);
}

export function includesDate(range: DateRange, date: string): boolean {
  return range.start_date <= date && date <= range.end_date;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.start_date <= second.end_date && second.start_date <= first.end_date;
}

export function getDayStatus(car: CarCalendar, date: string, today: string): DayStatus {
  if (date < today) return 'unavailable';
  if (car.booked_ranges.some((range) => includesDate(range, date))) return 'booked';
  if (date < car.available_from || date > car.available_to) return 'unavailable';
  return car.blocked_dates.includes(date) ? 'blocked' : 'free';
}

/** Why no car can be rented for `range`, or `null`. */
export function findRangeRefusal(range: DateRange, today: string): Refusal | null {
  const dayCount = countRentalDays(range);
  if (dayCount < 1) return new Refusal('dates_reversed');
  if (range.start_date < today) return new Refusal('dates_in_past');
  if (dayCount <= LIMITS.rentalDays) return null;
  return new Refusal('rental_too_long', { max: LIMITS.rentalDays });
}

/** Why `car` cannot be rented for `range`, or `null`. */
export function findDateRefusal(car: CarCalendar, range: DateRange, nowMs: number): Refusal | null {
  const rangeRefusal = findRangeRefusal(range, getCarToday(car, nowMs));
  if (rangeRefusal) return rangeRefusal;
  if (range.start_date < car.available_from || range.end_date > car.available_to) {
    return new Refusal('outside_availability', {
      start_date: car.available_from,
      end_date: car.available_to,
    });
  }
  const isTaken =
    car.booked_ranges.some((booked) => hasOverlap(booked, range)) ||
    car.blocked_dates.some((date) => includesDate(range, date));
  return isTaken ? new Refusal('overlap') : null;
}

/** Why a listing cannot have this availability, or `null`. */
export function findAvailabilityRefusal(
  listing: Located & Pick<Car, 'available_from' | 'available_to'>,
  nowMs: number,
): Refusal | null {
  const today = getCarToday(listing, nowMs);
  if (listing.available_to < listing.available_from) return new Refusal('dates_reversed');
  if (listing.available_to < today) return new Refusal('dates_in_past');
  if (listing.available_to > getLastListableDate(today)) {
    return new Refusal('availability_too_long', { max: LIMITS.carAvailabilityDays });
  }
  return null;
}

/** The first date that a calendar of `car` shows. */
export function getFirstOpenDate(car: CarCalendar, today: string): string {
  return car.available_from > today ? car.available_from : today;
}

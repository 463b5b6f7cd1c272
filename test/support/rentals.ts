import type { User } from '@ayari/domain/accounts/documents';
import { getRentalAmount } from '@ayari/domain/rentals/cars';
import type { CarListing } from '@ayari/domain/rentals/contract';
import type { Car, DateRange, Rental } from '@ayari/domain/rentals/documents';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { getLocalDate } from '@ayari/domain/time/zonedTime';

import { TOWN_IDS } from './rides';
import type { ServerHelpers } from './serverHelpers';

export const BORROWER_FUNDS = 100_000;

/** From `startOffset` to `endOffset` days after the date in Lagos at `nowMs`. */
export function buildDateRange(nowMs: number, startOffset: number, endOffset: number): DateRange {
  const today = getLocalDate(nowMs, 'Africa/Lagos');
  return {
    start_date: addDaysToDate(today, startOffset),
    end_date: addDaysToDate(today, endOffset),
  };
}

/** A Toyota Corolla in Lagos at ₦2,000 a day, available for 90 days from `nowMs`. */
export function buildCarListing(nowMs: number, overrides: Partial<CarListing> = {}): CarListing {
  const { start_date, end_date } = buildDateRange(nowMs, 0, 90);
  return {
    make: 'Toyota',
    model: 'Corolla',
    year: 2018,
    colour: 'Silver',
    plate: 'KJA 482 XY',
    seats: 5,
    transmission: 'automatic',
    fuel: 'petrol',
    photo_urls: [],
    town_id: TOWN_IDS.lagos,
    daily_rate: 2000,
    available_from: start_date,
    available_to: end_date,
    rules: 'No smoking.',
    requires_verified_phone: false,
    required_trip_count: 0,
    ...overrides,
  };
}

export async function listTestCar(
  server: ServerHelpers,
  ownerId: string,
  overrides: Partial<CarListing> = {},
): Promise<Car> {
  const listing = buildCarListing(server.clock.now(), overrides);
  const { car_id } = await server.call(ownerId, 'listCar', { listing });
  return server.getDocument('cars', car_id);
}

export async function createBorrower(
  server: ServerHelpers,
  overrides: Partial<User> = {},
): Promise<User> {
  const borrower = await server.createUser(overrides);
  await server.fundWallet(borrower.id, BORROWER_FUNDS, 'NGN');
  return borrower;
}

/** `range` defaults to three days from today. */
export async function requestTestRental(
  server: ServerHelpers,
  borrowerId: string,
  car: Car,
  range = buildDateRange(server.clock.now(), 0, 2),
): Promise<Rental> {
  const { rental_id } = await server.call(borrowerId, 'requestRental', {
    ...range,
    car_id: car.id,
    amount: getRentalAmount(car, range),
    currency: car.currency,
  });
  return server.getDocument('rentals', rental_id);
}

export async function approveTestRental(server: ServerHelpers, rental: Rental): Promise<Rental> {
  await server.call(rental.owner_id, 'respondRental', {
    rental_id: rental.id,
    response: 'approve',
  });
  return server.getDocument('rentals', rental.id);
}

/** Creates an owner, a car and a funded borrower, and takes their rental as far as `status`. */
export async function setUpRental(
  server: ServerHelpers,
  status: 'requested' | 'approved' | 'active' | 'returned',
  range?: DateRange,
) {
  const owner = await server.createUser({ display_name: 'Tunde Adeyemi' });
  const borrower = await createBorrower(server, { display_name: 'Amina Bello' });
  const car = await listTestCar(server, owner.id);
  const request = await requestTestRental(server, borrower.id, car, range);
  const rental_id = request.id;
  if (status !== 'requested') await approveTestRental(server, request);
  if (status === 'active' || status === 'returned') {
    await server.call(borrower.id, 'confirmHandover', { rental_id });
  }
  if (status === 'returned') await server.call(owner.id, 'returnRental', { rental_id });
  return { owner, borrower, car, rental: await server.getDocument('rentals', rental_id) };
}

import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LIMITS } from '../limits';
import { currencySchema } from '../money/currencies';
import { photoUrlSchema } from '../photos/photoUrl';
import { createLineSchema, createTextSchema, idSchema } from '../schemas';
import { dateSchema } from '../time/calendar';
import { townIdSchema } from '../towns/towns';
import { CONDITION_STAGES, FUEL_LEVELS, FUELS, TRANSMISSIONS } from './documents';

const carTextSchema = createLineSchema(1, LIMITS.carTextLength);

export const carListingSchema = z
  .object({
    make: carTextSchema,
    model: carTextSchema,
    year: z.number().int().min(LIMITS.oldestCarYear),
    colour: carTextSchema,
    plate: z.string().toUpperCase().pipe(createLineSchema(1, LIMITS.plateLength)),
    seats: z.number().int().min(1).max(LIMITS.carSeats),
    transmission: z.enum(TRANSMISSIONS),
    fuel: z.enum(FUELS),
    photo_urls: z
      .array(photoUrlSchema)
      .max(LIMITS.carPhotos)
      .transform((urls) => [...new Set(urls)]),
    town_id: townIdSchema,
    daily_rate: z.number().int().min(1).max(LIMITS.dailyRate),
    available_from: dateSchema,
    available_to: dateSchema,
    rules: createTextSchema(0, LIMITS.carRulesLength),
    requires_verified_phone: z.boolean(),
    required_trip_count: z.number().int().min(0).max(LIMITS.carRequiredTrips),
  })
  .strict();

export type CarListing = z.output<typeof carListingSchema>;

export const conditionSchema = z
  .object({
    photo_urls: z
      .object({
        front: photoUrlSchema,
        back: photoUrlSchema,
        left: photoUrlSchema,
        right: photoUrlSchema,
      })
      .strict(),
    fuel_level: z.enum(FUEL_LEVELS),
    odometer_km: z.number().int().min(0).max(LIMITS.odometerKm),
  })
  .strict();

const dateListSchema = z.array(dateSchema).max(LIMITS.carAvailabilityDays + 1);

export const rentalContract = {
  listCar: defineCallable('command', { listing: carListingSchema }, { car_id: idSchema }),
  editCar: defineCallable('command', { car_id: idSchema, listing: carListingSchema }, {}),
  setCarPaused: defineCallable('command', { car_id: idSchema, is_paused: z.boolean() }, {}),
  deleteCar: defineCallable('command', { car_id: idSchema }, {}),
  changeBlockedDates: defineCallable(
    'command',
    { car_id: idSchema, block: dateListSchema, unblock: dateListSchema },
    {},
  ),
  requestRental: defineCallable(
    'payment',
    {
      car_id: idSchema,
      start_date: dateSchema,
      end_date: dateSchema,
      /** The total that the borrower saw. Unbounded, so that bad dates are refused by name. */
      amount: z.number().int(),
      currency: currencySchema,
    },
    { rental_id: idSchema },
  ),
  respondRental: defineCallable(
    'payment',
    { rental_id: idSchema, response: z.enum(['approve', 'decline']) },
    {},
  ),
  cancelRental: defineCallable('payment', { rental_id: idSchema }, {}),
  confirmHandover: defineCallable('command', { rental_id: idSchema }, {}),
  claimReturn: defineCallable('command', { rental_id: idSchema }, {}),
  denyReturn: defineCallable('command', { rental_id: idSchema }, {}),
  returnRental: defineCallable('payment', { rental_id: idSchema }, {}),
  recordCondition: defineCallable(
    'command',
    { rental_id: idSchema, stage: z.enum(CONDITION_STAGES), condition: conditionSchema },
    {},
  ),
};

export type RentalRefusalCode =
  | 'overlap'
  | 'dates_reversed'
  | 'dates_in_past'
  | 'rental_too_long'
  | 'outside_availability'
  | 'availability_too_long'
  | 'own_car'
  | 'car_unavailable'
  | 'car_needs_verified_phone'
  | 'car_needs_trips'
  | 'car_request_limit'
  | 'car_overdue'
  | 'car_has_rentals'
  | 'already_requested'
  | 'handover_too_early'
  | 'handover_unconfirmed'
  | 'already_recorded';

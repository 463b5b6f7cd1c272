import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LIMITS } from '../limits';
import { currencySchema } from '../money/currencies';
import { amountSchema, createLineSchema, createTextSchema, idSchema } from '../schemas';
import { normalizeDigits } from '../text/normalizeDigits';
import { dateSchema, timeSchema } from '../time/calendar';
import { townIdSchema } from '../towns/towns';
import { DISPUTE_REASONS } from './documents';

const MAX_STOP_COUNT = LIMITS.intermediateStops + 2;

export const seatCountSchema = z.number().int().min(1).max(LIMITS.rideSeats);
const seatPriceSchema = z.number().int().min(1).max(LIMITS.seatPrice);

export const stopDraftSchema = z
  .object({
    town_id: townIdSchema,
    /** Minutes after departure. `null` takes the estimate from the previous stop. */
    offset_minutes: z.number().int().min(0).max(LIMITS.rideDurationMinutes).nullable(),
    meeting_point: createLineSchema(0, LIMITS.meetingPointLength),
  })
  .strict();

const rideCarSchema = z
  .object({
    description: createLineSchema(1, LIMITS.carTextLength),
    colour: createLineSchema(0, LIMITS.carTextLength),
  })
  .strict();

/** What a driver enters. `listDraftIssues` checks the rules that span fields. */
export const rideDraftSchema = z.object({
  /** Origin first and destination last. */
  stops: z.array(stopDraftSchema).min(2).max(MAX_STOP_COUNT),
  /** `date` and `time` are the departure in the origin's time zone. */
  date: dateSchema,
  time: timeSchema,
  seats_total: seatCountSchema,
  price_per_seat: seatPriceSchema,
  leg_prices: z
    .array(seatPriceSchema)
    .max(MAX_STOP_COUNT - 1)
    .nullable(),
  currency: currencySchema,
  car: rideCarSchema,
  plate: z.string().toUpperCase().pipe(createLineSchema(1, LIMITS.plateLength)),
  women_only: z.boolean(),
  instant_booking: z.boolean(),
  notes: createTextSchema(0, LIMITS.notesLength),
});

export const recurrenceSchema = z
  .object({
    /** 0 is Sunday. */
    weekdays: z.array(z.number().int().min(0).max(6)).min(1).max(7),
    until_date: dateSchema,
  })
  .strict();

const boardingCodeSchema = z
  .string()
  .transform(normalizeDigits)
  .pipe(z.string().regex(/^\d+$/).length(LIMITS.boardingCodeDigits));

export type StopDraft = z.output<typeof stopDraftSchema>;
export type RideDraft = z.output<typeof rideDraftSchema>;
export type Recurrence = z.output<typeof recurrenceSchema>;

export const rideContract = {
  offerRide: defineCallable(
    'command',
    { ...rideDraftSchema.shape, repeat: recurrenceSchema.nullable() },
    { ride_id: idSchema, ride_count: z.number() },
  ),
  editRide: defineCallable('command', { ride_id: idSchema, ...rideDraftSchema.shape }, {}),
  cancelRide: defineCallable(
    'payment',
    { ride_id: idSchema, scope: z.enum(['single', 'following']) },
    { ride_count: z.number() },
  ),
  completeRide: defineCallable('payment', { ride_id: idSchema }, {}),
  reportDelay: defineCallable(
    'command',
    /** `delay_minutes` counts from the schedule, so a second report replaces the first. */
    { ride_id: idSchema, delay_minutes: z.number().int().min(1).max(LIMITS.rideDelayMinutes) },
    {},
  ),
  bookRide: defineCallable(
    'payment',
    {
      ride_id: idSchema,
      from_town_id: townIdSchema,
      to_town_id: townIdSchema,
      seats: seatCountSchema,
      /** The total that the passenger saw. */
      amount: amountSchema,
      currency: currencySchema,
      companions_confirmed: z.boolean(),
    },
    { booking_id: idSchema, status: z.enum(['requested', 'accepted']) },
  ),
  respondBooking: defineCallable(
    'payment',
    { booking_id: idSchema, response: z.enum(['accept', 'decline']) },
    {},
  ),
  cancelBooking: defineCallable(
    'payment',
    /** `refund_amount` is the result of `getRefundAmount` that the caller saw. */
    { booking_id: idSchema, refund_amount: z.number().int().min(0).max(LIMITS.paymentAmount) },
    {},
  ),
  verifyBoardingCode: defineCallable(
    'command',
    { booking_id: idSchema, code: boardingCodeSchema },
    {},
  ),
  confirmTrip: defineCallable('payment', { booking_id: idSchema }, {}),
  openDispute: defineCallable(
    'command',
    {
      booking_id: idSchema,
      reason: z.enum(DISPUTE_REASONS),
      details: createTextSchema(0, LIMITS.reportLength),
    },
    {},
  ),
  acceptDispute: defineCallable('payment', { booking_id: idSchema }, {}),
};

export type DraftIssueCode =
  | 'stop_repeated'
  | 'stop_times_invalid'
  | 'departure_past'
  | 'departure_too_far'
  | 'repeat_dates_invalid'
  | 'currency_not_on_route'
  | 'leg_prices_invalid';

export type RideRefusalCode =
  | DraftIssueCode
  | 'women_only'
  | 'companions_unconfirmed'
  | 'own_ride'
  | 'already_booked'
  | 'ride_closed'
  | 'not_on_route'
  | 'not_enough_seats'
  | 'ride_has_bookings'
  | 'seats_below_taken'
  | 'ride_not_departed'
  | 'ride_departed'
  | 'boarding_code_wrong'
  | 'boarding_code_locked';

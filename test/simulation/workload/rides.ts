import type { rideContract, RideDraft } from '@ayari/domain/rides/contract';
import {
  getBookingActions,
  getRideActions,
  type BookingAction,
  type RideAction,
} from '@ayari/domain/rides/actions';
import { toRideDraft } from '@ayari/domain/rides/drafts';
import type { TripRole } from '@ayari/domain/rides/lifecycle';
import { getRefundAmount } from '@ayari/domain/rides/pricing';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { getLocalDate, getLocalTime } from '@ayari/domain/time/zonedTime';

import { buildBookingInput, buildRideDraft, buildStops, TOWN_IDS } from '../../support/rides';
import {
  getSpendableAmount,
  pickTarget,
  pickUser,
  type CallGenerators,
  type Context,
} from './context';

const { lagos, sagamu, ore, beninCity, ibadan, accra, cotonou } = TOWN_IDS;
const PLATE = 'KJA 482 XY';
const ROUTES: Pick<RideDraft, 'stops' | 'currency'>[] = [
  { stops: buildStops(lagos, sagamu, ore, beninCity), currency: 'NGN' },
  { stops: buildStops(lagos, ibadan), currency: 'NGN' },
  { stops: buildStops(accra, cotonou, lagos), currency: 'GHS' },
];

function pickDraft({ server, random }: Context): RideDraft {
  const route = random.pickValue(...ROUTES);
  const departureMs = server.clock.now() + random.pickInteger(0, 48) * HOUR_MS;
  const legPrices = route.stops.slice(1).map(() => random.pickInteger(1, 1000));
  return buildRideDraft(server.clock.now(), {
    ...route,
    date: getLocalDate(departureMs, 'Africa/Lagos'),
    time: getLocalTime(departureMs, 'Africa/Lagos'),
    seats_total: random.pickInteger(1, 6),
    price_per_seat: random.pickInteger(1000, 3000),
    leg_prices: legPrices.length > 1 && random.pickBoolean() ? legPrices : null,
    plate: PLATE,
    women_only: random.pickBoolean(30),
    instant_booking: random.pickBoolean(30),
  });
}

function buildRideCall<Fields>(
  { server, state, random }: Context,
  action: RideAction,
  fields: Fields,
) {
  const ride = pickTarget(
    random,
    state.rides,
    (ride) => getRideActions(ride, server.clock.now())[action],
  );
  return ride && { uid: ride.driver_id, input: { ride_id: ride.id, ...fields } };
}

function pickBooking({ server, state, random }: Context, role: TripRole, action: BookingAction) {
  return pickTarget(
    random,
    state.bookings,
    (booking) => getBookingActions(booking, role, server.clock.now())[action],
  );
}

function buildBookingCall<const Fields>(
  context: Context,
  role: TripRole,
  action: BookingAction,
  fields: Fields,
) {
  const booking = pickBooking(context, role, action);
  return booking && { uid: booking[`${role}_id`], input: { booking_id: booking.id, ...fields } };
}

export const RIDE_GENERATORS: CallGenerators<typeof rideContract> = {
  offerRide: {
    weight: 12,
    buildCall(context) {
      const draft = pickDraft(context);
      const until_date = getLocalDate(Date.parse(draft.date) + 48 * HOUR_MS, 'UTC');
      const repeat = context.random.pickBoolean(8) ? { weekdays: [0, 1, 3, 5], until_date } : null;
      return { uid: pickUser(context).id, input: { ...draft, repeat } };
    },
  },
  editRide: {
    weight: 4,
    buildCall(context) {
      const { server, state, random } = context;
      const ride = pickTarget(
        random,
        state.rides,
        (ride) => getRideActions(ride, server.clock.now()).edit,
      );
      if (!ride) return undefined;
      const draft = pickDraft(context);
      const { seats_total, price_per_seat } = draft;
      const changes = random.pickValue<Partial<RideDraft>>(
        draft,
        { seats_total },
        { price_per_seat },
        { women_only: !ride.women_only },
      );
      const input = { ...toRideDraft(ride, PLATE), ...changes, ride_id: ride.id };
      return { uid: ride.driver_id, input };
    },
  },
  cancelRide: {
    weight: 2,
    buildCall: (context) =>
      buildRideCall(context, 'cancel', { scope: context.random.pickValue('single', 'following') }),
  },
  completeRide: { weight: 5, buildCall: (context) => buildRideCall(context, 'complete', {}) },
  reportDelay: {
    weight: 2,
    buildCall: (context) =>
      buildRideCall(context, 'reportDelay', { delay_minutes: context.random.pickInteger(1, 720) }),
  },
  bookRide: {
    weight: 32,
    buildCall(context) {
      const { server, state, random } = context;
      const ride = pickTarget(
        random,
        state.rides,
        ({ status, depart_at }) => status === 'open' && depart_at > server.clock.now(),
      );
      if (!ride) return undefined;
      const fromIndex = random.pickInteger(0, ride.stops.length - 2);
      const input = buildBookingInput(ride, {
        from_town_id: ride.stops[fromIndex],
        to_town_id: random.pickItem(ride.stops.slice(fromIndex + 1)),
        seats: random.pickValue(1, 1, 1, 2, 3),
        companions_confirmed: random.pickBoolean(90),
      });
      const passenger = pickUser(
        context,
        ({ id }) => getSpendableAmount(context, id, ride.currency) > 0,
      );
      return { uid: passenger.id, input };
    },
  },
  respondBooking: {
    weight: 20,
    buildCall: (context) =>
      buildBookingCall(context, 'driver', 'accept', {
        response: context.random.pickBoolean(88) ? 'accept' : 'decline',
      }),
  },
  cancelBooking: {
    weight: 6,
    buildCall(context) {
      const role = context.random.pickValue('passenger', 'passenger', 'driver');
      const booking = pickBooking(context, role, 'cancel');
      if (!booking) return undefined;
      const refund_amount = getRefundAmount(booking, role, context.server.clock.now());
      return { uid: booking[`${role}_id`], input: { booking_id: booking.id, refund_amount } };
    },
  },
  verifyBoardingCode: {
    weight: 3,
    buildCall(context) {
      const booking = pickBooking(context, 'driver', 'verifyBoardingCode');
      if (!booking) return undefined;
      const card = context.state.tripCards.find(({ id }) => id === booking.id);
      const code = card && context.random.pickBoolean(75) ? card.boarding_code : '0000';
      return { uid: booking.driver_id, input: { booking_id: booking.id, code } };
    },
  },
  confirmTrip: {
    weight: 3,
    buildCall: (context) => buildBookingCall(context, 'passenger', 'confirmTrip', {}),
  },
  openDispute: {
    weight: 5,
    buildCall: (context) =>
      buildBookingCall(context, 'passenger', 'openDispute', {
        reason: 'driver_no_show',
        details: '',
      }),
  },
  acceptDispute: {
    weight: 3,
    buildCall: (context) => buildBookingCall(context, 'driver', 'acceptDispute', {}),
  },
};

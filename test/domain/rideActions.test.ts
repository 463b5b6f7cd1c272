import { LANGUAGES } from '@ayari/domain/languages';
import { getBookingActions, getRideActions, needsRebooking } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { RIDE_NOTICES } from '@ayari/domain/rides/notices';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { expect, test } from 'vitest';

import { buildBooking, buildRide } from '../support/rideDocuments';

const DEPARTURE_MS = buildRide().depart_at;
const REQUESTED: Partial<Booking> = { status: 'requested', held_amount: 0 };
const CLEARING: Partial<Booking> = {
  status: 'completed',
  held_amount: 0,
  clearing_amount: 1000,
  clears_at: DEPARTURE_MS + 30 * HOUR_MS,
};
const DISPUTED: Partial<Booking> = {
  dispute: { reason: 'driver_no_show', status: 'open', opened_at: DEPARTURE_MS },
};

const listEnabledActions = (actions: object) =>
  Object.keys(actions).filter((name) => actions[name]);

test.each([
  [-1, ['edit', 'reportDelay', 'cancel']],
  [0, ['reportDelay', 'complete', 'cancel']],
  [48, []],
])('ride actions at hour %i after departure', (hour, expected) => {
  const ride = buildRide({ leg_seats_taken: [1, 1, 1] });
  expect(listEnabledActions(getRideActions(ride, DEPARTURE_MS + hour * HOUR_MS))).toEqual(expected);
});

test.each<[string, number, Partial<Booking>, string[], string[]]>([
  ['requested', -60, REQUESTED, ['accept', 'decline'], ['cancel']],
  ['requested', -59, REQUESTED, [], []],
  ['accepted', -1, {}, ['cancel', 'verifyBoardingCode'], ['cancel']],
  ['accepted', 0, {}, ['cancel', 'verifyBoardingCode'], ['openDispute']],
  ['accepted', 48, {}, [], ['confirmTrip', 'openDispute']],
  ['accepted', 72, {}, [], []],
  ['disputed', 72, DISPUTED, ['verifyBoardingCode', 'acceptDispute'], ['confirmTrip']],
  ['clearing', 29, CLEARING, ['rate'], ['confirmTrip', 'openDispute', 'rate']],
  ['rated', 30, { ...CLEARING, rated_by: ['driver1'] }, [], ['rate']],
])(
  '%s booking actions at hour %i after departure',
  (_, hour, overrides, driverActions, passengerActions) => {
    const listActions = (role) =>
      listEnabledActions(
        getBookingActions(buildBooking(overrides), role, DEPARTURE_MS + hour * HOUR_MS),
      );
    expect([listActions('driver'), listActions('passenger')]).toEqual([
      driverActions,
      passengerActions,
    ]);
  },
);

test.each([
  ['ride_cancelled', true],
  ['passenger', false],
] as const)('needsRebooking for reason %s is %s', (cancellation_reason, expected) => {
  const booking = buildBooking({ status: 'cancelled', cancellation_reason });
  expect(needsRebooking(booking, DEPARTURE_MS)).toBe(expected);
});

test.each(Object.entries(RIDE_NOTICES))(
  'notice %s has the same placeholders in every language',
  (_, notice) => {
    const placeholderLists = LANGUAGES.map((language) =>
      notice[language].body
        .match(/{{\w+}}/g)
        ?.sort()
        .join(),
    );
    expect(new Set(placeholderLists).size).toBe(1);
  },
);

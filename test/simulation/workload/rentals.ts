import {
  canRecordCondition,
  getRentalActions,
  type RentalAction,
} from '@ayari/domain/rentals/actions';
import { getRentalAmount } from '@ayari/domain/rentals/cars';
import type { rentalContract } from '@ayari/domain/rentals/contract';
import type { RentalRole } from '@ayari/domain/rentals/documents';

import { uploadTestPhoto } from '../../support/photos';
import { buildCarListing, buildDateRange } from '../../support/rentals';
import { TOWN_IDS } from '../../support/rides';
import {
  getSpendableAmount,
  pickTarget,
  pickUser,
  type CallGenerators,
  type Context,
} from './context';

/** Requests concentrate on this many cars, so that their dates overlap often. */
const CONTENDED_CAR_COUNT = 4;

function pickListing({ server, random }: Context) {
  return buildCarListing(server.clock.now(), {
    town_id: random.pickValue(TOWN_IDS.lagos, TOWN_IDS.ikeja, TOWN_IDS.accra),
    daily_rate: random.pickInteger(500, 3000),
    available_to: buildDateRange(server.clock.now(), 0, random.pickInteger(4, 30)).end_date,
    requires_verified_phone: random.pickBoolean(20),
    required_trip_count: random.pickBoolean(10) ? 1 : 0,
  });
}

function pickDateRange({ server, random }: Context) {
  const startOffset = random.pickValue(0, 0, 0, 0, 1, 1, 3);
  return buildDateRange(
    server.clock.now(),
    startOffset,
    startOffset + random.pickValue(0, 0, 1, 2),
  );
}

function buildCarCall<Fields>({ state, random }: Context, fields: Fields) {
  const car = pickTarget(random, state.cars, ({ status }) => status !== 'deleted');
  return car && { uid: car.owner_id, input: { car_id: car.id, ...fields } };
}

function buildRentalCall<const Fields>(
  { server, state, random }: Context,
  role: RentalRole,
  action: RentalAction,
  fields: Fields,
) {
  // Nobody returns every third rental, so that some become overdue and reach a moderator.
  const isReturn = action === 'claimReturn' || action === 'confirmReturn';
  const rentals = state.rentals.filter((_, index) => !isReturn || index % 3 !== 2);
  const rental = pickTarget(
    random,
    rentals,
    (rental) => getRentalActions(rental, role, server.clock.now())[action],
  );
  return rental && { uid: rental[`${role}_id`], input: { rental_id: rental.id, ...fields } };
}

export const RENTAL_GENERATORS: CallGenerators<typeof rentalContract> = {
  listCar: {
    weight: 3,
    buildCall: (context) => ({
      uid: pickUser(context).id,
      input: { listing: pickListing(context) },
    }),
  },
  editCar: {
    weight: 2,
    buildCall: (context) => buildCarCall(context, { listing: pickListing(context) }),
  },
  setCarPaused: {
    weight: 1,
    buildCall: (context) => buildCarCall(context, { is_paused: context.random.pickBoolean() }),
  },
  deleteCar: { weight: 1, buildCall: (context) => buildCarCall(context, {}) },
  changeBlockedDates: {
    weight: 2,
    buildCall: (context) =>
      buildCarCall(context, {
        block: [pickDateRange(context).end_date],
        unblock: [pickDateRange(context).end_date],
      }),
  },
  requestRental: {
    weight: 20,
    buildCall(context) {
      const { state, random } = context;
      const contendedCars = state.cars.filter((car) => car.is_listed).slice(-CONTENDED_CAR_COUNT);
      const car = pickTarget(random, state.cars, (car) => contendedCars.includes(car));
      if (!car) return undefined;
      const range = pickDateRange(context);
      const price = { amount: getRentalAmount(car, range), currency: car.currency };
      const borrower = pickUser(
        context,
        ({ id }) => getSpendableAmount(context, id, car.currency) > 0,
      );
      return { uid: borrower.id, input: { car_id: car.id, ...range, ...price } };
    },
  },
  respondRental: {
    weight: 12,
    buildCall: (context) =>
      buildRentalCall(context, 'owner', 'respond', {
        response: context.random.pickBoolean(88) ? 'approve' : 'decline',
      }),
  },
  cancelRental: {
    weight: 2,
    buildCall: (context) =>
      buildRentalCall(context, context.random.pickValue('owner', 'borrower'), 'cancel', {}),
  },
  confirmHandover: {
    weight: 12,
    buildCall: (context) => buildRentalCall(context, 'borrower', 'confirmHandover', {}),
  },
  claimReturn: {
    weight: 4,
    buildCall: (context) => buildRentalCall(context, 'borrower', 'claimReturn', {}),
  },
  denyReturn: {
    weight: 2,
    buildCall: (context) => buildRentalCall(context, 'owner', 'denyReturn', {}),
  },
  returnRental: {
    weight: 3,
    buildCall: (context) => buildRentalCall(context, 'owner', 'confirmReturn', {}),
  },
  recordCondition: {
    weight: 1,
    async buildCall({ server, state, random }) {
      const role = random.pickValue('owner', 'borrower');
      const stage = random.pickValue('handover', 'return');
      const rental = pickTarget(random, state.rentals, (rental) =>
        canRecordCondition(rental, role, stage, server.clock.now()),
      );
      if (!rental) return undefined;
      const uid = rental[`${role}_id`];
      const url = await uploadTestPhoto(server, uid);
      const photo_urls = { front: url, back: url, left: url, right: url };
      const condition = { photo_urls, fuel_level: 'half', odometer_km: 84_000 } as const;
      return { uid, input: { rental_id: rental.id, stage, condition } };
    },
  },
};

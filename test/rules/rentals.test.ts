import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { expect, test } from 'vitest';

import {
  buildCarSearchQuery,
  buildMyCarsQuery,
  type CarSearchArg,
} from '../../src/services/queries/cars';
import {
  buildLiveRentalsQuery,
  buildPastRentalsQuery,
  buildRentalRequestsQuery,
} from '../../src/services/queries/rentals';
import { approveTestRental, listTestCar, setUpRental } from '../support/rentals';
import { TOWN_IDS } from '../support/rides';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();

const LAGOS_SEARCH = {
  townId: TOWN_IDS.lagos,
  minSeats: null,
  transmission: null,
  fuel: null,
  maxDailyRate: null,
};

test.each<[Partial<CarSearchArg>, string[]]>([
  [{}, ['Picanto', 'Corolla', 'Prado']],
  [{ townId: TOWN_IDS.ikeja }, ['Picanto', 'Corolla', 'Prado']],
  [{ townId: TOWN_IDS.ibadan }, []],
  [{ minSeats: 5 }, ['Corolla', 'Prado']],
  [{ transmission: 'manual' }, ['Picanto']],
  [{ fuel: 'diesel' }, ['Prado']],
  [{ maxDailyRate: 2000 }, ['Picanto', 'Corolla']],
  [{ minSeats: 4, transmission: 'automatic', fuel: 'petrol', maxDailyRate: 9000 }, ['Corolla']],
])('the search %j finds %j, cheapest first', async (filters, expectedModels) => {
  const { id } = await server.createUser();
  await listTestCar(server, id, { model: 'Prado', daily_rate: 9000, seats: 7, fuel: 'diesel' });
  await listTestCar(server, id, {
    model: 'Picanto',
    daily_rate: 1000,
    seats: 4,
    transmission: 'manual',
    town_id: TOWN_IDS.ikeja,
  });
  await listTestCar(server, id);
  const { docs } = await getDocs(
    buildCarSearchQuery(connectAs('stranger'), { ...LAGOS_SEARCH, ...filters }),
  );
  expect(docs.map((snapshot) => snapshot.data().model)).toEqual(expectedModels);
});

test('only its owner reads a paused car', async () => {
  const owner = await server.createUser();
  const car = await listTestCar(server, owner.id);
  await assertSucceeds(getDoc(doc(connectAs('stranger'), 'cars', car.id)));
  await server.call(owner.id, 'setCarPaused', { car_id: car.id, is_paused: true });
  await assertFails(getDoc(doc(connectAs('stranger'), 'cars', car.id)));
  await assertFails(getDocs(collection(connectAs('stranger'), 'cars')));
  expect((await getDocs(buildMyCarsQuery(connectAs(owner.id), owner.id))).size).toBe(1);
});

test('only an approved borrower reads the plate', async () => {
  const { borrower, rental } = await setUpRental(server, 'requested');
  const readPlate = (uid: string) => getDoc(doc(connectAs(uid), 'rentalPlates', rental.id));
  await assertFails(readPlate(borrower.id));
  await approveTestRental(server, rental);
  expect((await readPlate(borrower.id)).get('plate')).toBe('KJA 482 XY');
  await assertFails(readPlate('stranger'));
  await server.call(borrower.id, 'cancelRental', { rental_id: rental.id });
  await assertFails(readPlate(borrower.id));
});

test.each([
  ['owner', 'approved', buildLiveRentalsQuery],
  ['borrower', 'approved', buildLiveRentalsQuery],
  ['owner', 'returned', buildPastRentalsQuery],
  ['borrower', 'returned', buildPastRentalsQuery],
] as const)('only the %s lists their %s rentals', async (role, status, buildQuery) => {
  const { rental } = await setUpRental(server, status);
  const arg = { uid: rental[role].id, role };
  expect((await getDocs(buildQuery(connectAs(arg.uid), arg))).size).toBe(1);
  await assertFails(getDocs(buildQuery(connectAs('stranger'), arg)));
});

test('only the owner lists their unanswered requests', async () => {
  const { owner, borrower } = await setUpRental(server, 'requested');
  expect((await getDocs(buildRentalRequestsQuery(connectAs(owner.id), owner.id))).size).toBe(1);
  await assertFails(getDocs(buildRentalRequestsQuery(connectAs(borrower.id), owner.id)));
});

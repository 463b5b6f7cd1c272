import { LIMITS } from '@ayari/domain/limits';
import { getPhotoId } from '@ayari/domain/photos/photoUrl';
import { DAY_MS } from '@ayari/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';

import { uploadTestPhoto } from '../support/photos';
import {
  buildCarListing,
  createBorrower,
  listTestCar,
  requestTestRental,
  setUpRental,
} from '../support/rentals';
import { TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { createTestServer } from '../support/testServer';

let server: ReturnType<typeof createTestServer>;
beforeEach(() => {
  server = createTestServer();
});

async function createCar(overrides = {}) {
  return listTestCar(server, (await server.createUser()).id, overrides);
}

test('the plate is stored apart from the public car', async () => {
  const car = await createCar({ plate: ' kja  482 xy' });
  expect(JSON.stringify(car)).not.toContain('482 XY');
  expect(await server.getDocument('carRecords', car.id)).toMatchObject({ plate: 'KJA 482 XY' });
});

test('a car is priced in the currency of its town', async () => {
  expect(await createCar({ town_id: TOWN_IDS.nairobi })).toMatchObject({ currency: 'KES' });
});

test.each([
  [{ daily_rate: 0 }, 'invalid_input'],
  [{ daily_rate: 1_000_001 }, 'invalid_input'],
  [{ year: 2029 }, 'invalid_input'],
  [{ available_from: '2027-04-02', available_to: '2027-04-01' }, 'dates_reversed'],
  [{ available_from: '2027-02-01', available_to: '2027-02-28' }, 'dates_in_past'],
  [{ available_to: '2030-01-01' }, 'availability_too_long'],
])('a listing with %j is refused with %s', async (overrides, code) => {
  await expect(createCar(overrides)).rejects.toMatchObject({ code });
});

test('a listing cannot use the photo of another person', async () => {
  const url = await uploadTestPhoto(server, (await server.createUser()).id);
  await expect(createCar({ photo_urls: [url] })).rejects.toMatchObject({ code: 'photo_not_found' });
});

test('the car limit counts only cars that are not deleted', async () => {
  const { id: car_id, owner_id } = await createCar();
  for (let count = 1; count < LIMITS.cars; count += 1) await listTestCar(server, owner_id);
  await expect(listTestCar(server, owner_id)).rejects.toMatchObject({ code: 'too_many_cars' });
  await server.call(owner_id, 'deleteCar', { car_id });
  await expect(listTestCar(server, owner_id)).resolves.toMatchObject({ status: 'active' });
});

test.each([
  ['editCar', { listing: buildCarListing(START_MS) }],
  ['setCarPaused', { is_paused: true }],
  ['deleteCar', {}],
  ['changeBlockedDates', { block: [], unblock: [] }],
] as const)('only the owner can call %s', async (name, input) => {
  const car = await createCar();
  const stranger = await server.createUser();
  await expect(server.call(stranger.id, name, { car_id: car.id, ...input })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('editing and pausing a car leave its approved rental unchanged', async () => {
  const { owner, car, rental } = await setUpRental(server, 'approved');
  const listing = buildCarListing(START_MS, {
    daily_rate: 9000,
    rules: 'New rules',
    plate: 'NEW 1',
    town_id: TOWN_IDS.accra,
  });
  await server.call(owner.id, 'editCar', { car_id: car.id, listing });
  await server.call(owner.id, 'setCarPaused', { car_id: car.id, is_paused: true });
  expect(await server.getDocument('cars', car.id)).toMatchObject({
    daily_rate: 9000,
    is_listed: false,
  });
  expect(await server.getDocument('rentals', rental.id)).toEqual(rental);
  expect(await server.getDocument('rentalPlates', rental.id)).toMatchObject({
    plate: 'KJA 482 XY',
  });
});

test('a rental keeps the cover photo after the car drops its photos', async () => {
  const owner = await server.createUser();
  const coverUrl = await uploadTestPhoto(server, owner.id);
  const car = await listTestCar(server, owner.id, {
    photo_urls: [coverUrl, await uploadTestPhoto(server, owner.id)],
  });
  await requestTestRental(server, (await createBorrower(server)).id, car);
  await server.call(owner.id, 'editCar', { car_id: car.id, listing: buildCarListing(START_MS) });
  server.clock.advanceTime(8 * DAY_MS);
  await server.runSweeps();
  expect(await server.listDocuments('photos')).toMatchObject([{ id: getPhotoId(coverUrl) }]);
});

test.each(['requested', 'approved', 'active'] as const)(
  'a car whose rental is %s cannot be deleted',
  async (status) => {
    const { owner, car } = await setUpRental(server, status);
    await expect(server.call(owner.id, 'deleteCar', { car_id: car.id })).rejects.toMatchObject({
      code: 'car_has_rentals',
    });
  },
);

test('a blocked day refuses requests until it is unblocked', async () => {
  const car = await createCar();
  const borrower = await createBorrower(server);
  const dates = ['2027-03-02'];
  await server.call(car.owner_id, 'changeBlockedDates', {
    car_id: car.id,
    block: dates,
    unblock: [],
  });
  await expect(requestTestRental(server, borrower.id, car)).rejects.toMatchObject({
    code: 'overlap',
  });
  await server.call(car.owner_id, 'changeBlockedDates', {
    car_id: car.id,
    block: [],
    unblock: dates,
  });
  await expect(requestTestRental(server, borrower.id, car)).resolves.toMatchObject({
    status: 'requested',
  });
});

test('a booked day cannot be blocked', async () => {
  const { owner, car, rental } = await setUpRental(server, 'approved');
  const input = { car_id: car.id, block: [rental.end_date], unblock: [] };
  await expect(server.call(owner.id, 'changeBlockedDates', input)).rejects.toMatchObject({
    code: 'overlap',
  });
});

test('a car is unlisted when its availability ends', async () => {
  const car = await createCar({ available_to: '2027-03-01' });
  server.clock.advanceTime(DAY_MS);
  await server.runSweeps();
  expect(await server.getDocument('cars', car.id)).toMatchObject({
    is_listed: false,
    due_at: null,
  });
});

test('a car is unlisted only while its owner is suspended', async () => {
  const car = await createCar();
  await server.updateDocument('users', car.owner_id, { status: 'suspended' });
  expect(await server.getDocument('cars', car.id)).toMatchObject({ is_listed: false });
  await server.updateDocument('users', car.owner_id, { status: 'active' });
  expect(await server.getDocument('cars', car.id)).toMatchObject({ is_listed: true });
});

test('a new name reaches the cars and live rentals of the owner', async () => {
  const { owner, car, rental } = await setUpRental(server, 'approved');
  await server.updateDocument('users', owner.id, { display_name: 'Babatunde' });
  const expected = { owner: { display_name: 'Babatunde' } };
  expect(await server.getDocument('cars', car.id)).toMatchObject(expected);
  expect(await server.getDocument('rentals', rental.id)).toMatchObject(expected);
});

test('erasing an owner deletes their cars and their name on past rentals', async () => {
  const { owner, rental } = await setUpRental(server, 'returned');
  await server.updateDocument('users', owner.id, {
    status: 'deleted',
    display_name: '',
    deleted_at: START_MS,
  });
  expect(await server.listDocuments('cars')).toEqual([]);
  expect(await server.listDocuments('carRecords')).toEqual([]);
  expect(await server.getDocument('rentals', rental.id)).toMatchObject({
    owner: { display_name: '' },
  });
});

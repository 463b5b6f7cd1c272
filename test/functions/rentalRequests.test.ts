import { LIMITS } from '@ayari/domain/limits';
import { beforeEach, expect, test } from 'vitest';

import {
  approveTestRental,
  BORROWER_FUNDS,
  buildDateRange,
  createBorrower,
  listTestCar,
  requestTestRental,
  setUpRental,
} from '../support/rentals';
import { START_MS } from '../support/startTime';
import { createTestServer } from '../support/testServer';

let server: ReturnType<typeof createTestServer>;
beforeEach(() => {
  server = createTestServer();
});

async function createCarAndBorrower(carOverrides = {}, borrowerOverrides = {}) {
  const car = await listTestCar(server, (await server.createUser()).id, carOverrides);
  return { car, borrower: await createBorrower(server, borrowerOverrides) };
}

test.each([1, 30])(
  'a request for %i days costs days times the rate, and debits nothing',
  async (days) => {
    const { borrower, rental } = await setUpRental(
      server,
      'requested',
      buildDateRange(START_MS, 1, days),
    );
    expect(rental).toMatchObject({ days, amount: days * 2000, held_amount: 0 });
    expect(await server.getBalanceAmount(borrower.id, 'NGN')).toBe(BORROWER_FUNDS);
  },
);

test('a request opens a conversation and notifies the owner', async () => {
  const { owner, rental } = await setUpRental(server, 'requested');
  expect(await server.listDocuments('conversations')).toMatchObject([{ rental_id: rental.id }]);
  expect(await server.listDocuments('notices', { user_id: owner.id })).toMatchObject([
    { kind: 'rental_requested' },
  ]);
});

test.each([
  [1, 31, 'rental_too_long'],
  [5, 2, 'dates_reversed'],
  [-1, 1, 'dates_in_past'],
  [90, 91, 'outside_availability'],
])('a request from day %i to day %i is refused with %s', async (start, end, code) => {
  await expect(
    setUpRental(server, 'requested', buildDateRange(START_MS, start, end)),
  ).rejects.toMatchObject({ code });
});

test('a request that shares an end day with an approved rental gets overlap, before funds are checked', async () => {
  const { car } = await setUpRental(server, 'approved', buildDateRange(START_MS, 2, 4));
  const unfundedUser = await server.createUser();
  await expect(
    requestTestRental(server, unfundedUser.id, car, buildDateRange(START_MS, 4, 6)),
  ).rejects.toMatchObject({ code: 'overlap' });
});

test.each([
  [{ requires_verified_phone: true }, 'car_needs_verified_phone'],
  [{ required_trip_count: 3 }, 'car_needs_trips'],
  [{ daily_rate: 50_000 }, 'insufficient_funds'],
])('a car with %j refuses a borrower with %s', async (overrides, code) => {
  const { car, borrower } = await createCarAndBorrower(overrides, {
    verified_phone: null,
    trips_completed: 2,
  });
  await expect(requestTestRental(server, borrower.id, car)).rejects.toMatchObject({ code });
});

test('an owner cannot request their own car', async () => {
  const { car } = await createCarAndBorrower();
  await expect(requestTestRental(server, car.owner_id, car)).rejects.toMatchObject({
    code: 'own_car',
  });
});

test('a paused car takes no requests', async () => {
  const { car, borrower } = await createCarAndBorrower();
  await server.call(car.owner_id, 'setCarPaused', { car_id: car.id, is_paused: true });
  await expect(requestTestRental(server, borrower.id, car)).rejects.toMatchObject({
    code: 'car_unavailable',
  });
});

test('a stale total is refused with the current one', async () => {
  const { car, borrower } = await createCarAndBorrower();
  await expect(
    requestTestRental(server, borrower.id, { ...car, daily_rate: 1500 }),
  ).rejects.toMatchObject({ code: 'amount_changed', params: { amount: 6000 } });
});

test('a borrower cannot request the same days twice', async () => {
  const { car, borrower } = await setUpRental(server, 'requested');
  await expect(requestTestRental(server, borrower.id, car)).rejects.toMatchObject({
    code: 'already_requested',
  });
});

test('the pending request limit counts only unanswered requests', async () => {
  const { car, borrower, rental } = await setUpRental(
    server,
    'requested',
    buildDateRange(START_MS, 0, 0),
  );
  const requestDay = (day: number) =>
    requestTestRental(server, borrower.id, car, buildDateRange(START_MS, day, day));
  for (let day = 1; day < LIMITS.pendingRequests; day += 1) await requestDay(day);
  await expect(requestDay(20)).rejects.toMatchObject({ code: 'too_many_requests' });
  await approveTestRental(server, rental);
  await expect(requestDay(20)).resolves.toMatchObject({ status: 'requested' });
});

test('a block stops both a new request and an approval', async () => {
  const { owner, borrower, car, rental } = await setUpRental(server, 'requested');
  await server.call(borrower.id, 'blockUser', { user_id: owner.id });
  await expect(requestTestRental(server, borrower.id, car)).rejects.toMatchObject({
    code: 'unavailable',
  });
  await expect(approveTestRental(server, rental)).rejects.toMatchObject({ code: 'unavailable' });
});

test('approval moves the rent from the wallet to the held amount', async () => {
  const { borrower, rental } = await setUpRental(server, 'approved');
  expect(rental).toMatchObject({ status: 'approved', held_amount: 6000 });
  expect(await server.getBalanceAmount(borrower.id, 'NGN')).toBe(BORROWER_FUNDS - 6000);
});

test('a decline debits nothing', async () => {
  const { owner, borrower, rental } = await setUpRental(server, 'requested');
  await server.call(owner.id, 'respondRental', { rental_id: rental.id, response: 'decline' });
  expect(await server.getDocument('rentals', rental.id)).toMatchObject({ status: 'declined' });
  expect(await server.getBalanceAmount(borrower.id, 'NGN')).toBe(BORROWER_FUNDS);
});

test('a borrower cannot approve their own request', async () => {
  const { borrower, rental } = await setUpRental(server, 'requested');
  await expect(
    server.call(borrower.id, 'respondRental', { rental_id: rental.id, response: 'approve' }),
  ).rejects.toMatchObject({ code: 'invalid_state' });
});

test('approval checks overlap again', async () => {
  const { owner, car, rental } = await setUpRental(server, 'requested');
  await server.call(owner.id, 'changeBlockedDates', {
    car_id: car.id,
    block: [rental.end_date],
    unblock: [],
  });
  await expect(approveTestRental(server, rental)).rejects.toMatchObject({ code: 'overlap' });
});

test('insufficient funds at approval keep the request and notify the borrower once', async () => {
  const { car, borrower } = await createCarAndBorrower({ daily_rate: 30_000 });
  const request = await requestTestRental(server, borrower.id, car, buildDateRange(START_MS, 5, 7));
  await approveTestRental(server, await requestTestRental(server, borrower.id, car));
  const refusal = { code: 'insufficient_funds', params: { payer: 'borrower' } };
  await expect(approveTestRental(server, request)).rejects.toMatchObject(refusal);
  await expect(approveTestRental(server, request)).rejects.toMatchObject(refusal);
  expect(await server.getDocument('rentals', request.id)).toMatchObject({
    status: 'requested',
    awaits_funds: true,
  });
  expect(await server.listDocuments('notices', { kind: 'rental_funds_needed' })).toHaveLength(1);
});

test('of ten overlapping requests approved at once, one succeeds and one borrower is debited', async () => {
  const { car, rental } = await setUpRental(server, 'requested');
  const requests = [rental];
  while (requests.length < 10)
    requests.push(await requestTestRental(server, (await createBorrower(server)).id, car));

  const results = await Promise.allSettled(
    requests.map((request) => approveTestRental(server, request)),
  );

  const approved = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  expect(approved).toHaveLength(1);
  expect(await server.listDocuments('walletTx', { type: 'payment' })).toMatchObject([
    { user_id: approved[0]?.borrower_id, amount: -6000 },
  ]);
  expect(await server.listDocuments('rentals', { closure_reason: 'dates_taken' })).toHaveLength(9);
}, 120_000);

test('a request, an approval and a cancellation each cost at most 15 reads', async () => {
  const { borrower, car, rental } = await setUpRental(server, 'requested');
  const commands: (() => Promise<unknown>)[] = [
    () =>
      server.call(borrower.id, 'requestRental', {
        car_id: car.id,
        ...buildDateRange(START_MS, 9, 9),
        amount: 2000,
        currency: 'NGN',
      }),
    () => server.call(car.owner_id, 'respondRental', { rental_id: rental.id, response: 'approve' }),
    () => server.call(borrower.id, 'cancelRental', { rental_id: rental.id }),
  ];
  for (const command of commands) {
    expect((await server.countDocuments(command)).readCount).toBeLessThanOrEqual(15);
  }
});

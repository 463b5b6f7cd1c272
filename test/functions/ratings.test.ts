import { DAY_MS } from '@ayari/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';
import { runTransaction } from '../../functions/src/core/transaction';
import { hideRating } from '../../functions/src/ratings/hideRating';
import { deleteAndEraseAccount } from '../support/accounts';
import { setUpRental } from '../support/rentals';
import { completeRide, setUpAcceptedBooking } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function setUpCompletedTrip(offerOverrides = {}) {
  const trip = await setUpAcceptedBooking(server, offerOverrides, { companions_confirmed: true });
  await completeRide(server, trip.ride);
  return trip;
}

function rateBooking(uid: string, booking: { id: string }, stars = 4) {
  return server.call(uid, 'rate', {
    context_type: 'booking',
    context_id: booking.id,
    stars,
    comment: 'On time.',
  });
}

function rateRental(uid: string, rental: { id: string }) {
  return server.call(uid, 'rate', {
    context_type: 'rental',
    context_id: rental.id,
    stars: 5,
    comment: '',
  });
}

test('each side rates the other, and the rating counts at once', async () => {
  const { driver, passenger, booking } = await setUpCompletedTrip();
  await rateBooking(passenger.id, booking, 4);
  await rateBooking(driver.id, booking, 2);
  expect(await server.getDocument('profiles', driver.id)).toMatchObject({
    rating_avg: 4,
    rating_count: 1,
  });
  expect(await server.getDocument('profiles', passenger.id)).toMatchObject({
    rating_avg: 2,
    rating_count: 1,
  });
});

test('one side cannot rate twice, also concurrently', async () => {
  const { passenger, booking } = await setUpCompletedTrip();
  await Promise.allSettled([
    rateBooking(passenger.id, booking),
    rateBooking(passenger.id, booking),
  ]);
  await expect(rateBooking(passenger.id, booking)).rejects.toMatchObject({ code: 'already_rated' });
  expect(await server.listDocuments('ratings')).toHaveLength(1);
});

test('a booking cannot be rated before completion', async () => {
  const { passenger, booking } = await setUpAcceptedBooking(server);
  await expect(rateBooking(passenger.id, booking)).rejects.toMatchObject({
    code: 'rating_too_early',
  });
});

test('a returned rental is rated once', async () => {
  const { owner, borrower, rental } = await setUpRental(server, 'returned');
  await rateRental(owner.id, rental);
  await expect(rateRental(owner.id, rental)).rejects.toMatchObject({ code: 'already_rated' });
  expect(await server.getDocument('profiles', borrower.id)).toMatchObject({ rating_count: 1 });
});

test('a rental cannot be rated before its return', async () => {
  const { owner, rental } = await setUpRental(server, 'active');
  await expect(rateRental(owner.id, rental)).rejects.toMatchObject({ code: 'rating_too_early' });
});

test('a third person cannot rate a booking', async () => {
  const { booking } = await setUpCompletedTrip();
  const stranger = await server.createUser();
  await expect(rateBooking(stranger.id, booking)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([0, 6, 4.5])('refuses %s stars', async (stars) => {
  const user = await server.createUser();
  await expect(rateBooking(user.id, { id: 'booking1' }, stars)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a rating does not lead to its women-only ride', async () => {
  const { passenger, booking, ride } = await setUpCompletedTrip({ women_only: true });
  await rateBooking(passenger.id, booking);
  expect(JSON.stringify(await server.listDocuments('ratings'))).not.toMatch(
    new RegExp(`women|${ride.id}`),
  );
});

test('hiding a rating twice removes it from the average once', async () => {
  const { driver, passenger, booking } = await setUpCompletedTrip();
  await server.updateDocument('users', driver.id, { rating_avg: 4.5, rating_count: 2 });
  await rateBooking(passenger.id, booking, 1);
  const [rating] = await server.listDocuments('ratings');

  await runTransaction(server, (tx) => hideRating(tx, rating.id));
  await runTransaction(server, (tx) => hideRating(tx, rating.id));

  expect(await server.getDocument('profiles', driver.id)).toMatchObject({
    rating_avg: 4.5,
    rating_count: 2,
  });
});

test('a new name reaches the ratings of its owner', async () => {
  const { passenger, booking } = await setUpCompletedTrip();
  await rateBooking(passenger.id, booking);
  await server.updateDocument('users', passenger.id, { display_name: 'Ngozi Eze' });
  expect(await server.listDocuments('ratings')).toMatchObject([{ from_name: 'Ngozi Eze' }]);
});

test('deletion removes the ratings received, and the name from those given', async () => {
  const { driver, passenger, booking } = await setUpCompletedTrip();
  await rateBooking(passenger.id, booking);
  await rateBooking(driver.id, booking);
  server.clock.advanceTime(2 * DAY_MS);
  await server.runSweeps();

  await deleteAndEraseAccount(server, passenger.id);

  expect(await server.listDocuments('ratings')).toMatchObject([
    { to_user: driver.id, from_name: null, stars: 4 },
  ]);
});

import { DAY_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { BORROWER_FUNDS, setUpRental } from '../support/rentals';
import { completeRide, offerRide, setUpAcceptedBooking } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

const ACTION_ID = 'action1';
const ACTION_PATH = `moderatorActions/${ACTION_ID}`;

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const getAction = () => server.getDocument('moderatorActions', ACTION_ID);
const deliverEvent = (fields) =>
  server.runTriggers(ACTION_PATH, { after: { id: ACTION_ID, ...fields } });

async function addAction(fields) {
  await server.db.doc(ACTION_PATH).set(fields);
  await deliverEvent(fields);
  return getAction();
}

function openDispute(booking) {
  server.clock.setTime(booking.board_at);
  return server.call(booking.passenger_id, 'openDispute', {
    booking_id: booking.id,
    reason: 'driver_no_show',
    details: '',
  });
}

describe('a disputed fare', () => {
  let booking, target;
  beforeEach(async () => {
    ({ booking } = await setUpAcceptedBooking(server));
    await openDispute(booking);
    target = (await server.getDocument('reports', `dispute_${booking.id}`)).context_path;
  });

  test('refund credits the passenger', async () => {
    expect(await addAction({ action: ' Refund ', target })).toMatchObject({
      status: 'done',
      result: 'The fare was refunded to the passenger.',
    });
    expect(await server.getBalanceAmount(booking.passenger_id, 'NGN')).toBe(1000);
  });

  test('release credits the driver', async () => {
    expect(await addAction({ action: 'release', target })).toMatchObject({ status: 'done' });
    expect(await server.getBalanceAmount(booking.driver_id, 'NGN')).toBe(1000);
  });

  test('a repeated event leaves the result unchanged', async () => {
    const action = await addAction({ action: 'refund', target });
    server.clock.advanceTime(1000);
    await deliverEvent({ action: 'refund', target });
    expect(await getAction()).toEqual(action);
  });

  test('two concurrent events refund once', async () => {
    const fields = { action: 'refund', target };
    await server.db.doc(ACTION_PATH).set(fields);
    await Promise.all([deliverEvent(fields), deliverEvent(fields)]);
    expect(await getAction()).toMatchObject({ status: 'done' });
    expect(await server.listDocuments('walletTx', { type: 'refund' })).toHaveLength(1);
  });

  test('a failed action runs once it is corrected', async () => {
    expect(await addAction({ action: 'refnud', target })).toMatchObject({ status: 'failed' });
    await server.updateDocument('moderatorActions', ACTION_ID, { action: 'refund' });
    expect(await getAction()).toMatchObject({ status: 'done' });
  });

  test("the moderator's own fields are kept", async () => {
    expect(await addAction({ action: 'refund', target, note: 'No reply' })).toMatchObject({
      note: 'No reply',
    });
  });
});

describe('an overdue rental', () => {
  let rental;
  beforeEach(async () => {
    ({ rental } = await setUpRental(server, 'active'));
    server.clock.advanceTime(4 * DAY_MS);
    await server.runSweeps();
  });

  test('refund credits the borrower', async () => {
    await addAction({ action: 'refund', target: `rentals/${rental.id}` });
    expect(await server.getBalanceAmount(rental.borrower_id, 'NGN')).toBe(BORROWER_FUNDS);
  });

  test('release credits the owner', async () => {
    await addAction({ action: 'release', target: `rentals/${rental.id}` });
    expect(await server.getBalanceAmount(rental.owner_id, 'NGN')).toBe(rental.amount);
  });
});

test("hide rating removes the rating from the recipient's profile", async () => {
  const { ride, booking, driver } = await setUpAcceptedBooking(server);
  await completeRide(server, ride);
  await server.call(booking.passenger_id, 'rate', {
    context_type: 'booking',
    context_id: booking.id,
    stars: 1,
    comment: 'Abuse',
  });
  const [rating] = await server.listDocuments('ratings');
  expect(await addAction({ action: 'hide rating', target: `ratings/${rating.id}` })).toMatchObject({
    status: 'done',
  });
  expect(await server.getDocument('profiles', driver.id)).toMatchObject({ rating_count: 0 });
});

describe('set gender', () => {
  let driver, booking, fields;
  beforeEach(async () => {
    ({ driver, booking } = await setUpAcceptedBooking(
      server,
      { women_only: true },
      { companions_confirmed: true },
    ));
    fields = { action: 'set gender', target: `users/${driver.id}`, gender: 'Male' };
  });

  test('it changes the gender and notifies the user once', async () => {
    expect(await addAction(fields)).toMatchObject({ status: 'done' });
    await deliverEvent(fields);
    expect(await server.getDocument('users', driver.id)).toMatchObject({ gender: 'male' });
    expect(await server.listDocuments('notices', { kind: 'gender_corrected' })).toHaveLength(1);
  });

  test("it refunds the passengers of the user's women-only rides", async () => {
    await addAction(fields);
    expect(await server.getBalanceAmount(booking.passenger_id, 'NGN')).toBe(1000);
  });

  test("it keeps the user's other rides", async () => {
    const ride = await offerRide(server, driver.id, { time: '20:00' });
    await addAction(fields);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({ status: 'open' });
  });

  test('a retried event resumes cancellations that were interrupted', async () => {
    await server.db.doc(`users/${driver.id}`).update({ gender: 'male' });
    await server.db
      .doc(ACTION_PATH)
      .set({ ...fields, status: 'running', processed_input: JSON.stringify(fields) });
    await deliverEvent(fields);
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ status: 'cancelled' });
    expect(await getAction()).toMatchObject({ status: 'done' });
  });
});

describe('failures', () => {
  test('a missing target is named', async () => {
    expect(await addAction({ action: 'refund', target: 'bookings/missing' })).toMatchObject({
      status: 'failed',
      result: 'bookings/missing does not exist. Ids are case-sensitive.',
    });
  });

  test('a booking without a dispute is refused', async () => {
    const { booking } = await setUpAcceptedBooking(server);
    const target = `bookings/${booking.id}`;
    expect(await addAction({ action: 'refund', target })).toMatchObject({
      status: 'failed',
      result: `${target} has no open dispute.`,
    });
  });

  test('a rental that is not overdue is refused', async () => {
    const { rental } = await setUpRental(server, 'active');
    expect(await addAction({ action: 'release', target: `rentals/${rental.id}` })).toMatchObject({
      status: 'failed',
      result: expect.stringContaining('overdue'),
    });
  });

  test('a late event does not run a failed action after its target changes', async () => {
    const { booking } = await setUpAcceptedBooking(server);
    const fields = { action: 'refund', target: `bookings/${booking.id}` };
    await addAction(fields);
    await openDispute(booking);
    await deliverEvent(fields);
    expect(await server.getBalanceAmount(booking.passenger_id, 'NGN')).toBe(0);
  });

  test('the event of the written result causes no further write', async () => {
    const action = await addAction({ action: 'refnud' });
    expect(await server.countDocuments(() => deliverEvent(action))).toMatchObject({
      writeCount: 0,
    });
  });
});

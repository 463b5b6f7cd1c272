import { beforeEach, describe, expect, test } from 'vitest';

import { BORROWER_FUNDS, listTestCar, setUpRental } from '../support/rentals';
import { offerRide, setUpAcceptedBooking, setUpRequest } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

/** Advances the clock first, so that `listNewNotices` returns only the effects of this edit. */
function setStatus(user, status = 'suspended') {
  server.clock.advanceTime(1);
  return server.updateDocument('users', user.id, { status });
}

async function listNewNotices(user) {
  const notices = await server.listDocuments('notices', { user_id: user.id });
  return notices.filter((notice) => notice.created_at === server.clock.now());
}

describe.each([
  { role: 'driver', otherRole: 'passenger', expectedText: 'cancelled' },
  { role: 'passenger', otherRole: 'driver', expectedText: 'no longer travelling' },
])('suspending a $role', ({ role, otherRole, expectedText }) => {
  test('cancels an accepted booking with a full refund', async () => {
    const trip = await setUpAcceptedBooking(server);
    server.clock.setTime(trip.booking.depart_at - 1000);
    await setStatus(trip[role]);
    expect(await server.getDocument('bookings', trip.booking.id)).toMatchObject({
      status: 'cancelled',
    });
    expect(await server.getBalanceAmount(trip.passenger.id, 'NGN')).toBe(1000);
  });

  test('cancels a booking request', async () => {
    const trip = await setUpRequest(server);
    await setStatus(trip[role]);
    expect(await server.getDocument('bookings', trip.booking.id)).toMatchObject({
      status: 'cancelled',
    });
  });

  test(`notifies the ${otherRole} in the inbox and by SMS`, async () => {
    const trip = await setUpAcceptedBooking(server);
    await setStatus(trip[role]);
    expect(await listNewNotices(trip[otherRole])).toHaveLength(1);
    expect(server.listSmsTexts(trip[otherRole].verified_phone)).toContainEqual(
      expect.stringContaining(expectedText),
    );
  });
});

describe.each([
  { role: 'owner', otherRole: 'borrower' },
  { role: 'borrower', otherRole: 'owner' },
])("suspending a car's $role", ({ role, otherRole }) => {
  test.each(['requested', 'approved'] as const)(
    'cancels a rental that is %s, at no cost',
    async (status) => {
      const trip = await setUpRental(server, status);
      await setStatus(trip[role]);
      expect(await server.getDocument('rentals', trip.rental.id)).toMatchObject({
        status: 'cancelled',
      });
      expect(await server.getBalanceAmount(trip.borrower.id, 'NGN')).toBe(BORROWER_FUNDS);
    },
  );

  test(`notifies the ${otherRole} in the inbox and by SMS`, async () => {
    const trip = await setUpRental(server, 'approved');
    await setStatus(trip[role]);
    expect(await listNewNotices(trip[otherRole])).toHaveLength(1);
    expect(server.listSmsTexts(trip[otherRole].verified_phone)).toContainEqual(
      expect.stringMatching(/cancelled/),
    );
  });

  test('keeps a rental whose car was handed over', async () => {
    const trip = await setUpRental(server, 'active');
    await setStatus(trip[role]);
    expect(await server.getDocument('rentals', trip.rental.id)).toMatchObject({ status: 'active' });
  });
});

describe('a user with a ride and a car', () => {
  let user, ride, car;
  beforeEach(async () => {
    user = await server.createUser();
    ride = await offerRide(server, user.id);
    car = await listTestCar(server, user.id);
  });

  test.each(['suspended', 'Suspnded '])('the status %j removes every listing', async (status) => {
    await setStatus(user, status);
    expect(await server.getDocument('rides', ride.id)).toMatchObject({ status: 'cancelled' });
    expect(await server.getDocument('cars', car.id)).toMatchObject({ is_listed: false });
    expect((await server.getDocument('profiles', user.id)).name_prefixes).toEqual({});
  });

  test('commands are refused before the trigger has run', async () => {
    await server.db.doc(`users/${user.id}`).update({ status: 'suspended' });
    await expect(offerRide(server, user.id)).rejects.toMatchObject({ code: 'suspended' });
  });

  test('a repeated event sends one suspension SMS', async () => {
    await setStatus(user);
    await server.runTriggers(`users/${user.id}`, {
      before: user,
      after: { ...user, status: 'suspended' },
    });
    expect(server.listSmsTexts(user.verified_phone)).toEqual([
      expect.stringContaining('suspended'),
    ]);
  });

  test('restoring the user lists the car again', async () => {
    await setStatus(user);
    await setStatus(user, 'active');
    expect(await server.getDocument('cars', car.id)).toMatchObject({ is_listed: true });
  });

  test('each change of standing sends an SMS', async () => {
    for (const status of ['suspended', 'active', 'suspended']) await setStatus(user, status);
    expect(server.listSmsTexts(user.verified_phone)).toEqual(
      ['suspended', 'active again', 'suspended'].map((text) => expect.stringContaining(text)),
    );
  });
});

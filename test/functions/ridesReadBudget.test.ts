import { beforeEach, describe, expect, test } from 'vitest';

import { buildBookingInput, setUpAcceptedBooking, setUpRequest, setUpRide } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

const READ_BUDGET = 15;

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

describe('read budget', () => {
  test.each([false, true])('bookRide with instant_booking %s', async (instant_booking) => {
    const { ride, passenger } = await setUpRide(server, { instant_booking });
    const { readCount } = await server.countDocuments(() =>
      server.call(passenger.id, 'bookRide', buildBookingInput(ride)),
    );
    expect(readCount).toBeLessThanOrEqual(READ_BUDGET);
  });

  test('respondBooking', async () => {
    const { booking, driver } = await setUpRequest(server);
    const { readCount } = await server.countDocuments(() =>
      server.call(driver.id, 'respondBooking', { booking_id: booking.id, response: 'accept' }),
    );
    expect(readCount).toBeLessThanOrEqual(READ_BUDGET);
  });

  test('cancelBooking', async () => {
    const { booking, passenger } = await setUpAcceptedBooking(server);
    const { readCount } = await server.countDocuments(() =>
      server.call(passenger.id, 'cancelBooking', { booking_id: booking.id, refund_amount: 1000 }),
    );
    expect(readCount).toBeLessThanOrEqual(READ_BUDGET);
  });
});

import { expect, test } from 'vitest';

import { setUpAcceptedBooking } from '../support/rides';
import { createTestServer } from '../support/testServer';

test.each(['passenger', 'driver'] as const)(
  'editing the %s’s gender in the console refunds a women-only booking',
  async (role) => {
    const server = createTestServer();
    const { booking } = await setUpAcceptedBooking(server, { women_only: true }, { seats: 1 });
    await server.updateDocument('users', booking[role].id, { gender: 'male' });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'cancelled',
      refunded_amount: booking.amount,
    });
  },
);

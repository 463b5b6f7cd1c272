import { expect, test } from 'vitest';

import { SAMPLE_PEOPLE, type SampleUsers } from '../../dev/samples/people';
import { seedRides } from '../../dev/samples/rides';
import { seedWallets } from '../../dev/samples/wallets';
import { createTestServer } from '../support/testServer';

test('the sample rides pass the handlers and are open in five currencies', async () => {
  const server = createTestServer();
  const users = {};
  for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
    users[name] = await server.createUser(person);
  }
  await seedWallets(server, users as SampleUsers);
  await seedRides(server, users as SampleUsers);
  const rides = await server.listDocuments('rides', { status: 'open' });
  expect(new Set(rides.map((ride) => ride.currency))).toEqual(
    new Set(['NGN', 'KES', 'GHS', 'ZAR', 'XOF']),
  );
});

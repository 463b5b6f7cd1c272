import { expect, test } from 'vitest';

import { SAMPLE_PEOPLE, type SampleUsers } from '../../dev/samples/people';
import { seedCars } from '../../dev/samples/cars';
import { seedWallets } from '../../dev/samples/wallets';
import { createTestServer } from '../support/testServer';

test('the sample cars pass the handlers and are listed in five currencies', async () => {
  const server = createTestServer();
  const users = {};
  for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
    users[name] = await server.createUser(person);
  }
  await seedWallets(server, users as SampleUsers);
  await seedCars(server, users as SampleUsers);
  const cars = await server.listDocuments('cars', { is_listed: true });
  expect(new Set(cars.map((car) => car.currency))).toEqual(
    new Set(['NGN', 'KES', 'GHS', 'ZAR', 'XOF']),
  );
});

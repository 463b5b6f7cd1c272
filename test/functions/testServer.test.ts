import { expect, test } from 'vitest';

import { createTestServer } from '../support/testServer';

test('test servers do not share documents', async () => {
  const user = await createTestServer().createUser();

  expect(await createTestServer().findDocument('users', user.id)).toBeUndefined();
});

test('countDocuments counts the reads and writes of a transaction', async () => {
  const server = createTestServer();

  const counts = await server.countDocuments(() => server.fundWallet('amina', 500, 'NGN'));

  expect(counts).toEqual({ readCount: 1, writeCount: 2 });
});

test.each([
  { userCount: 0, readCount: 1 },
  { userCount: 1, readCount: 1 },
  { userCount: 3, readCount: 3 },
])(
  'a query that returns $userCount documents counts $readCount reads',
  async ({ userCount, readCount }) => {
    const server = createTestServer();
    await Promise.all(Array.from({ length: userCount }, () => server.createUser()));

    const counts = await server.countDocuments(() => server.listDocuments('users'));

    expect(counts).toEqual({ readCount, writeCount: 0 });
  },
);

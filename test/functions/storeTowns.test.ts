import { getTown } from '@ayari/domain/towns/towns';
import { expect, test } from 'vitest';
import { storeTowns } from '../../scripts/towns/storeTowns';
import { createTestServer } from '../support/testServer';

const LAGOS_ID = '2332459';

test('a town is stored under its id with the fields of the data model', async () => {
  const { db } = createTestServer();
  await storeTowns(db, [getTown(LAGOS_ID)]);
  const snapshot = await db.collection('towns').doc(LAGOS_ID).get();
  expect(snapshot.data()).toMatchObject({
    name: 'Lagos',
    country: 'NG',
    lat: expect.closeTo(6.45, 1),
    lng: expect.closeTo(3.39, 1),
  });
});

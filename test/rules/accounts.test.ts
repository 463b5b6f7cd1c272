import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildReviewsQuery } from '../../src/services/queries/ratings';
import { setUpRules } from '../support/rules';

const { server, connectAs, seedDocuments } = setUpRules();

describe('ratings', () => {
  beforeEach(() =>
    seedDocuments({
      'ratings/older': { to_user: 'driver', is_hidden: false, created_at: 1 },
      'ratings/newer': { to_user: 'driver', is_hidden: false, created_at: 2 },
      'ratings/hidden': { to_user: 'driver', is_hidden: true, created_at: 3 },
    }),
  );

  test('the reviews query lists visible ratings, newest first', async () => {
    const { docs } = await getDocs(buildReviewsQuery(connectAs('reader'), 'driver'));
    expect(docs.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test('the reviews query needs a sign-in', () =>
    assertFails(getDocs(buildReviewsQuery(connectAs(null), 'driver'))));

  test('a query that includes hidden ratings is refused', () =>
    assertFails(
      getDocs(query(collection(connectAs('reader'), 'ratings'), where('to_user', '==', 'driver'))),
    ));

  test('the recipient cannot hide a rating', () =>
    assertFails(updateDoc(doc(connectAs('driver'), 'ratings/older'), { is_hidden: true })));
});

test('only its owner reads a sign-up', async () => {
  await seedDocuments({ 'signUps/owner': { verified_phone: '+2348021234567' } });
  await assertSucceeds(getDoc(doc(connectAs('owner'), 'signUps/owner')));
  await assertFails(getDoc(doc(connectAs('stranger'), 'signUps/owner')));
});

test.each(['users', 'signUps'])(
  'a user cannot write their own verified number in %s',
  async (name) => {
    const { id } = await server.createUser({ verified_phone: null });
    await assertFails(
      setDoc(doc(connectAs(id), name, id), { verified_phone: '+2348021234567' }, { merge: true }),
    );
  },
);

test.each(['signInCodes', 'signInCounters', 'phoneLinks'])(
  '%s is closed to clients',
  async (name) => {
    const db = connectAs('owner');
    await assertFails(getDoc(doc(db, name, 'owner')));
    await assertFails(getDocs(collection(db, name)));
    await assertFails(setDoc(doc(db, name, 'owner'), { user_id: 'owner' }));
  },
);

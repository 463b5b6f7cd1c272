import { getDocs } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { buildReviewsQuery } from '../../src/services/queries/ratings';
import { setUpRules } from '../support/rules';

const { connectAs, seedDocuments } = setUpRules();

test('the reviews query lists visible ratings, newest first', async () => {
  await seedDocuments({
    'ratings/older': { to_user: 'driver', is_hidden: false, created_at: 1 },
    'ratings/newer': { to_user: 'driver', is_hidden: false, created_at: 2 },
    'ratings/hidden': { to_user: 'driver', is_hidden: true, created_at: 3 },
  });
  const { docs } = await getDocs(buildReviewsQuery(connectAs('reader'), 'driver'));
  expect(docs.map(({ id }) => id)).toEqual(['newer', 'older']);
});

import { getDocs } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';

import {
  buildBalancesQuery,
  buildHistoryQuery,
  buildPendingDebitsQuery,
  buildRechargesQuery,
} from '../../src/services/queries/wallet';
import { setUpRules } from '../support/rules';
import { createFundedUser, ELECTRICITY } from '../support/wallet';

const { server, connectAs } = setUpRules();
let uid;

beforeEach(async () => {
  uid = await createFundedUser(server);
  server.setBehavior('paymentGateway', 'stay_pending');
  server.setBehavior('rechargeProvider', 'stay_pending');
  await server.call(uid, 'topUp', { amount: 1000, currency: 'NGN' });
  await server.call(uid, 'withdraw', { amount: 1000, currency: 'NGN' });
  await server.call(uid, 'recharge', ELECTRICITY);
});

test.each([
  ['balances', (db) => buildBalancesQuery(db, uid), 1],
  ['history', (db) => buildHistoryQuery(db, uid), 4],
  ['recharges', (db) => buildRechargesQuery(db, { uid, kind: 'electricity' }), 1],
  ['pending recharges', (db) => buildPendingDebitsQuery(db, { uid, collection: 'recharges' }), 1],
  [
    'pending withdrawals',
    (db) => buildPendingDebitsQuery(db, { uid, collection: 'withdrawals' }),
    1,
  ],
])(
  'the %s query serves its owner, even while suspended',
  async (_name, buildQuery, expectedCount) => {
    await server.db.doc(`users/${uid}`).update({ status: 'suspended' });
    expect((await getDocs(buildQuery(connectAs(uid)))).size).toBe(expectedCount);
  },
);

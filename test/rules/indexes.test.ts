import { readdirSync } from 'node:fs';

import { AggregateField, type Firestore } from 'firebase-admin/firestore';
import { collection, getDocs, orderBy, where } from 'firebase/firestore';
import { describe, expect, test, vi } from 'vitest';

import { TOWN_IDS } from '../support/rides';
import { setUpRules } from '../support/rules';
import { createTestProject } from '../support/testProject';

// The server's queries are checked by every handler test, when its project closes.

vi.mock('firebase/firestore', async (importOriginal) => {
  const sdk = await importOriginal<typeof import('firebase/firestore')>();
  return {
    ...sdk,
    collection: vi.fn(sdk.collection),
    orderBy: vi.fn(sdk.orderBy),
    where: vi.fn(sdk.where),
  };
});

const { connectAs, seedDocuments, indexCheck } = setUpRules();

const uid = 'user1';
const RIDE_SEARCH = { fromTownId: TOWN_IDS.lagos, toTownId: TOWN_IDS.ore, dates: ['2027-03-01'] };
const CAR_SEARCH = { townId: TOWN_IDS.lagos, minSeats: 4, transmission: 'manual', fuel: 'petrol' };
const RENTAL_LIST_ARGS = ['owner', 'borrower'].map((role) => ({ uid, role }));

/** By query builder, one argument for each combination of fields that the app queries. */
const QUERY_ARGS: Record<string, unknown[]> = {
  buildBalancesQuery: [uid],
  buildBookingRequestsQuery: [uid],
  buildCarSearchQuery: [null, 2000].map((maxDailyRate) => ({ ...CAR_SEARCH, maxDailyRate })),
  buildChatListQuery: [uid],
  buildHistoryQuery: [uid],
  buildLiveRentalsQuery: RENTAL_LIST_ARGS,
  buildMessagesQuery: ['chat1'],
  buildMyCarsQuery: [uid],
  buildNoticesQuery: [uid],
  buildPaidCancellationsQuery: [{ uid, rideId: 'ride1', role: 'driver' }],
  buildPastBookingsQuery: [uid],
  buildPastRentalsQuery: RENTAL_LIST_ARGS,
  buildPastRidesQuery: [uid],
  buildPendingDebitsQuery: ['recharges', 'withdrawals'].map((collection) => ({ uid, collection })),
  buildPeopleQuery: ['amina', 'amina b'],
  buildReadMarkersQuery: ['chat1'],
  buildRechargesQuery: [{ uid, kind: 'airtime' }],
  buildRentalRequestsQuery: [uid],
  buildReviewsQuery: [uid],
  buildRideBookingsQuery: ['driver', 'passenger'].map((role) => ({ uid, rideId: 'ride1', role })),
  buildRideSearchQuery: [
    { ...RIDE_SEARCH, isFemale: false, womenOnly: false },
    { ...RIDE_SEARCH, isFemale: true, womenOnly: false },
    { ...RIDE_SEARCH, isFemale: true, womenOnly: true },
  ],
  buildRouteAlertsQuery: [uid],
  buildSearchAlertQuery: [{ uid, searchKey: 'key' }],
  buildTripCardsQuery: [{ uid, bookingIds: ['booking1'] }],
  buildUnreadChatsQuery: [uid],
  buildUpcomingBookingsQuery: [uid],
  buildUpcomingRidesQuery: [uid],
};

const queryModules = await Promise.all(
  readdirSync('src/services/queries').map(
    (fileName) => import(`../../src/services/queries/${fileName.replace('.ts', '')}.ts`),
  ),
);
const queryExports = Object.assign({}, ...queryModules);

describe('the queries of the app', () => {
  test('QUERY_ARGS has every query builder', () => {
    const builderNames = Object.keys(queryExports).filter((name) => name.endsWith('Query'));
    expect(Object.keys(QUERY_ARGS).sort()).toEqual(builderNames.sort());
  });

  test.each(
    Object.entries(QUERY_ARGS).flatMap(([name, args]) => args.map((arg) => [name, arg] as const)),
  )('%s(%j) passes the rules and has its index', async (name, arg) => {
    await seedDocuments({
      [`users/${uid}`]: { gender: 'female', status: 'active' },
      'conversations/chat1': { member_ids: [uid] },
    });
    vi.clearAllMocks();

    await getDocs(queryExports[name](connectAs(uid), arg));

    const constraints = [...vi.mocked(where).mock.calls, ...vi.mocked(orderBy).mock.calls];
    const collectionName = vi.mocked(collection).mock.results[0]?.value.id;
    indexCheck.recordQuery(
      collectionName,
      constraints.map(([fieldPath]) => String(fieldPath)),
    );
    await expect(indexCheck.assertQueriesIndexed()).resolves.toBeUndefined();
  });
});

test.each<[string, (db: Firestore) => { get(): Promise<unknown> }]>([
  [
    'COLLECTION rides (currency ASCENDING, depart_at DESCENDING)',
    (db) => db.collection('rides').where('currency', '==', 'NGN').orderBy('depart_at', 'desc'),
  ],
  [
    'COLLECTION_GROUP readMarkers (id ASCENDING)',
    (db) => db.collectionGroup('readMarkers').where('id', '==', uid),
  ],
  [
    'COLLECTION walletTx (type ASCENDING, amount ASCENDING)',
    (db) =>
      db
        .collection('walletTx')
        .where('type', '==', 'topup')
        .aggregate({ total: AggregateField.sum('amount') }),
  ],
  ['COLLECTION rides (driver.id)', (db) => db.collection('rides').where('driver.id', '==', uid)],
])('the index check reports a query that needs %s', async (expectedIndex, buildQuery) => {
  const { server, closeProject } = createTestProject(Date.now);
  await buildQuery(server.db).get();
  await expect(closeProject()).rejects.toThrow(expectedIndex);
});

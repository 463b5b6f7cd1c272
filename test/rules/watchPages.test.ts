import { orderBy, query } from 'firebase/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getFirebase } from '../../src/services/firebase';
import { watchPages } from '../../src/services/listeners';
import { getCollection } from '../../src/services/queries/references';
import { setUpRules } from '../support/rules';

vi.mock('../../src/services/firebase', () => ({ getFirebase: vi.fn() }));

const PAGE_SIZE = 2;
const POLL_OPTIONS = { timeout: 20_000 };
const { server, connectAs, seedDocuments } = setUpRules();

function seedProfiles(names) {
  return seedDocuments(
    Object.fromEntries(names.map((name) => [`profiles/${name}`, { display_name: name }])),
  );
}

/** Watches the profiles b, d, f, h and j, and loads the first two pages. */
async function watchTwoPages() {
  await seedProfiles(['b', 'd', 'f', 'h', 'j']);
  getFirebase.mockReturnValue({ firestore: connectAs('reader') });
  const list = { items: [], hasMore: false };
  const subscription = watchPages(
    (db) => query(getCollection(db, 'profiles'), orderBy('display_name')),
    null,
    PAGE_SIZE,
    {
      onData: (items, hasMore) => Object.assign(list, { items, hasMore }),
      onStale: vi.fn(),
      onFailure: vi.fn(),
    },
  );
  onTestFinished(subscription.stop);
  const expectIds = (ids) =>
    expect.poll(() => list.items.map((item) => item.id).join(''), POLL_OPTIONS).toBe(ids);
  await expectIds('bd');
  subscription.loadMore();
  await expectIds('bdfh');
  return { list, subscription, expectIds };
}

test('an insertion into an earlier page pushes no item out of the list', async () => {
  const { expectIds } = await watchTwoPages();
  await seedProfiles(['a']);
  await expectIds('abdfh');
});

test('a removal from an earlier page duplicates no item of the next', async () => {
  const { expectIds } = await watchTwoPages();
  await server.db.doc('profiles/b').delete();
  await expectIds('dfh');
});

test('a short last page ends the list', async () => {
  const { list, subscription, expectIds } = await watchTwoPages();
  subscription.loadMore();
  await expectIds('bdfhj');
  expect(list.hasMore).toBe(false);
});

import type { Failure } from '@ayari/domain/errors';
import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { getFirebase } from './firebase';
import type { QueryBuilder, ReferenceBuilder } from './queries/references';

export interface Observer<Data> {
  /** The server confirmed `data`. */
  onData: (data: Data, hasMore: boolean) => void;
  /** The server has not confirmed the data. `cached` is what another listener last received. */
  onStale: (cached?: Data) => void;
  onFailure: (failure: Failure) => void;
}

export interface Subscription {
  stop: () => void;
  loadMore?: () => void;
}

/** How far a page that is closed at both ends can grow through insertions. */
const CLOSED_PAGE_LIMIT = 1000;

function toFailure(error: FirestoreError): Failure {
  // The rules answer alike for a missing document and for someone else's.
  return { code: error.code === 'permission-denied' ? 'not_found' : 'load_failed', params: {} };
}

/** Reports `null` only when the server says that the document does not exist. */
export function watchDocument<Arg, Data>(
  buildReference: ReferenceBuilder<Arg, Data>,
  arg: Arg,
  observer: Observer<Data | null>,
): Subscription {
  const stop = onSnapshot(
    buildReference(getFirebase().firestore, arg),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) observer.onStale(snapshot.data());
      else observer.onData(snapshot.data() ?? null, false);
    },
    (error) => observer.onFailure(toFailure(error)),
  );
  return { stop };
}

interface Page<Item> {
  range: Query<Item>;
  /** `undefined` until the server has answered. */
  items?: Item[];
  lastSnapshot?: QueryDocumentSnapshot<Item>;
  /** The cursor of the next page, for as long as this page still has its limited query. */
  boundary?: QueryDocumentSnapshot<Item>;
  stop?: () => void;
}

function hasEqualData<Item>(
  first: QueryDocumentSnapshot<Item>,
  second?: QueryDocumentSnapshot<Item>,
) {
  return JSON.stringify(first.data()) === JSON.stringify(second?.data());
}

/**
 * Keeps a paged query live. Once an insertion or a removal moves the end of an earlier page, that
 * page is closed at the next one's cursor, so that no gap or overlap opens. Closing reads the page
 * again, which is why it waits until then.
 */
export function watchPages<Arg, Item>(
  buildQuery: QueryBuilder<Arg, Item>,
  arg: Arg,
  pageSize: number,
  observer: Observer<Item[]>,
): Subscription {
  const baseQuery = buildQuery(getFirebase().firestore, arg);
  const pages: Page<Item>[] = [];
  const isLastPageFull = () => pages.at(-1)?.items?.length === pageSize;

  function listen(page: Page<Item>, pageQuery: Query<Item>): void {
    page.stop?.();
    page.stop = onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        // A cached result can be partial or empty, and would read as "there are none".
        if (snapshot.metadata.fromCache) return observer.onStale();
        const { boundary } = page;
        if (boundary && !hasEqualData(boundary, snapshot.docs.at(-1))) {
          page.boundary = undefined;
          return listen(page, query(page.range, endAt(boundary), limit(CLOSED_PAGE_LIMIT)));
        }
        page.items = snapshot.docs.map((document) => document.data());
        page.lastSnapshot = snapshot.docs.at(-1);
        if (pages.some((other) => !other.items)) return;
        observer.onData(
          pages.flatMap((other) => other.items ?? []),
          isLastPageFull(),
        );
      },
      (error) => observer.onFailure(toFailure(error)),
    );
  }

  function openPage(range: Query<Item>) {
    const page = { range };
    pages.push(page);
    listen(page, query(range, limit(pageSize)));
  }

  openPage(baseQuery);
  return {
    stop: () => pages.forEach((page) => page.stop?.()),
    loadMore() {
      const page = pages.at(-1);
      if (!page?.lastSnapshot || !isLastPageFull()) return;
      page.boundary = page.lastSnapshot;
      openPage(query(baseQuery, startAfter(page.lastSnapshot)));
    },
  };
}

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
  stop?: () => void;
}

/**
 * Keeps a paged query live. Loading more closes the last page at its final document, so that an
 * insertion or a removal never opens a gap or an overlap between two pages.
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

  function listen(page: Page<Item>, pageQuery: Query<Item>) {
    page.stop?.();
    page.stop = onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        // A cached result can be partial or empty, and would read as "there are none".
        if (snapshot.metadata.fromCache) return observer.onStale();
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
      listen(page, query(page.range, endAt(page.lastSnapshot), limit(CLOSED_PAGE_LIMIT)));
      openPage(query(baseQuery, startAfter(page.lastSnapshot)));
    },
  };
}

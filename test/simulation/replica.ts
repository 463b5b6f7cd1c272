import type { Collections } from '@ayari/domain/collections';
import { decodeTimestamps } from '@ayari/domain/timestamps';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

const REPLICATED_COLLECTIONS = [
  'balances',
  'bookings',
  'cars',
  'conversations',
  'messages',
  'moderatorActions',
  'ratings',
  'readMarkers',
  'recharges',
  'rentals',
  'reports',
  'rides',
  'routeAlerts',
  'signUps',
  'topUps',
  'tripCards',
  'usage',
  'users',
  'walletTx',
  'withdrawals',
] as const;

/** Keeps a request below gRPC's 4 MB limit. */
const READ_BATCH_SIZE = 1000;

type ReplicatedName = (typeof REPLICATED_COLLECTIONS)[number];

/** The stored documents of each collection, in order of creation. */
export type State = { [Name in ReplicatedName]: Collections[Name][] };

export type DocumentEvent = {
  [Name in ReplicatedName]: {
    collection: Name;
    path: string;
    before?: Collections[Name];
    after?: Collections[Name];
  };
}[ReplicatedName];

/**
 * An in-memory copy of the database, which makes an audit after every step affordable. It reads
 * back the documents that the client of `db` appends to `writtenPaths`.
 */
export function createReplica(db: Firestore, writtenPaths: string[]) {
  const collections = new Map<string, Map<string, object>>(
    REPLICATED_COLLECTIONS.map((name) => [name, new Map()]),
  );
  let pulledPathCount = 0;

  function applySnapshot(snapshot: DocumentSnapshot): DocumentEvent {
    const { id, path, parent } = snapshot.ref;
    const documents = collections.get(parent.id)!;
    const before = documents.get(path);
    const fields = snapshot.data();
    const after = fields && { ...decodeTimestamps(fields), id };
    if (after) documents.set(path, after);
    else documents.delete(path);
    return { collection: parent.id, path, before, after } as DocumentEvent;
  }

  /** Returns the changes since the previous call. No write may be in progress. */
  async function pullChanges(): Promise<DocumentEvent[]> {
    const references = [...new Set(writtenPaths.slice(pulledPathCount))]
      .map((path) => db.doc(path))
      .filter(({ parent }) => collections.has(parent.id));
    pulledPathCount = writtenPaths.length;
    const events: DocumentEvent[] = [];
    while (references.length > 0) {
      const snapshots = await db.getAll(...references.splice(0, READ_BATCH_SIZE));
      events.push(...snapshots.map(applySnapshot));
    }
    return events.filter(({ before, after }) => before ?? after);
  }

  function getState(): State {
    const entries = [...collections].map(([name, documents]) => [name, [...documents.values()]]);
    return Object.fromEntries(entries);
  }

  return { pullChanges, getState };
}

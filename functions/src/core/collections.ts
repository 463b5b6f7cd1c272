import type { CollectionName, Collections } from '@ayari/domain/collections';
import { createConverter } from '@ayari/domain/timestamps';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

const SCAN_PAGE_SIZE = 50;

/** A typed collection under the database root or under a document. */
export function getCollection<Name extends CollectionName>(
  parent: Firestore | DocumentReference<unknown>,
  name: Name,
): CollectionReference<Collections[Name]> {
  return parent.collection(name).withConverter<Collections[Name]>(createConverter());
}

async function* scanSnapshots<Document>(query: Query<Document>) {
  let page = await query.limit(SCAN_PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    page = await query.startAfter(page.docs.at(-1)).limit(SCAN_PAGE_SIZE).get();
  }
}

/** Yields every match of `query`, a bounded page at a time. */
export async function* scanPages<Document>(query: Query<Document>): AsyncGenerator<Document[]> {
  for await (const snapshots of scanSnapshots(query))
    yield snapshots.map((snapshot) => snapshot.data());
}

export async function* scanDocuments<Document>(query: Query<Document>): AsyncGenerator<Document> {
  for await (const page of scanPages(query)) yield* page;
}

/** Deletes every document of a root collection whose `field` equals `value`. */
export async function deleteWhere(
  db: Firestore,
  name: CollectionName,
  field: string,
  value: string,
): Promise<void> {
  for await (const snapshots of scanSnapshots(db.collection(name).where(field, '==', value))) {
    await Promise.all(snapshots.map(({ ref }) => ref.delete()));
  }
}

/** Sets `fields` on every match of `query`, and leaves the other fields untouched. */
export async function updateMatches(query: Query<unknown>, fields: DocumentData): Promise<void> {
  for await (const snapshots of scanSnapshots(query)) {
    await Promise.all(snapshots.map(({ ref }) => ref.update(fields)));
  }
}

import type { CollectionName, Collections } from '@ayari/domain/collections';
import { createConverter } from '@ayari/domain/timestamps';
import type {
  CollectionReference,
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

/** Yields every match of `query`, a bounded page at a time. */
export async function* scanPages<Document>(query: Query<Document>): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(SCAN_PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length === 0) return;
    yield docs.map((snapshot) => snapshot.data());
    pageQuery = query.startAfter(docs.at(-1)).limit(SCAN_PAGE_SIZE);
  }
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
  const collection = getCollection(db, name);
  for await (const page of scanPages(collection.where(field, '==', value))) {
    await Promise.all(page.map(({ id }) => collection.doc(id).delete()));
  }
}

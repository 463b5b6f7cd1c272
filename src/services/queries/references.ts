import type { CollectionName, Collections } from '@ayari/domain/collections';
import { createConverter } from '@ayari/domain/timestamps';
import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';

// Files in this directory take the database as a parameter and import nothing from React Native,
// so that the rules tests and the benchmarks run the very queries that the app sends.

export type ReferenceBuilder<Arg, Data> = (db: Firestore, arg: Arg) => DocumentReference<Data>;
/** Returns a query without a limit: `watchPages` adds the limit and the cursors. */
export type QueryBuilder<Arg, Item> = (db: Firestore, arg: Arg) => Query<Item>;

/** `parentPath` is the path of the parent document of a subcollection. */
export function getCollection<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  parentPath = '',
): CollectionReference<Collections[Name]> {
  return collection(db, `${parentPath}/${name}`).withConverter<Collections[Name]>(
    createConverter(),
  );
}

export function createReferenceBuilder<Name extends CollectionName>(
  name: Name,
): ReferenceBuilder<string, Collections[Name]> {
  return (db, id) => doc(getCollection(db, name), id);
}

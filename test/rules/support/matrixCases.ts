import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import {
  ACCESS_TABLE,
  ACTORS,
  OPERATIONS,
  type Access,
  type Actor,
  type Operation,
} from './accessTable';
import type { SendRequest } from './restClients';
import { BASE_DOCUMENTS, buildUserFields, type Documents, type RuleCase } from './ruleCase';

const ACTOR_UIDS: Record<Actor, string | null> = {
  signedOut: null,
  stranger: 'stranger',
  otherParty: 'otherParty',
  owner: 'owner',
  suspended: 'owner',
};

/** The rules judge a query by its filters, so a filter on every field gives it the best chance. */
export function createListRequest(collectionPath: string, fields: object): SendRequest {
  const filters = Object.entries(fields).map(([field, value]) =>
    Array.isArray(value) ? where(field, 'array-contains', value[0]) : where(field, '==', value),
  );
  return (db) => getDocs(query(collection(db, collectionPath), ...filters));
}

function buildCase(
  collectionName: string,
  access: Access,
  actor: Actor,
  operation: Operation,
): RuleCase {
  const { parentPath, fields, changes = { status: 'edited' } } = access;
  const collectionPath = parentPath ? `${parentPath}/${collectionName}` : collectionName;
  // Several collections are keyed by uid, and the others accept any id.
  const path = `${collectionPath}/owner`;

  const requests: Record<Operation, SendRequest> = {
    get: (db) => getDoc(doc(db, path)),
    list: createListRequest(collectionPath, fields),
    create: (db) => setDoc(doc(db, path), { ...fields, created_at: serverTimestamp() }),
    update: (db) => updateDoc(doc(db, path), changes),
    delete: (db) => deleteDoc(doc(db, path)),
  };

  const status = actor === 'suspended' ? 'suspended' : 'active';
  const documents: Documents = { ...BASE_DOCUMENTS, 'users/owner': buildUserFields({ status }) };
  documents[path] = operation === 'create' ? null : { ...documents[path], ...fields };

  return {
    collectionName,
    title: `${operation} by ${actor}`,
    uid: ACTOR_UIDS[actor],
    documents,
    sendRequest: requests[operation],
    isAllowed: access[operation]?.includes(actor) ?? false,
  };
}

/** Every collection × actor × operation. */
export const MATRIX_CASES = Object.entries(ACCESS_TABLE).flatMap(([collectionName, access]) =>
  ACTORS.flatMap((actor) =>
    OPERATIONS.map((operation) => buildCase(collectionName, access, actor, operation)),
  ),
);

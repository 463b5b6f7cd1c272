import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Firestore } from 'firebase-admin/firestore';

import { clearFirestore } from '../../support/serverHelpers';
import { createRestClients, type SendRequest } from './restClients';

/** Document fields by path. `null` is a document that does not exist. */
export type Documents = Record<string, object | null>;

/** One request and its expected result. The tests and the mutation script run the same cases. */
export interface RuleCase {
  collectionName: string;
  title: string;
  /** `null` is signed out. */
  uid: string | null;
  /** The whole database. It must name every path that `sendRequest` writes. */
  documents: Documents;
  sendRequest: SendRequest;
  isAllowed: boolean;
}

export const CONVERSATION_PATH = 'conversations/chat1';

export function buildUserFields(overrides = {}) {
  return { display_name: 'Tunde Adeyemi', gender: 'male', status: 'active', ...overrides };
}

/** The documents that the rules look up. */
export const BASE_DOCUMENTS: Documents = {
  'users/owner': buildUserFields(),
  'users/otherParty': buildUserFields(),
  'users/stranger': buildUserFields(),
  [CONVERSATION_PATH]: { kind: 'direct', member_ids: ['owner', 'otherParty'] },
};

/** Runs cases, one at a time, in a project of its own. */
export function createCaseRunner() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const db = new Firestore({ projectId });
  const { isRequestAllowed } = createRestClients(projectId);
  let seededDocuments: Documents = {};
  let wasAllowed = false;

  async function replaceDocuments(documents: Documents): Promise<void> {
    const batch = db.batch();
    for (const path of Object.keys({ ...seededDocuments, ...documents })) {
      const fields = documents[path];
      if (fields) batch.set(db.doc(path), fields);
      else batch.delete(db.doc(path));
    }
    await batch.commit();
    seededDocuments = documents;
  }

  /** Returns whether the rules allowed the request. */
  async function runCase({ uid, documents, sendRequest }: RuleCase): Promise<boolean> {
    // A refused request changes nothing, so the next case can reuse its documents.
    if (wasAllowed || !isDeepStrictEqual(documents, seededDocuments)) {
      await replaceDocuments(documents);
    }
    wasAllowed = await isRequestAllowed(uid, sendRequest);
    return wasAllowed;
  }

  const closeProject = () => Promise.all([db.terminate(), clearFirestore(projectId)]);

  return { projectId, runCase, closeProject };
}

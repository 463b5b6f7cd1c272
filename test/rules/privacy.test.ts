import { readFileSync } from 'node:fs';

import { CALLABLE_NAMES } from '@ayari/domain/contract';
import { DAY_MS } from '@ayari/domain/time/durations';
import { decodeTimestamps } from '@ayari/domain/timestamps';
import { doc, getDoc } from 'firebase/firestore/lite';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import indexConfig from '../../firestore.indexes.json';
import { createCheckpoint, readDocuments, type StoredDocuments } from '../support/checkpoint';
import { START_MS } from '../support/startTime';
import { createTestProject } from '../support/testProject';
import { prepareValidCalls, USER_IDS } from '../support/validCalls';
import { createRestClients, loadRules } from './support/restClients';
import { listForeignSecrets } from './support/secrets';

const { server, writtenPaths, closeProject } = createTestProject(() => START_MS);
const { isRequestAllowed } = createRestClients(server.projectId);
await loadRules(server.projectId, readFileSync('firestore.rules', 'utf8'));
const validCalls = await prepareValidCalls(server);
const checkpoint = await createCheckpoint(server.db, writtenPaths);

afterEach(checkpoint.restoreDocuments);
afterAll(closeProject);

function decodeDocument(documents: StoredDocuments, path: string) {
  const fields = documents.get(path);
  return fields && { ...decodeTimestamps(fields), id: fields.id };
}

async function runPendingTriggers(): Promise<void> {
  const changedDocuments = await readDocuments(server.db, writtenPaths);
  for (const path of changedDocuments.keys()) {
    await server.runTriggers(path, {
      before: decodeDocument(checkpoint.documents, path),
      after: decodeDocument(changedDocuments, path),
    });
  }
}

/** Each user tries to read each document of `paths` that holds something they may not see. */
async function listLeaks(paths = writtenPaths): Promise<string[]> {
  const documents = new Map([
    ...checkpoint.documents,
    ...(await readDocuments(server.db, writtenPaths)),
  ]);
  const leaks: string[] = [];
  for (const path of new Set(paths)) {
    for (const uid of USER_IDS) {
      const kinds = listForeignSecrets(documents, path, uid);
      if (kinds.length > 0 && (await isRequestAllowed(uid, (db) => getDoc(doc(db, path))))) {
        leaks.push(`${uid} reads a ${kinds.join(', ')} in ${path}`);
      }
    }
  }
  return leaks;
}

describe('nobody can read another’s phone, gender, contacts, boarding code or unshared plate', () => {
  test('with bookings, rentals and chats in progress', async () => {
    expect(await listLeaks([...checkpoint.documents.keys()])).toEqual([]);
  });

  test.each(CALLABLE_NAMES)('after %s', async (name) => {
    const [uid, input] = validCalls[name];
    await server.call(uid, name, input);
    await runPendingTriggers();
    expect(await listLeaks()).toEqual([]);
  });

  test('after a suspension', async () => {
    await server.updateDocument('users', 'host', { status: 'suspended' });
    expect(await listLeaks()).toEqual([]);
  });

  test('after the deadlines have passed', async ({ onTestFinished }) => {
    server.clock.advanceTime(10 * DAY_MS);
    onTestFinished(() => server.clock.advanceTime(-10 * DAY_MS));
    await server.runSweeps();
    expect(await listLeaks()).toEqual([]);
  });
});

describe('the check finds a planted', async () => {
  const guest = await server.getDocument('users', 'guest');
  const path = `bookings/${validCalls.respondBooking[1].booking_id}`;

  test.each([
    ['phone', `Call 0${guest.phone.slice(4, 7)} ${guest.phone.slice(7)}`],
    ['gender', guest.gender],
    ['trusted contact', validCalls.removeTrustedContact[1].phone],
    ['boarding code', validCalls.verifyBoardingCode[1].code],
    ['plate', validCalls.offerRide[1].plate],
    ['plate', validCalls.listCar[1].listing.plate],
  ])('%s', async (kind, value) => {
    await server.db.doc(path).update({ 'car.details': [value] });
    expect(await listLeaks()).toContain(`requester reads a ${kind} in ${path}`);
  });
});

test('each collection that stores `expires_at` has a TTL policy', () => {
  const expiringNames = [...checkpoint.documents]
    .filter(([, fields]) => fields?.expires_at)
    .map(([path]) => path.split('/').at(-2));
  const policyNames = indexConfig.fieldOverrides
    .filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expires_at')
    .map(({ collectionGroup }) => collectionGroup);
  expect(new Set(policyNames)).toEqual(new Set(expiringNames));
});

import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildNoticesQuery, markNoticesRead } from '../../src/services/queries/notices';
import { setUpRequest } from '../support/rides';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();
let driver, passenger;

beforeEach(async () => {
  ({ driver, passenger } = await setUpRequest(server));
});

describe.each(['trustedContacts', 'blockLists'])('%s', (collectionName) => {
  const getReference = (reader) => doc(connectAs(reader.id), collectionName, passenger.id);

  beforeEach(async () => {
    await server.call(passenger.id, 'addTrustedContact', { name: 'Mama', phone: '+254712345670' });
    await server.call(passenger.id, 'blockUser', { user_id: driver.id });
  });

  test('the owner can read the list', async () => {
    expect((await getDoc(getReference(passenger))).exists()).toBe(true);
  });

  test('another user cannot read the list', async () => {
    await assertFails(getDoc(getReference(driver)));
  });

  test('the owner cannot write the list directly', async () => {
    await assertFails(setDoc(getReference(passenger), {}));
  });
});

test('neither side can read a report', async () => {
  await server.db.doc('reports/r1').set({ reporter_id: passenger.id, target_user: driver.id });
  await assertFails(getDoc(doc(connectAs(passenger.id), 'reports/r1')));
  await assertFails(getDoc(doc(connectAs(driver.id), 'reports/r1')));
});

test('a user cannot add a moderator action', async () => {
  const action = { action: 'set gender', target: `users/${driver.id}`, gender: 'female' };
  await assertFails(setDoc(doc(connectAs(driver.id), 'moderatorActions/a1'), action));
});

describe('notices', () => {
  let noticeId;
  beforeEach(async () => {
    [{ id: noticeId }] = await server.listDocuments('notices', { user_id: driver.id });
  });

  test('the owner can list the inbox', async () => {
    const { docs } = await getDocs(buildNoticesQuery(connectAs(driver.id), driver.id));
    expect(docs.map(({ id }) => id)).toEqual([noticeId]);
  });

  test('another user cannot list the inbox', async () => {
    await assertFails(getDocs(buildNoticesQuery(connectAs(passenger.id), driver.id)));
  });

  test('the owner can mark a notice as read', async () => {
    await markNoticesRead(connectAs(driver.id), [noticeId]);
    expect(await server.getDocument('notices', noticeId)).toMatchObject({ is_read: true });
  });

  test('another user cannot mark it as read', async () => {
    await assertFails(markNoticesRead(connectAs(passenger.id), [noticeId]));
  });

  test('the owner cannot move a notice to another inbox', async () => {
    const reference = doc(connectAs(driver.id), 'notices', noticeId);
    await assertFails(updateDoc(reference, { is_read: true, user_id: passenger.id }));
  });
});

import { getDocs } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { buildNoticesQuery, markNoticesRead } from '../../src/services/queries/notices';
import { setUpRequest } from '../support/rides';
import { setUpRules } from '../support/rules';

const { server, connectAs } = setUpRules();

async function setUpNotice() {
  const { driver } = await setUpRequest(server);
  const [notice] = await server.listDocuments('notices', { user_id: driver.id });
  return notice;
}

test('the inbox lists a notice', async () => {
  const { id, user_id } = await setUpNotice();
  const { docs } = await getDocs(buildNoticesQuery(connectAs(user_id), user_id));
  expect(docs.map((snapshot) => snapshot.id)).toEqual([id]);
});

test('the owner marks a notice as read', async () => {
  const { id, user_id } = await setUpNotice();
  await markNoticesRead(connectAs(user_id), [id]);
  expect(await server.getDocument('notices', id)).toMatchObject({ is_read: true });
});

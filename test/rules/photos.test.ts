import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { setUpRules } from '../support/rules';

const { server, connectAs, seedDocuments } = setUpRules();

describe.each(['photos', 'photoFiles'])('%s', (name) => {
  const path = `${name}/photo1`;

  beforeEach(async () => {
    await server.createUser({ id: 'owner' });
    await seedDocuments({ [path]: { owner_id: 'owner' } });
  });

  it('cannot be read by the uploader', async () => {
    await assertFails(getDoc(doc(connectAs('owner'), path)));
  });

  it('cannot be listed, which would reveal the URLs', async () => {
    await assertFails(getDocs(collection(connectAs('owner'), name)));
  });

  it('cannot be written by the uploader', async () => {
    await assertFails(setDoc(doc(connectAs('owner'), path), { owner_id: 'owner' }));
  });
});

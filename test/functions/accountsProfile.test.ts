import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../functions/src/core/transaction';
import { addHolding, getUsage } from '../../functions/src/core/usage';
import { buildProfileInput, NEW_PHONE, signInByPhone } from '../support/accounts';
import { uploadTestPhoto } from '../support/photos';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function saveProfile(uid: string, overrides = {}) {
  await server.call(uid, 'saveProfile', buildProfileInput(overrides));
  return server.getDocument('users', uid);
}

describe('saveProfile', () => {
  test('the verified number is the one that signed in, not the one typed', async () => {
    const user = await saveProfile(await signInByPhone(server, NEW_PHONE), {
      phone: '+254712345678',
    });
    expect(user).toMatchObject({ phone: '+254712345678', verified_phone: NEW_PHONE });
  });

  test('a Google user starts without a verified number', async () => {
    expect(await saveProfile('googleUser')).toMatchObject({
      status: 'active',
      verified_phone: null,
    });
  });

  test('the public profile has no phone or gender', async () => {
    await saveProfile('googleUser');
    expect(JSON.stringify(await server.getDocument('profiles', 'googleUser'))).not.toMatch(
      /8021234567|female/,
    );
  });

  test('an edit keeps the standing of the user', async () => {
    const standing = { rating_avg: 4.5, rating_count: 2, trips_completed: 3, trips_cancelled: 1 };
    const { id } = await server.createUser(standing);
    expect(await saveProfile(id, { display_name: '  Ọlá   Adé ' })).toMatchObject({
      ...standing,
      display_name: 'Ọlá Adé',
    });
  });

  test.each([
    ['display_name', ' \u200b '],
    ['display_name', '12345'],
    ['display_name', 'a'.repeat(61)],
    ['home_town_id', 'atlantis'],
    ['photo_url', 'https://example.com/a.jpg'],
  ])('refuses %s = %j', async (field, value) => {
    await expect(saveProfile('googleUser', { [field]: value })).rejects.toMatchObject({
      code: 'invalid_input',
      params: { field },
    });
  });

  test.each(['suspended', 'deleted'] as const)('refuses a %s user', async (status) => {
    const { id } = await server.createUser({ status });
    await expect(saveProfile(id)).rejects.toMatchObject({ code: 'suspended' });
  });

  test('attaches a photo that was uploaded before the first save', async () => {
    await saveProfile('googleUser', { photo_url: await uploadTestPhoto(server, 'googleUser') });
    expect(await server.listDocuments('photos')).toMatchObject([
      { used_by: ['users/googleUser'], due_at: null },
    ]);
  });

  test('refuses the photo of another user', async () => {
    const photoUrl = await uploadTestPhoto(server, (await server.createUser()).id);
    await expect(saveProfile('googleUser', { photo_url: photoUrl })).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });
});

describe('gender', () => {
  async function createRider(gender) {
    const { id } = await server.createUser({ gender });
    await runTransaction(server, async (tx) =>
      tx.set('usage', { ...(await getUsage(tx, id)), has_used_rides: true }),
    );
    return id;
  }

  async function createWomenOnlyRider() {
    const uid = await createRider('female');
    await runTransaction(server, (tx) => addHolding(tx, uid, 'women_only', 'booking1'));
    return uid;
  }

  test('can change to female before the first ride', async () => {
    const { id } = await server.createUser({ gender: 'undisclosed' });
    expect(await saveProfile(id, { gender: 'female' })).toMatchObject({ gender: 'female' });
  });

  test('cannot change to female after the first ride', async () => {
    await expect(
      saveProfile(await createRider('male'), { gender: 'female' }),
    ).rejects.toMatchObject({ code: 'gender_needs_moderator' });
  });

  test('can change from female after the first ride', async () => {
    expect(await saveProfile(await createRider('female'), { gender: 'undisclosed' })).toMatchObject(
      { gender: 'undisclosed' },
    );
  });

  test('cannot change during a women-only trip', async () => {
    await expect(
      saveProfile(await createWomenOnlyRider(), { gender: 'male' }),
    ).rejects.toMatchObject({ code: 'gender_locked' });
  });

  test('a women-only trip does not lock the other fields', async () => {
    expect(await saveProfile(await createWomenOnlyRider(), { display_name: 'Ada' })).toMatchObject({
      display_name: 'Ada',
    });
  });
});

test.each([
  ['setLanguage', { language: 'sw' }],
  ['setSmsNotices', { sms_notices: false }],
] as const)('%s changes only its own field', async (name, input) => {
  const user = await server.createUser();
  await server.call(user.id, name, input);
  expect(await server.getDocument('users', user.id)).toEqual({ ...user, ...input });
});

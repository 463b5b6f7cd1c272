import { LIMITS } from '@ayari/domain/limits';
import { getPhotoId } from '@ayari/domain/photos/photoUrl';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../functions/src/core/transaction';
import { consumeDailyQuota } from '../../functions/src/core/usage';
import {
  attachPhotos,
  DETACHED_PHOTO_LIFETIME_MS,
  detachPhotos,
  replacePhotos,
  retainPhotos,
} from '../../functions/src/photos/attachments';
import { deletePhotoIfDue, eraseUserPhotos } from '../../functions/src/photos/cleanup';
import { UNUSED_UPLOAD_LIFETIME_MS } from '../../functions/src/photos/photoStorage';
import { createPlainImage, uploadTestPhoto } from '../support/photos';
import { createTestServer, type TestServer } from '../support/testServer';

const CAR_PATH = 'cars/car1';

let server: TestServer;
let uid: string;
let url: string;

beforeEach(async () => {
  server = createTestServer();
  uid = (await server.createUser()).id;
  url = await uploadTestPhoto(server, uid);
});

function attachPhoto(documentPath: string, actorId = uid, photoUrl = url) {
  return runTransaction(server, (tx) => attachPhotos(tx, actorId, documentPath, [photoUrl]));
}

function findPhoto(photoUrl = url) {
  return server.findDocument('photos', getPhotoId(photoUrl));
}

async function sweepAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await server.runSweeps();
}

describe('uploadPhoto', () => {
  it('records the uploader', async () => {
    expect(await findPhoto()).toMatchObject({ owner_id: uid, used_by: [] });
  });

  it('answers a repeated request with the first URL', async () => {
    const input = { base64: (await createPlainImage().png().toBuffer()).toString('base64') };
    const options = { requestId: 'request-0001' };
    const firstOutput = await server.call(uid, 'uploadPhoto', input, options);
    expect(await server.call(uid, 'uploadPhoto', input, options)).toEqual(firstOutput);
  });

  it('refuses a caller who is signed out', async () => {
    await expect(server.call(null, 'uploadPhoto', { base64: '' })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('accepts a caller who has no profile yet', async () => {
    expect(await findPhoto(await uploadTestPhoto(server, 'newUser'))).toMatchObject({
      owner_id: 'newUser',
    });
  });

  it('refuses a suspended user', async () => {
    const user = await server.createUser({ status: 'suspended' });
    await expect(uploadTestPhoto(server, user.id)).rejects.toMatchObject({ code: 'suspended' });
  });

  it('refuses the first upload past the daily limit', async () => {
    await runTransaction(server, async (tx) => {
      for (let count = 1; count < LIMITS.photosPerDay; count += 1) {
        await consumeDailyQuota(tx, uid, 'photos');
      }
    });
    await expect(uploadTestPhoto(server, uid)).rejects.toMatchObject({
      code: 'too_many_photos_today',
      params: { max: 200 },
    });
  });
});

describe('attachPhotos', () => {
  it('refuses a photo that another user uploaded', async () => {
    await expect(attachPhoto(CAR_PATH, 'otherUser')).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });

  it('refuses a photo that does not exist', async () => {
    await expect(attachPhoto(CAR_PATH, uid, `/photo/${'0'.repeat(32)}`)).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });
});

describe('the sweep', () => {
  it('keeps an unused upload until its lifetime ends', async () => {
    await sweepAfter(UNUSED_UPLOAD_LIFETIME_MS - 1);
    expect(await findPhoto()).toBeDefined();
  });

  it('deletes an unused upload with its files', async () => {
    await sweepAfter(UNUSED_UPLOAD_LIFETIME_MS);
    expect(await findPhoto()).toBeUndefined();
    expect(await server.listDocuments('photoFiles')).toEqual([]);
  });

  it('keeps a photo that was attached after the sweep selected it', async () => {
    server.clock.advanceTime(UNUSED_UPLOAD_LIFETIME_MS);
    await attachPhoto(CAR_PATH);
    await deletePhotoIfDue(server, getPhotoId(url));
    expect(await findPhoto()).toBeDefined();
  });

  it('deletes a replaced photo and keeps its replacement', async () => {
    const nextUrl = await uploadTestPhoto(server, uid);
    await attachPhoto(CAR_PATH);
    await runTransaction(server, (tx) => replacePhotos(tx, uid, CAR_PATH, [url], [nextUrl]));
    await sweepAfter(DETACHED_PHOTO_LIFETIME_MS);
    expect(await findPhoto()).toBeUndefined();
    expect(await findPhoto(nextUrl)).toMatchObject({ used_by: [CAR_PATH], due_at: null });
  });

  it('keeps a detached photo that a report retains', async () => {
    await attachPhoto(CAR_PATH);
    await runTransaction(server, (tx) => retainPhotos(tx, 'reports/report1', [url]));
    await runTransaction(server, (tx) => detachPhotos(tx, CAR_PATH, [url]));
    await sweepAfter(UNUSED_UPLOAD_LIFETIME_MS);
    expect(await findPhoto()).toMatchObject({ used_by: ['reports/report1'] });
  });
});

describe('eraseUserPhotos', () => {
  it.each(['users/user1', CAR_PATH])('deletes a photo that only %s uses', async (documentPath) => {
    await attachPhoto(documentPath);
    await eraseUserPhotos(server, uid);
    expect(await server.listDocuments('photoFiles')).toEqual([]);
  });

  it.each(['conversations/chat1', 'rentals/rental1', 'reports/report1'])(
    'keeps a photo that %s uses, without its owner',
    async (documentPath) => {
      await attachPhoto(CAR_PATH);
      await attachPhoto(documentPath);
      await eraseUserPhotos(server, uid);
      expect(await findPhoto()).toMatchObject({ owner_id: null, used_by: [documentPath] });
    },
  );

  it('leaves the photos of other users', async () => {
    await eraseUserPhotos(server, 'otherUser');
    expect(await findPhoto()).toMatchObject({ owner_id: uid });
  });
});

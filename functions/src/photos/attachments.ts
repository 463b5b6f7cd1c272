import { Refusal } from '@ayari/domain/errors';
import type { PhotoMetadata } from '@ayari/domain/photos/documents';
import { getPhotoId } from '@ayari/domain/photos/photoUrl';
import { DAY_MS } from '@ayari/domain/time/durations';
import type { Transaction } from '../core/transaction';

// In this module, `documentPath` names the document that shows the photos, such as `cars/{id}`.

/** Embedded copies of a URL, such as a ride's driver summary, are refreshed within this time. */
export const DETACHED_PHOTO_LIFETIME_MS = DAY_MS;

/** Null entries are ignored, so a nullable field can be passed as `[user.photo_url]`. */
type PhotoUrls = readonly (string | null)[];

function findPhotos(tx: Transaction, urls: PhotoUrls) {
  const photoIds = urls.filter((url) => url !== null).map(getPhotoId);
  return Promise.all(photoIds.map((id) => tx.find('photos', id)));
}

function addReference(tx: Transaction, photo: PhotoMetadata, documentPath: string): void {
  if (photo.used_by.includes(documentPath)) return;
  tx.set('photos', { ...photo, used_by: [...photo.used_by, documentPath], due_at: null });
}

/** Protects photos from the sweep. Refuses with `photo_not_found` unless `uid` uploaded them all. */
export async function attachPhotos(
  tx: Transaction,
  uid: string,
  documentPath: string,
  urls: PhotoUrls,
): Promise<void> {
  for (const photo of await findPhotos(tx, urls)) {
    if (photo?.owner_id !== uid) throw new Refusal('photo_not_found');
    addReference(tx, photo, documentPath);
  }
}

/**
 * Protects photos whose URLs the server copied from another document, as for report evidence.
 * It accepts any uploader and skips missing photos, so `urls` must not come from a client.
 */
export async function retainPhotos(
  tx: Transaction,
  documentPath: string,
  urls: PhotoUrls,
): Promise<void> {
  for (const photo of await findPhotos(tx, urls)) {
    if (photo) addReference(tx, photo, documentPath);
  }
}

/** Schedules the deletion of each photo that no other document uses. */
export async function detachPhotos(
  tx: Transaction,
  documentPath: string,
  urls: PhotoUrls,
): Promise<void> {
  for (const photo of await findPhotos(tx, urls)) {
    if (!photo?.used_by.includes(documentPath)) continue;
    const usedBy = photo.used_by.filter((path) => path !== documentPath);
    const dueAt = usedBy.length === 0 ? tx.nowMs + DETACHED_PHOTO_LIFETIME_MS : null;
    tx.set('photos', { ...photo, used_by: usedBy, due_at: dueAt });
  }
}

/** Applies an edit. Photos that are in both lists are not read. */
export async function replacePhotos(
  tx: Transaction,
  uid: string,
  documentPath: string,
  previousUrls: PhotoUrls,
  nextUrls: PhotoUrls,
): Promise<void> {
  const addedUrls = nextUrls.filter((url) => !previousUrls.includes(url));
  const removedUrls = previousUrls.filter((url) => !nextUrls.includes(url));
  await attachPhotos(tx, uid, documentPath, addedUrls);
  await detachPhotos(tx, documentPath, removedUrls);
}

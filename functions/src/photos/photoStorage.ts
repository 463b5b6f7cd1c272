import { randomBytes } from 'node:crypto';
import { PHOTO_SIZES, toPhotoUrl, type PhotoSize } from '@ayari/domain/photos/photoUrl';
import { DAY_MS } from '@ayari/domain/time/durations';
import type { Transaction } from '../core/transaction';

/** How long an upload waits for a draft or an unsent message to use it. */
export const UNUSED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export function getPhotoFileId(photoId: string, size: PhotoSize): string {
  return `${photoId}_${size}`;
}

/** Returns the URL of the new photo. */
export function createPhoto(
  tx: Transaction,
  ownerId: string,
  files: Record<PhotoSize, Buffer>,
): string {
  const id = randomBytes(16).toString('hex');
  tx.set('photos', {
    id,
    owner_id: ownerId,
    used_by: [],
    created_at: tx.nowMs,
    due_at: tx.nowMs + UNUSED_UPLOAD_LIFETIME_MS,
  });
  for (const size of PHOTO_SIZES) {
    tx.set('photoFiles', { id: getPhotoFileId(id, size), bytes: files[size] });
  }
  return toPhotoUrl(id);
}

export function deletePhoto(tx: Transaction, photoId: string): void {
  tx.delete('photos', photoId);
  for (const size of PHOTO_SIZES) tx.delete('photoFiles', getPhotoFileId(photoId, size));
}

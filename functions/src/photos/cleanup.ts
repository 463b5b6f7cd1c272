import { getCollection, scanPages } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';
import { deletePhoto } from './photoStorage';

/** Documents that are erased with their owner's account. */
const PERSONAL_DOCUMENT_PATH = /^(users|cars)\//;

export function deletePhotoIfDue(server: Server, photoId: string): Promise<void> {
  return runTransaction(server, async (tx) => {
    const photo = await tx.find('photos', photoId);
    if (photo && photo.due_at !== null && photo.due_at <= tx.nowMs) deletePhoto(tx, photoId);
  });
}

function erasePhoto(server: Server, photoId: string): Promise<void> {
  return runTransaction(server, async (tx) => {
    const photo = await tx.find('photos', photoId);
    if (!photo) return;
    const sharedPaths = photo.used_by.filter((path) => !PERSONAL_DOCUMENT_PATH.test(path));
    if (sharedPaths.length === 0) deletePhoto(tx, photoId);
    else tx.set('photos', { ...photo, owner_id: null, used_by: sharedPaths });
  });
}

/** Deletes the photos of `uid`. Those in chats, handover records and reports stay, ownerless. */
export async function eraseUserPhotos(server: Server, uid: string): Promise<void> {
  const query = getCollection(server.db, 'photos').where('owner_id', '==', uid);
  for await (const page of scanPages(query)) {
    await Promise.all(page.map((photo) => erasePhoto(server, photo.id)));
  }
}

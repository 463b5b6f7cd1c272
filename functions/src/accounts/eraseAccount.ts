import { getCollection } from '../core/collections';
import type { Server } from '../core/server';
import { deleteAuthUser } from './deleteAuthUser';

export async function eraseAccount(server: Server, uid: string): Promise<void> {
  await deleteAuthUser(server, uid);
  await getCollection(server.db, 'usage').doc(uid).delete();
}

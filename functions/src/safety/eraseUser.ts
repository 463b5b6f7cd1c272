import { getCollection, scanDocuments } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';
import { updateBlockList } from './blocks';

export async function eraseUser(server: Server, uid: string): Promise<void> {
  const blockLists = getCollection(server.db, 'blockLists');
  await getCollection(server.db, 'trustedContacts').doc(uid).delete();
  await blockLists.doc(uid).delete();

  // Other lists keep the id, so that the user's group messages stay hidden from their owners.
  for await (const list of scanDocuments(blockLists.where('blocked_ids', 'array-contains', uid))) {
    await runTransaction(server, (tx) =>
      updateBlockList(tx, list.id, (people) =>
        people.map((person) => (person.id === uid ? { ...person, name: '' } : person)),
      ),
    );
  }
}

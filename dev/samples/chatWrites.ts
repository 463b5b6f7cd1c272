import type { User } from '@ayari/domain/accounts/documents';
import type { Message } from '@ayari/domain/chat/documents';

import { getMessages, getReadMarkers } from '../../functions/src/chat/conversations';
import { propagateReadMarker } from '../../functions/src/chat/memberships';
import { propagateMessage } from '../../functions/src/chat/propagateMessage';
import type { LocalServer } from '../localServer';

// A phone writes messages and read markers straight to Firestore, so they have no handler to call.

/** Stores a message dated by the server's clock, and runs its trigger. */
export async function postMessage(
  server: LocalServer,
  conversationId: string,
  sender: User,
  fields: Partial<Message>,
): Promise<Message> {
  const reference = getMessages(server.db, conversationId).doc();
  const message: Message = {
    id: reference.id,
    sender_id: sender.id,
    sender_name: sender.display_name,
    text: '',
    photo_url: null,
    event: null,
    created_at: server.clock.now(),
    ...fields,
  };
  await reference.set(message);
  await propagateMessage.handle(server, {
    params: { conversationId },
    before: undefined,
    after: message,
  });
  return message;
}

/** Moves a member's read marker, and runs its trigger. */
export async function markRead(
  server: LocalServer,
  conversationId: string,
  uid: string,
  readAtMs: number,
): Promise<void> {
  const reference = getReadMarkers(server.db, conversationId).doc(uid);
  const before = (await reference.get()).data();
  const after = { id: uid, read_at: readAtMs };
  await reference.set(after);
  await propagateReadMarker.handle(server, { params: { conversationId }, before, after });
}

import type { User } from '@ayari/domain/accounts/documents';
import type { Message } from '@ayari/domain/chat/documents';
import { getConversationPath, getMembershipId } from '@ayari/domain/chat/ids';

import { postMessage } from '../../dev/samples/chatWrites';
import type { ServerHelpers } from './serverHelpers';

export async function createChatUsers(server: ServerHelpers) {
  const [amina, tunde, ngozi] = await Promise.all([
    server.createUser({ display_name: 'Amina Bello' }),
    server.createUser({ display_name: 'Tunde Adeyemi' }),
    server.createUser({ display_name: 'Ngozi Okafor' }),
  ]);
  return { amina, tunde, ngozi };
}

function bindConversation(server: ServerHelpers, id: string) {
  return {
    id,
    getConversation: () => server.getDocument('conversations', id),
    findMembership: (user: User) =>
      server.findDocument('memberships', getMembershipId(id, user.id)),
    listMessages: () => server.listDocuments('messages', {}, getConversationPath(id)),

    /** Advances the clock by a millisecond first, so that messages have distinct times. */
    postMessage(sender: User, fields: Partial<Message> = { text: 'Hello' }) {
      server.clock.advanceTime(1);
      return postMessage(server, id, sender, fields);
    },
  };
}

export async function createDirectChat(server: ServerHelpers, user: User, peer: User) {
  const { conversation_id } = await server.call(user.id, 'openDirectChat', { user_id: peer.id });
  return bindConversation(server, conversation_id);
}

export async function createGroupChat(
  server: ServerHelpers,
  admin: User,
  members: User[],
  name = 'Road crew',
) {
  const input = { name, user_ids: members.map((member) => member.id) };
  const { conversation_id } = await server.call(admin.id, 'createGroup', input);
  return bindConversation(server, conversation_id);
}

export function blockUser(server: ServerHelpers, blocker: User, blocked: User) {
  return server.call(blocker.id, 'blockUser', { user_id: blocked.id });
}

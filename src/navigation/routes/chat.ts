import { AddGroupMembersScreen } from '../../screens/chat/AddGroupMembersScreen';
import { ChatDetailsScreen } from '../../screens/chat/ChatDetailsScreen';
import { ChatRoomScreen } from '../../screens/chat/ChatRoomScreen';
import { NewChatScreen } from '../../screens/chat/NewChatScreen';
import { NewGroupScreen } from '../../screens/chat/NewGroupScreen';
import type { ChatParams } from '../../types/routes/chat';
import type { RouteTable } from '../routeTable';

export const CHAT_ROUTES: RouteTable<ChatParams> = {
  NewChat: { getComponent: () => NewChatScreen, link: 'chats/new' },
  NewGroup: { getComponent: () => NewGroupScreen, link: 'chats/new-group' },
  ChatRoom: { getComponent: () => ChatRoomScreen, link: 'chats/:conversationId' },
  ChatDetails: { getComponent: () => ChatDetailsScreen, link: 'chats/:conversationId/details' },
  AddGroupMembers: { getComponent: () => AddGroupMembersScreen, link: 'chats/:conversationId/add' },
};

import { unreadChatsResource } from '../redux/api/chat';
import { useCurrentUser } from './useCurrentUser';
import { useResource } from './useResource';

/** The number of unmuted chats with unread messages, up to the page size of the resource. */
export function useUnreadChatCount(): number {
  return useResource(unreadChatsResource, useCurrentUser().id).data?.length ?? 0;
}

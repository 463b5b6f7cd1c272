import { LIMITS } from '@ayari/domain/limits';
import { MAX_BADGE_COUNT } from '../../constants/badges';
import {
  buildChatListQuery,
  buildMessagesQuery,
  buildPeopleQuery,
  buildReadMarkersQuery,
  buildUnreadChatsQuery,
} from '../../services/queries/chat';
import { defineLiveDocument, defineLiveList } from './resources';

const SAVED_ROOM_COUNT = 10;

export const chatListResource = defineLiveList('chatList', buildChatListQuery, { savedCount: 1 });

export const unreadChatsResource = defineLiveList('unreadChats', buildUnreadChatsQuery, {
  savedCount: 1,
  pageSize: MAX_BADGE_COUNT + 1,
});

export const membershipResource = defineLiveDocument('memberships', {
  savedCount: SAVED_ROOM_COUNT,
});

export const conversationResource = defineLiveDocument('conversations', {
  savedCount: SAVED_ROOM_COUNT,
});

export const messagesResource = defineLiveList('messages', buildMessagesQuery, {
  savedCount: SAVED_ROOM_COUNT,
  pageSize: LIMITS.messagePageSize,
});

/** Two markers include the earliest one of another member, whatever the size of the group. */
export const earliestReadMarkersResource = defineLiveList(
  'earliestReadMarkers',
  buildReadMarkersQuery,
  { pageSize: 2 },
);

export const peopleSearchResource = defineLiveList('peopleSearch', buildPeopleQuery);

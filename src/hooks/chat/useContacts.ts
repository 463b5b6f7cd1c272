import type { Membership } from '@ayari/domain/chat/documents';
import type { Contact } from '../../types/chat';
import type { LoadableList } from '../../types/loadable';
import { chatListResource } from '../../redux/api/chat';
import { useBlockedIds } from '../useBlockedIds';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';
import { usePeopleSearch } from './usePeopleSearch';

function toContacts({ peer_id, title, photo_url }: Membership): Contact[] {
  return peer_id === null ? [] : [{ id: peer_id, display_name: title, photo_url }];
}

/** The people who match `text`, or the peers of recent chats while it is empty. */
export function useContacts(text: string): { contacts: LoadableList<Contact>; isSearch: boolean } {
  const uid = useCurrentUser().id;
  const blockedIds = useBlockedIds();
  const results = usePeopleSearch(text);
  const chats = useResource(chatListResource, uid);
  const source = results ?? { ...chats, data: chats.data?.flatMap(toContacts), hasMore: false };
  const data = source.data?.filter(({ id }) => id !== uid && !blockedIds.includes(id));
  return { contacts: { ...source, data }, isSearch: results !== null };
}

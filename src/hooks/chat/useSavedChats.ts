import type { Membership } from '@ayari/domain/chat/documents';
import { chatListResource } from '../../redux/api/chat';
import { useStoredValue } from '../useStoredValue';

const NO_CHATS: Membership[] = [];

/** The offline copy of the chat list, which costs no read. */
export function useSavedChats(): Membership[] {
  const [copies] = useStoredValue(chatListResource.savedCopies);
  return copies[0]?.data ?? NO_CHATS;
}

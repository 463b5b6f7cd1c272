import { getDirectConversationId } from '@ayari/domain/chat/ids';
import { useCommand } from '../useCommand';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOffline } from '../useIsOffline';
import { useFailureToast } from '../useFailureToast';
import { useSavedChats } from './useSavedChats';

/** Creates the direct conversation with a person if need be, and passes its id to `onOpen`. */
export function useDirectChat(onOpen: (conversationId: string) => void) {
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const savedChats = useSavedChats();
  const command = useCommand('openDirectChat');
  const showFailure = useFailureToast();

  async function openChat(peerId: string): Promise<void> {
    if (isOffline || savedChats.some((chat) => chat.peer_id === peerId)) {
      onOpen(getDirectConversationId(user.id, peerId));
      return;
    }
    const result = await command.run({ user_id: peerId });
    if (result.ok) onOpen(result.output.conversation_id);
    else showFailure(result.failure);
  }

  return { openChat, isOpening: command.isRunning };
}

import { selectChatDraft } from '../../redux/slices/chatDrafts';
import { outbox } from '../../redux/slices/outbox';
import { selectStoredValue } from '../../redux/storedValues';
import { useAppSelector } from '../useStore';

/** A conversation's draft, and its oldest outbox entry that has not been sent. */
export function useUnsentContent(conversationId: string) {
  const draft = useAppSelector((state) => selectChatDraft(state, conversationId));
  const entry = useAppSelector((state) =>
    selectStoredValue(state, outbox).find(
      (candidate) => candidate.conversationId === conversationId && candidate.status !== 'sent',
    ),
  );
  return { draft, entry };
}

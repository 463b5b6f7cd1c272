import { useState } from 'react';
import { saveChatDraft, selectChatDraft, toDraftText } from '../../redux/slices/chatDrafts';
import { useAppDispatch, useAppSelector } from '../useStore';

/** The composer's text, which survives leaving the room and closing the app. */
export function useChatDraft(conversationId: string) {
  const dispatch = useAppDispatch();
  const savedText = useAppSelector((state) => selectChatDraft(state, conversationId));
  const [typedText, setTypedText] = useState(savedText);
  // The same room can be on the stack twice, and the other one may have changed the draft.
  const text = toDraftText(typedText) === savedText ? typedText : savedText;

  function changeText(nextText: string) {
    setTypedText(nextText);
    void dispatch(saveChatDraft(conversationId, nextText));
  }

  return [text, changeText] as const;
}

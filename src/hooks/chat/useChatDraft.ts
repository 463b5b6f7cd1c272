import { useState } from 'react';
import { saveChatDraft, selectChatDraft } from '../../redux/slices/chatDrafts';
import { useAppDispatch, useAppSelector } from '../useStore';

/** The composer's text, which survives leaving the room and closing the app. */
export function useChatDraft(conversationId: string) {
  const dispatch = useAppDispatch();
  const savedText = useAppSelector((state) => selectChatDraft(state, conversationId));
  const [text, setText] = useState(savedText);

  function changeText(nextText: string) {
    setText(nextText);
    void dispatch(saveChatDraft(conversationId, nextText));
  }

  return [text, changeText] as const;
}

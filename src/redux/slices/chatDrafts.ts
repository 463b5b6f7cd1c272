import { LIMITS } from '@ayari/domain/limits';
import type { Contact } from '../../types/chat';
import type { RootState } from '../store';
import { defineStoredValue, selectStoredValue, updateStoredValue } from '../storedValues';

interface ChatDraft {
  conversationId: string;
  text: string;
}

const MAX_DRAFT_COUNT = 20;
/** Pasted text can exceed the message limit until the user shortens it. */
const MAX_DRAFT_LENGTH = 5 * LIMITS.messageLength;

/** Most recently edited first. */
const chatDrafts = defineStoredValue<ChatDraft[]>('chatDrafts', []);

export function selectChatDraft(state: RootState, conversationId: string): string {
  const drafts = selectStoredValue(state, chatDrafts);
  return drafts.find((draft) => draft.conversationId === conversationId)?.text ?? '';
}

/** The part of `typedText` that is saved. */
export function toDraftText(typedText: string): string {
  return typedText.trim() === '' ? '' : typedText.slice(0, MAX_DRAFT_LENGTH);
}

export function saveChatDraft(conversationId: string, typedText: string) {
  const text = toDraftText(typedText);
  return updateStoredValue(chatDrafts, (drafts) => {
    const others = drafts.filter((draft) => draft.conversationId !== conversationId);
    if (text === '') return others;
    return [{ conversationId, text }, ...others].slice(0, MAX_DRAFT_COUNT);
  });
}

export const groupDraft = defineStoredValue<{ name: string; members: Contact[] } | null>(
  'groupDraft',
  null,
);

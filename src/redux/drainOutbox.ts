import type { User } from '@ayari/domain/accounts/documents';
import type { Failure } from '@ayari/domain/errors';
import { sendMessage } from '../services/chat';
import { getNowMs } from '../services/setup';
import type { OutboxEntry } from '../types/chat';
import type { LocalPhoto } from '../types/photos';
import { isTransientFailure } from '../utils/isTransientFailure';
import { sendCommand } from './sendCommand';
import { outbox, pauseConversation, removeEntries, updateEntry } from './slices/outbox';
import type { AppThunk } from './store';
import { selectStoredValue } from './storedValues';

function recordFailure(
  { conversationId, message }: OutboxEntry,
  failure: Failure,
): AppThunk<Promise<unknown>> {
  if (isTransientFailure(failure)) return pauseConversation(conversationId);
  // A former member cannot open the room, so could never retry or delete the entry.
  if (failure.code === 'not_found') return removeEntries([message.id]);
  // An uploaded photo that no message uses is swept, so a retry uploads it again.
  return updateEntry(message.id, {
    status: 'refused',
    failure,
    message: { ...message, photo_url: null },
  });
}

function uploadEntryPhoto(entry: OutboxEntry, { base64 }: LocalPhoto): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const result = await dispatch(sendCommand('uploadPhoto', { base64 }));
    if (!result.ok) return dispatch(recordFailure(entry, result.failure));
    const message = { ...entry.message, photo_url: result.output.url };
    return dispatch(updateEntry(message.id, { message }));
  };
}

/** The rules compare `senderName` with the profile, which may have changed since the entry was made. */
function sendEntryMessage(entry: OutboxEntry, senderName: string): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const { id, sender_id, text, photo_url } = entry.message;
    const draft = { id, sender_id, sender_name: senderName, text, photo_url };
    const result = await sendMessage(entry.conversationId, draft);
    if (!result.ok) return dispatch(recordFailure(entry, result.failure));
    const message = { ...entry.message, created_at: getNowMs() };
    return dispatch(updateEntry(id, { status: 'sent', message, localPhoto: null }));
  };
}

/** Sends one conversation's entries one at a time, under a lock, so that they arrive in order. */
export function drainOutbox(
  sender: User,
  conversationId: string,
  lockedConversationIds: Set<string>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const findNextEntry = () =>
      selectStoredValue(getState(), outbox).find(
        (entry) =>
          entry.status === 'sending' &&
          entry.conversationId === conversationId &&
          entry.message.sender_id === sender.id,
      );

    if (lockedConversationIds.has(conversationId)) return;
    lockedConversationIds.add(conversationId);
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        if (entry.localPhoto && entry.message.photo_url === null) {
          await dispatch(uploadEntryPhoto(entry, entry.localPhoto));
        } else {
          await dispatch(sendEntryMessage(entry, sender.display_name));
        }
      }
    } finally {
      lockedConversationIds.delete(conversationId);
    }
  };
}

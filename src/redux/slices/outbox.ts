import { LIMITS } from '@ayari/domain/limits';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { getNowMs } from '../../services/setup';
import type { OutboxEntry } from '../../types/chat';
import type { AppThunk, RootState } from '../store';
import { defineStoredValue, selectStoredValue, updateStoredValue } from '../storedValues';

/** Long enough for an open room's listener to deliver the stored message. */
const SENT_ENTRY_LIFETIME_MS = 10 * SECOND_MS;

/** In the order of sending. */
export const outbox = defineStoredValue<OutboxEntry[]>('outbox', []);

type OutboxLimit = 'outboxMessages' | 'outboxPhotos';

function isExpired(entry: OutboxEntry): boolean {
  return entry.status === 'sent' && getNowMs() - entry.message.created_at > SENT_ENTRY_LIFETIME_MS;
}

function countPhotos(entries: OutboxEntry[]): number {
  return entries.filter((entry) => entry.localPhoto !== null).length;
}

function findExceededLimit(entries: OutboxEntry[]): OutboxLimit | null {
  const unsentCount = entries.filter((entry) => entry.status !== 'sent').length;
  if (unsentCount > LIMITS.outboxMessages) return 'outboxMessages';
  return countPhotos(entries) > LIMITS.outboxPhotos ? 'outboxPhotos' : null;
}

export function selectPhotoCapacity(state: RootState): number {
  return LIMITS.outboxPhotos - countPhotos(selectStoredValue(state, outbox));
}

/** A conversation's entries pause and resume together, so that none overtakes an earlier one. */
function changeStatus(
  entries: OutboxEntry[],
  from: OutboxEntry['status'],
  to: OutboxEntry['status'],
  conversationId?: string,
): OutboxEntry[] {
  return entries.map((entry) => {
    const isInScope = conversationId === undefined || entry.conversationId === conversationId;
    return isInScope && entry.status === from ? { ...entry, status: to } : entry;
  });
}

/** Adds all of `added` and returns null, or adds none and returns the limit in the way. */
export function enqueueEntries(added: OutboxEntry[]): AppThunk<OutboxLimit | null> {
  return (dispatch, getState) => {
    const kept = selectStoredValue(getState(), outbox).filter((entry) => !isExpired(entry));
    const entries = [...changeStatus(kept, 'waiting', 'sending'), ...added];
    const exceededLimit = findExceededLimit(entries);
    if (!exceededLimit) void dispatch(updateStoredValue(outbox, () => entries));
    return exceededLimit;
  };
}

export function updateEntry(messageId: string, changes: Partial<OutboxEntry>) {
  return updateStoredValue(outbox, (entries) =>
    entries.map((entry) => (entry.message.id === messageId ? { ...entry, ...changes } : entry)),
  );
}

export function pauseConversation(conversationId: string) {
  return updateStoredValue(outbox, (entries) =>
    changeStatus(entries, 'sending', 'waiting', conversationId),
  );
}

export function resumeOutbox() {
  return updateStoredValue(outbox, (entries) => changeStatus(entries, 'waiting', 'sending'));
}

export function retryEntry(messageId: string) {
  return updateStoredValue(outbox, (entries) =>
    changeStatus(entries, 'waiting', 'sending').map((entry): OutboxEntry =>
      entry.message.id === messageId && entry.status === 'refused'
        ? { ...entry, status: 'sending', failure: null }
        : entry,
    ),
  );
}

/** Removes the entries of `messageIds`, and any that have expired. */
export function removeEntries(messageIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entries = selectStoredValue(getState(), outbox);
    const kept = entries.filter(
      (entry) => !messageIds.includes(entry.message.id) && !isExpired(entry),
    );
    if (kept.length < entries.length) await dispatch(updateStoredValue(outbox, () => kept));
  };
}

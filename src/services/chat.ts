import type { ReadMarker } from '@ayari/domain/chat/documents';
import { SECOND_MS } from '@ayari/domain/time/durations';
import type { FirestoreError } from 'firebase/firestore';
import type { CallResult } from '../types/callResult';
import { getFirebase } from './firebase';
import { createMessageIfAbsent, updateReadMarker, type MessageDraft } from './queries/chat';

const SEND_TIMEOUT_MS = 15 * SECOND_MS;

export function sendMessage(
  conversationId: string,
  draft: MessageDraft,
): Promise<CallResult<null>> {
  return new Promise((resolve) => {
    const resolveFailure = (code: 'unavailable' | 'outcome_unknown') =>
      resolve({ ok: false, failure: { code, params: {} } });
    const timeout = setTimeout(() => resolveFailure('outcome_unknown'), SEND_TIMEOUT_MS);
    createMessageIfAbsent(getFirebase().firestore, conversationId, draft)
      .then(() => resolve({ ok: true, output: null }))
      // The rules give no reason, which also keeps a block from the blocked person.
      .catch((error: FirestoreError) =>
        resolveFailure(error.code === 'permission-denied' ? 'unavailable' : 'outcome_unknown'),
      )
      .finally(() => clearTimeout(timeout));
  });
}

/** A lost or refused write needs no handling: the room writes the marker again when it next opens. */
export function sendReadMarker(conversationId: string, marker: ReadMarker): void {
  updateReadMarker(getFirebase().firestore, conversationId, marker).catch(() => undefined);
}

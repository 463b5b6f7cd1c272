import type { ReadMarker } from '@ayari/domain/chat/documents';
import { getConversationPath } from '@ayari/domain/chat/ids';
import type { Failure } from '@ayari/domain/errors';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { doc, getDocFromServer, type FirestoreError } from 'firebase/firestore';
import type { CallResult } from '../types/callResult';
import { resolveWithin } from '../utils/resolveWithin';
import { getFirebase } from './firebase';
import { createMessageIfAbsent, updateReadMarker, type MessageDraft } from './queries/chat';

const SEND_TIMEOUT_MS = 15 * SECOND_MS;

type SendResult = CallResult<null>;

function createFailure(code: Failure['code']): SendResult {
  return { ok: false, failure: { code, params: {} } };
}

function isPermissionDenied(error: unknown): boolean {
  return (error as FirestoreError).code === 'permission-denied';
}

async function writeMessage(conversationId: string, draft: MessageDraft): Promise<SendResult> {
  const { firestore } = getFirebase();
  try {
    await createMessageIfAbsent(firestore, conversationId, draft);
    return { ok: true, output: null };
  } catch (error) {
    if (!isPermissionDenied(error)) return createFailure('outcome_unknown');
    // The rules give no reason. Only a former member is also refused the conversation itself.
    const conversationRead = getDocFromServer(doc(firestore, getConversationPath(conversationId)));
    const isFormerMember = await conversationRead.then(() => false, isPermissionDenied);
    return createFailure(isFormerMember ? 'not_found' : 'unavailable');
  }
}

export function sendMessage(conversationId: string, draft: MessageDraft): Promise<SendResult> {
  const timeoutResult = createFailure('outcome_unknown');
  return resolveWithin(writeMessage(conversationId, draft), SEND_TIMEOUT_MS, timeoutResult);
}

/** A lost or refused write needs no handling: the room writes the marker again when it next opens. */
export function sendReadMarker(conversationId: string, marker: ReadMarker): void {
  updateReadMarker(getFirebase().firestore, conversationId, marker).catch(() => undefined);
}

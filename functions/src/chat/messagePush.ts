import type { Membership, Message } from '@ayari/domain/chat/documents';
import { PHOTO_PUSH_TEXTS } from '@ayari/domain/chat/notices';
import { getCollection } from '../core/collections';
import { logError } from '../core/log';
import type { Server } from '../core/server';

/** Push services cap a payload at 4 kB, which a full-length message can exceed. */
const PREVIEW_LENGTH = 200;

async function getPreviewText({ db }: Server, uid: string, message: Message): Promise<string> {
  if (message.text !== '') return [...message.text].slice(0, PREVIEW_LENGTH).join('');
  const user = (await getCollection(db, 'users').doc(uid).get()).data();
  return PHOTO_PUSH_TEXTS[user?.language ?? 'en'];
}

/** A failure is logged and not retried: the message is already in the member's chat list. */
export async function pushMessage(
  server: Server,
  membership: Membership,
  message: Message,
): Promise<void> {
  const { pushNotifier } = server.ports;
  if (!pushNotifier) return;
  try {
    const text = await getPreviewText(server, membership.user_id, message);
    await pushNotifier.notify(membership.user_id, {
      title: membership.title,
      body: membership.kind === 'group' ? `${message.sender_name}: ${text}` : text,
      target: { type: 'conversation', id: membership.conversation_id },
    });
  } catch (error) {
    logError('push_failed', error, { uid: membership.user_id });
  }
}

import { LIMITS } from '@ayari/domain/limits';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { enqueueEntries, selectPhotoCapacity } from '../../redux/slices/outbox';
import { getNowMs } from '../../services/setup';
import type { OutboxEntry } from '../../types/chat';
import type { LocalPhoto } from '../../types/photos';
import { useCurrentUser } from '../useCurrentUser';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useToast } from '../useToast';

/** Both functions return false, after saying why, if the outbox is full. */
export function useSendMessage(conversationId: string, onEnqueued: () => void) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useCurrentUser();
  const photoCapacity = useAppSelector(selectPhotoCapacity);

  function buildEntry(text: string, localPhoto: LocalPhoto | null): OutboxEntry {
    const message = {
      id: randomUUID(),
      sender_id: user.id,
      sender_name: user.display_name,
      text,
      photo_url: null,
      event: null,
      created_at: getNowMs(),
    };
    return { conversationId, message, localPhoto, status: 'sending', failure: null };
  }

  function sendEntries(entries: OutboxEntry[]): boolean {
    const limit = dispatch(enqueueEntries(entries));
    if (limit)
      showToast({ message: t(`limits.${limit}`, { max: String(LIMITS[limit]) }), tone: 'danger' });
    else onEnqueued();
    return limit === null;
  }

  return {
    photoCapacity,
    sendText: (text: string) => sendEntries([buildEntry(text, null)]),
    sendPhotos: (photos: LocalPhoto[]) => sendEntries(photos.map((photo) => buildEntry('', photo))),
  };
}

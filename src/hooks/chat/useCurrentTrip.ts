import type { ChatTrip, Membership } from '@ayari/domain/chat/documents';
import { isTripCurrent } from '@ayari/domain/chat/trips';
import { HOUR_MS } from '@ayari/domain/time/durations';
import { conversationResource } from '../../redux/api/chat';
import { useNow } from '../useNow';
import { useResource } from '../useResource';

/** The trip that a direct conversation is about. A group's member list is never downloaded here. */
export function useCurrentTrip({ kind, conversation_id }: Membership): ChatTrip | null {
  const nowMs = useNow(HOUR_MS);
  const trip = useResource(conversationResource, kind === 'direct' ? conversation_id : null).data
    ?.trip;
  return trip && isTripCurrent(trip, nowMs) ? trip : null;
}

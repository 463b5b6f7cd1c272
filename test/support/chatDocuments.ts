import type { BookingTrip, Membership, Message } from '@ayari/domain/chat/documents';
import { getMembershipId } from '@ayari/domain/chat/ids';
import { DAY_MS } from '@ayari/domain/time/durations';

import { START_MS } from './startTime';

/** Lagos to Ibadan. */
export const BOOKING_TRIP: BookingTrip = {
  kind: 'booking',
  booking_id: 'booking1',
  ride_id: 'ride1',
  seats: 2,
  from_town_id: '2332459',
  to_town_id: '2339354',
  board_at: START_MS + DAY_MS,
};

/** Amina's side of a direct conversation with Tunde. */
export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const { conversation_id = 'room', user_id = 'amina' } = overrides;
  return {
    id: getMembershipId(conversation_id, user_id),
    user_id,
    conversation_id,
    kind: 'direct',
    title: 'Tunde Adeyemi',
    photo_url: null,
    peer_id: 'tunde',
    last_message: null,
    unread_times_ms: [],
    has_unread: false,
    read_at: 0,
    is_muted: false,
    active_at: START_MS,
    ...overrides,
  };
}

/** A text from Tunde. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message1',
    sender_id: 'tunde',
    sender_name: 'Tunde Adeyemi',
    text: 'Hello',
    photo_url: null,
    event: null,
    created_at: START_MS - 1000,
    ...overrides,
  };
}

import type { Membership, Message } from './documents';
import { isTrip } from './trips';

// `applyMessage` and `applyReadMarker` are idempotent and commute with each other, because the
// triggers that call them can fire twice and out of order.

/** A badge shows "99+" from here on. */
export const MAX_UNREAD_COUNT = 100;

/** Breaks ties by id, as Firestore does. */
function isNewer(message: Message, other: Message): boolean {
  if (message.created_at === other.created_at) return message.id > other.id;
  return message.created_at > other.created_at;
}

function countsAsUnread({ sender_id, event }: Message, uid: string): boolean {
  if (sender_id === uid) return false;
  return event === null || isTrip(event);
}

function setUnreadTimes(membership: Membership, timesMs: number[]): Membership {
  const unreadTimesMs = [...new Set(timesMs)]
    .filter((timeMs) => timeMs > membership.read_at)
    .sort((first, second) => first - second)
    .slice(-MAX_UNREAD_COUNT);
  return { ...membership, unread_times_ms: unreadTimesMs, has_unread: unreadTimesMs.length > 0 };
}

export function applyMessage(membership: Membership, message: Message): Membership {
  const isLatest = membership.last_message === null || isNewer(message, membership.last_message);
  const updated = isLatest
    ? { ...membership, last_message: message, active_at: message.created_at }
    : membership;
  if (!countsAsUnread(message, membership.user_id)) return updated;
  return setUnreadTimes(updated, [...membership.unread_times_ms, message.created_at]);
}

export function applyReadMarker(membership: Membership, readAtMs: number): Membership {
  const updated = { ...membership, read_at: Math.max(membership.read_at, readAtMs) };
  return setUnreadTimes(updated, membership.unread_times_ms);
}

export function applyMessageDeletion(membership: Membership, message: Message): Membership {
  const lastMessage = membership.last_message?.id === message.id ? null : membership.last_message;
  return setUnreadTimes(
    { ...membership, last_message: lastMessage },
    membership.unread_times_ms.filter((timeMs) => timeMs !== message.created_at),
  );
}

import type { User } from '@ayari/domain/accounts/documents';
import type { ChatTrip } from '@ayari/domain/chat/documents';
import type { Transaction } from '../core/transaction';
import { buildMembership, createMembership, postEvent } from './conversations';
import { buildDirectConversation } from './directChats';

interface TripRequest {
  sender: User;
  recipient: User;
  trip: ChatTrip;
}

/**
 * Posts `trip` in the pair's direct conversation, which it creates if need be, and returns that
 * conversation's id. It costs one read and no daily quota. The caller checks for a block.
 */
export async function openTripConversation(
  tx: Transaction,
  { sender, recipient, trip }: TripRequest,
): Promise<string> {
  const created = buildDirectConversation(tx, sender.id, recipient.id);
  const existing = await tx.find('conversations', created.id);
  const tripKey =
    trip.kind === 'booking' ? { ride_id: trip.ride_id } : { rental_id: trip.rental_id };
  tx.set('conversations', { ...(existing ?? created), ...tripKey, trip });

  const message = postEvent(tx, created.id, sender, trip);
  if (!existing) {
    createMembership(tx, buildMembership(created, sender.id, recipient), message);
    createMembership(tx, buildMembership(created, recipient.id, sender), message);
  }
  return created.id;
}

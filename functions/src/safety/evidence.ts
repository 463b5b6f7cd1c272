import type { ChatTrip, Message } from '@ayari/domain/chat/documents';
import { getDirectConversationId } from '@ayari/domain/chat/ids';
import type { ParsedInput } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getMessages } from '../chat/conversations';
import { getCollection } from '../core/collections';
import type { Transaction } from '../core/transaction';

async function listOldestFirst(newestFirst: Query<Message>): Promise<Message[]> {
  const { docs } = await newestFirst.limit(LIMITS.pageSize).get();
  const messages = docs.map((snapshot) => snapshot.data()).reverse();
  return messages.filter((message) => message.event === null);
}

/**
 * Returns one page of messages, ending at `input.message_id` or else at the newest. Without
 * `input.conversation_id`, it reads the direct conversation of the two users, if there is one.
 */
export async function listEvidenceMessages(
  db: Firestore,
  reporterId: string,
  input: ParsedInput<'reportUser'>,
): Promise<Message[]> {
  const conversationId =
    input.conversation_id ?? getDirectConversationId(reporterId, input.user_id);
  const conversation = await getCollection(db, 'conversations').doc(conversationId).get();
  if (!conversation.data()?.member_ids.includes(reporterId)) {
    if (input.conversation_id === null && input.message_id === null) return [];
    throw new Refusal('not_found');
  }

  const messages = getMessages(db, conversationId);
  const newestFirst = messages.orderBy('created_at', 'desc');
  if (input.message_id === null) return listOldestFirst(newestFirst);
  const reportedMessage = await messages.doc(input.message_id).get();
  if (reportedMessage.data()?.sender_id !== input.user_id) throw new Refusal('not_found');
  return listOldestFirst(newestFirst.startAt(reportedMessage));
}

async function describeTrip(tx: Transaction, trip: ChatTrip) {
  if (trip.kind === 'rental') {
    const rental = await tx.find('rentals', trip.rental_id);
    const rentalPlate = await tx.find('rentalPlates', trip.rental_id);
    return { ...trip, status: rental?.status ?? null, plate: rentalPlate?.plate ?? null };
  }
  const booking = await tx.find('bookings', trip.booking_id);
  const manifest = await tx.find('rideManifests', trip.ride_id);
  return {
    ...trip,
    route: formatRoute(trip.from_town_id, trip.to_town_id),
    status: booking?.status ?? null,
    car: booking?.car ?? null,
    plate: manifest?.plate ?? null,
  };
}

/** The latest booking or rental between two users, or `null`. */
export async function findLatestTrip(tx: Transaction, uid: string, otherId: string) {
  const conversation = await tx.find('conversations', getDirectConversationId(uid, otherId));
  return conversation?.trip ? describeTrip(tx, conversation.trip) : null;
}

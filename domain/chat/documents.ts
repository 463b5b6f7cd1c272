export type ConversationKind = 'direct' | 'group';

export interface BookingTrip {
  kind: 'booking';
  booking_id: string;
  ride_id: string;
  seats: number;
  from_town_id: string;
  to_town_id: string;
  board_at: number;
}

export interface RentalTrip {
  kind: 'rental';
  rental_id: string;
  car_name: string;
  start_date: string;
  end_date: string;
}

export type ChatTrip = BookingTrip | RentalTrip;

export interface NamedPerson {
  id: string;
  /** Empty once the account has been deleted. */
  name: string;
}

export type GroupEvent =
  | { kind: 'group_created' | 'member_left' }
  | { kind: 'group_renamed'; name: string }
  | { kind: 'members_added'; person: NamedPerson; other_count: number }
  | { kind: 'member_removed' | 'admin_changed'; person: NamedPerson };

export type ChatEvent = ChatTrip | GroupEvent;

/** conversations/{id}: who may read and send. A message does not change it. */
export interface Conversation {
  id: string;
  kind: ConversationKind;
  /** Empty in a direct conversation. */
  name: string;
  /** In order of joining. A deleted account is removed, from a direct conversation too. */
  member_ids: string[];
  /** Null in a direct conversation. */
  admin_id: string | null;
  ride_id: string | null;
  rental_id: string | null;
  /** The latest booking or rental request between the two members. */
  trip: ChatTrip | null;
  created_at: number;
}

/** conversations/{id}/messages/{id} */
export interface Message {
  id: string;
  sender_id: string;
  /** Saves a read per sender. Empty once the account has been deleted. */
  sender_name: string;
  text: string;
  photo_url: string | null;
  /** Set only by the server, for something that the sender did. */
  event: ChatEvent | null;
  created_at: number;
}

/** conversations/{id}/readMarkers/{uid}: exists for each member, who alone advances it. */
export interface ReadMarker {
  id: string;
  /** The `created_at` of the newest message that the member has seen. */
  read_at: number;
}

/** memberships/{conversationId}_{uid}: one row of a member's chat list, private to that member. */
export interface Membership {
  id: string;
  user_id: string;
  conversation_id: string;
  kind: ConversationKind;
  /** The group's name or the peer's. Empty once the peer's account has been deleted. */
  title: string;
  photo_url: string | null;
  /** The other member of a direct conversation. Null once that account has been deleted. */
  peer_id: string | null;
  last_message: Message | null;
  /** The times of the newest unread messages. Unlike a counter, a set ignores a repeated event. */
  unread_times_ms: number[];
  has_unread: boolean;
  /** A copy of the member's read marker. */
  read_at: number;
  is_muted: boolean;
  /** Orders the chat list. Null hides a conversation that the peer opened and left empty. */
  active_at: number | null;
}

export interface ChatCollections {
  conversations: Conversation;
  messages: Message;
  readMarkers: ReadMarker;
  memberships: Membership;
}

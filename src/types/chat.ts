import type { Profile } from '@ayari/domain/accounts/documents';
import type { Message } from '@ayari/domain/chat/documents';
import type { Failure } from '@ayari/domain/errors';
import type { LocalPhoto } from './photos';

export interface OutboxEntry {
  conversationId: string;
  /** Its `created_at` is the phone's time, and its `photo_url` is null until the upload succeeds. */
  message: Message;
  localPhoto: LocalPhoto | null;
  /**
   * - `waiting`: the connection failed; sent again automatically.
   * - `refused`: the server rejected it; sent again only on request.
   * - `sent`: kept until the room's listener has it, so that it does not flicker.
   */
  status: 'sending' | 'waiting' | 'refused' | 'sent';
  /** Why the entry is `refused`. */
  failure: Failure | null;
}

export type DeliveryStatus = 'sending' | 'notSent' | 'sent' | 'read';

/** One row of a chat room. */
export interface TimelineItem {
  message: Message;
  localPhoto: LocalPhoto | null;
  /** Null for an event and for another member's message. */
  status: DeliveryStatus | null;
  failure: Failure | null;
  startsDay: boolean;
  /** The first of consecutive messages from one sender. */
  startsRun: boolean;
}

/** A search result is a whole profile. A recent peer is known only by name and photo. */
export type Contact = Profile | Pick<Profile, 'id' | 'display_name' | 'photo_url'>;

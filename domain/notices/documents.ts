import type { Currency } from '../money/currencies';
import type { NoticeText } from './definition';
import type { NoticeKind } from './kinds';

/** Raw values, formatted in the reader's language when the notice is shown. */
export interface NoticeParams {
  name?: string;
  from_town_id?: string;
  to_town_id?: string;
  /** Shown in the time zone of `from_town_id`. */
  event_at?: number;
  seats?: number;
  amount?: number;
  currency?: Currency;
  start_date?: string;
  end_date?: string;
  /** A car, a group or a recharge target. */
  subject?: string;
}

/** What a notice opens. `ride` is the passenger's view of a ride and `offer` the driver's. */
export interface NoticeTarget {
  type: 'ride' | 'offer' | 'booking' | 'rental' | 'receipt' | 'conversation' | 'profile';
  id: string;
}

export interface Notice {
  id: string;
  user_id: string;
  kind: NoticeKind;
  params: NoticeParams;
  target: NoticeTarget;
  is_read: boolean;
  created_at: number;
  expires_at: number;
}

export interface PushPayload extends NoticeText {
  target: NoticeTarget;
}

export interface NoticeCollections {
  notices: Notice;
}

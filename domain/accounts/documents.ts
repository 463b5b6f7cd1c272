import type { Language } from '../languages';
import type { CountryCode } from '../places/countries';

export const GENDERS = ['female', 'male', 'undisclosed'] as const;
export type Gender = (typeof GENDERS)[number];

/** users/{uid}: private to its owner. It exists once the profile has been saved. */
export interface User {
  id: string;
  display_name: string;
  /** As typed into the profile, in E.164. It proves nothing: see `verified_phone`. */
  phone: string;
  /** The number that signs in, and receives payouts and SMS. */
  verified_phone: string | null;
  gender: Gender;
  country: CountryCode;
  home_town_id: string;
  photo_url: string | null;
  rating_avg: number;
  rating_count: number;
  trips_completed: number;
  trips_cancelled: number;
  language: Language;
  sms_notices: boolean;
  /** Moderators type this field, so code treats every value but `active` as suspended. */
  status: 'active' | 'suspended' | 'deleted';
  suspension_reason: string;
  created_at: number;
  /** Setting this starts the erasure of the user's data in every feature. */
  deleted_at: number | null;
}

/** The part of a profile that other documents embed, so that a list needs no read per person. */
export interface PersonSummary {
  id: string;
  display_name: string;
  photo_url: string | null;
  rating_avg: number;
  rating_count: number;
  phone_verified: boolean;
}

/** profiles/{uid}: what other people may read. */
export interface Profile extends PersonSummary {
  home_town_id: string;
  trips_completed: number;
  trips_cancelled: number;
  /** Folded prefixes of each word of the name; empty while the user is not active. */
  name_prefixes: Record<string, true>;
  created_at: number;
}

/** Sets of document ids that a user currently holds. */
export interface Holdings {
  /** Bookings and rentals that the user requested and nobody has answered. */
  pending_requests: string[];
  /** Rides that the user drives and that have not departed. */
  open_rides: string[];
  cars: string[];
  alerts: string[];
  /** Live women-only rides and bookings. They lock the gender. */
  women_only: string[];
}

export type DailyCounter = 'chats' | 'photos' | 'reports';

/** usage/{uid}: lets a handler check a per-person limit with one read and no query. */
export interface Usage {
  id: string;
  holdings: Holdings;
  /** True after the first ride offer or booking. */
  has_used_rides: boolean;
  /** The UTC date that `daily_counts` covers. */
  daily_date: string;
  daily_counts: Partial<Record<DailyCounter, number>>;
}

/** signInCodes/{phone hash}: the latest code sent to a number. */
export interface SignInCode {
  id: string;
  /** `null` once the code has been used. */
  code_hash: string | null;
  salt: string;
  failed_attempts: number;
  code_expires_at: number;
  /** The sends of the last hour, oldest first. */
  sent_at: number[];
  expires_at: number;
}

/** signInCounters/{scope}_{window}: the codes sent for one IP address, or in total. */
export interface SignInCounter {
  id: string;
  count: number;
  expires_at: number;
}

/** phoneLinks/{phone hash}: the account that a verified number opens. */
export interface PhoneLink {
  id: string;
  user_id: string;
}

/** signUps/{uid}: holds a new account's verified number until its profile is first saved. */
export interface SignUp {
  id: string;
  verified_phone: string;
}

export interface AccountCollections {
  signInCodes: SignInCode;
  signInCounters: SignInCounter;
  phoneLinks: PhoneLink;
  signUps: SignUp;
  users: User;
  profiles: Profile;
  usage: Usage;
}

import type { AccountRefusalCode } from './accounts/contract';
import type { AlertRefusalCode } from './alerts/contract';
import type { ChatRefusalCode } from './chat/contract';
import type { PhotoRefusalCode } from './photos/contract';
import type { RatingRefusalCode } from './ratings/contract';
import type { RentalRefusalCode } from './rentals/contract';
import type { RideRefusalCode } from './rides/contract';
import type { SafetyRefusalCode } from './safety/contract';
import type { WalletRefusalCode } from './wallet/contract';
import type { Currency } from './money/currencies';

export type CommonRefusalCode =
  | 'unauthenticated'
  | 'profile_required'
  | 'suspended'
  | 'invalid_input'
  | 'request_id_reused'
  /** Also the answer for another person's document, so that its existence is not revealed. */
  | 'not_found'
  /** The document's status no longer permits the event. */
  | 'invalid_state'
  /** The neutral answer to either side of a block. */
  | 'unavailable'
  | 'insufficient_funds'
  | 'amount_changed'
  | 'provider_unavailable'
  /** The transaction lost to concurrent writers and changed nothing. */
  | 'busy'
  | 'too_many_requests'
  | 'too_many_rides'
  | 'too_many_cars'
  | 'too_many_alerts'
  | 'too_many_chats_today'
  | 'too_many_photos_today'
  | 'too_many_reports_today';

export type RefusalCode =
  | CommonRefusalCode
  | AccountRefusalCode
  | AlertRefusalCode
  | ChatRefusalCode
  | PhotoRefusalCode
  | RatingRefusalCode
  | RentalRefusalCode
  | RideRefusalCode
  | SafetyRefusalCode
  | WalletRefusalCode;

export type DeviceFailureCode = 'offline' | 'outcome_unknown' | 'load_failed' | 'storage_full';

/** Values for the message. Keys that end in `amount` (with `currency`) or `date` are formatted. */
export interface FailureParams {
  currency?: Currency;
  [name: string]: string | number | undefined;
}

/** Why a call or a read gave no result: a refusal, or a fault that the phone detects. */
export interface Failure {
  code: RefusalCode | DeviceFailureCode;
  params: FailureParams;
}

/** The server's definite "no". It reaches the phone in the `details` of a callable error. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly params: FailureParams;

  constructor(code: RefusalCode, params: FailureParams = {}) {
    super(`Refused with code ${code}`);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
  }
}

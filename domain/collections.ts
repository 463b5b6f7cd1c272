import type { AccountCollections } from './accounts/documents';
import type { AlertCollections } from './alerts/documents';
import type { ChatCollections } from './chat/documents';
import type { ModerationCollections } from './moderation/documents';
import type { NoticeCollections } from './notices/documents';
import type { PhotoCollections } from './photos/documents';
import type { RatingCollections } from './ratings/documents';
import type { RentalCollections } from './rentals/documents';
import type { RideCollections } from './rides/documents';
import type { SafetyCollections } from './safety/documents';
import type { WalletCollections } from './wallet/documents';

/** The stored result of a command, which answers a repeat of its request id. */
export interface RequestRecord {
  id: string;
  input_hash: string;
  output_json: string;
  expires_at: number;
}

/** The document type of every collection and subcollection. */
export type Collections = { requests: RequestRecord } & AccountCollections &
  AlertCollections &
  ChatCollections &
  ModerationCollections &
  NoticeCollections &
  PhotoCollections &
  RatingCollections &
  RentalCollections &
  RideCollections &
  SafetyCollections &
  WalletCollections;

export type CollectionName = keyof Collections;

import type { PersonSummary } from '@ayari/domain/accounts/documents';
import type { CollectionName, Collections } from '@ayari/domain/collections';
import type { CallableName } from '@ayari/domain/contract';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Handlers } from './handler';
import type { Server } from './server';

/** Processes the documents of one collection whose `due_at` has passed. */
export interface Sweep<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** Documents with the same key contend for the same locks, so they are processed in sequence. */
  getLockKey?(document: Collections[Name]): string;
  /** Re-reads the document in a transaction, then clears or advances its `due_at`. */
  process(server: Server, id: string): Promise<unknown>;
}

export interface DocumentChange<Document> {
  params: Record<string, string>;
  before: Document | undefined;
  after: Document | undefined;
}

/** Reacts to writes. Events can arrive twice and out of order, and are retried after a throw. */
export interface Trigger<Document = { id: string }> {
  /** A path pattern such as `users/{uid}`. */
  document: string;
  handle(server: Server, change: DocumentChange<Document>): Promise<unknown>;
}

export type Endpoint = (server: Server, ...exchange: Parameters<HttpsFunction>) => Promise<void>;

/** What one feature adds to the server. The user hooks must be idempotent. */
export interface Feature<Names extends CallableName = never> {
  handlers: Handlers<Names>;
  sweeps?: Sweep[];
  /** Keyed by the deployed function's name. */
  triggers?: Record<string, Trigger>;
  /** HTTP functions, keyed by the deployed function's name. */
  endpoints?: Record<string, Endpoint>;
  /** The name, photo, rating or verification changed: update the embedded copies. */
  refreshPerson?: (server: Server, person: PersonSummary) => Promise<void>;
  /** The user was suspended: hide their listings and cancel their future trips. */
  suspendUser?: (server: Server, uid: string) => Promise<void>;
  /** The suspension was lifted. */
  restoreUser?: (server: Server, uid: string) => Promise<void>;
  /** The account was deleted: remove its personal data. */
  eraseUser?: (server: Server, uid: string) => Promise<void>;
}

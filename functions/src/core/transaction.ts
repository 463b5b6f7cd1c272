import type { CollectionName, Collections } from '@ayari/domain/collections';
import { Refusal } from '@ayari/domain/errors';
import type {
  DocumentReference,
  Query,
  Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';
import { getCollection } from './collections';
import { runInQueue } from './contention';
import { logError } from './log';
import type { Server } from './server';

type Effect = () => Promise<unknown>;

/**
 * A Firestore transaction that buffers its writes and reads each document once. A read sees the
 * transaction's own earlier writes, so the ledger, notices and chat compose in any order, although
 * Firestore requires all reads before the first write. Await read-modify-write steps in sequence.
 */
export class Transaction {
  readonly server: Server;
  readonly nowMs: number;
  readonly #native: FirestoreTransaction;
  readonly #documents = new Map<string, Promise<unknown>>();
  readonly #writes = new Map<string, () => void>();
  readonly #effects: Effect[] = [];

  constructor(server: Server, native: FirestoreTransaction) {
    this.server = server;
    this.nowMs = server.ports.clock.now();
    this.#native = native;
  }

  createId(name: CollectionName): string {
    return this.server.db.collection(name).doc().id;
  }

  find<Name extends CollectionName>(name: Name, id: string) {
    return this.read(getCollection(this.server.db, name).doc(id));
  }

  /** Refuses with `not_found` if the document does not exist. */
  async get<Name extends CollectionName>(name: Name, id: string): Promise<Collections[Name]> {
    const document = await this.find(name, id);
    if (!document) throw new Refusal('not_found');
    return document;
  }

  set<Name extends CollectionName>(name: Name, document: Collections[Name]): void {
    this.write(getCollection(this.server.db, name).doc(document.id), document);
  }

  delete(name: CollectionName, id: string): void {
    this.write(getCollection(this.server.db, name).doc(id), undefined);
  }

  read<Document>(reference: DocumentReference<Document>): Promise<Document | undefined> {
    if (!this.#documents.has(reference.path)) {
      const document = this.#native.get(reference).then((snapshot) => snapshot.data());
      this.#documents.set(reference.path, document);
    }
    return this.#documents.get(reference.path) as Promise<Document | undefined>;
  }

  /**
   * Locks the whole range of each query, so that no match can appear before the commit. That blocks
   * more writers than a read by id does, and the result ignores this transaction's own writes.
   */
  async hasMatch(queries: Query<unknown>[]): Promise<boolean> {
    const snapshots = await Promise.all(queries.map((query) => this.#native.get(query.limit(1))));
    return snapshots.some((snapshot) => !snapshot.empty);
  }

  /** Replaces the document at `reference`; `undefined` deletes it. */
  write<Document>(reference: DocumentReference<Document>, document: Document | undefined): void {
    this.#documents.set(reference.path, Promise.resolve(document));
    this.#writes.set(reference.path, () => {
      if (document === undefined) this.#native.delete(reference);
      else this.#native.set(reference, document);
    });
  }

  /**
   * Firestore can run a transaction's callback several times, so providers, SMS and push are called
   * from here. A failed effect is logged and does not fail the committed command.
   */
  afterCommit(effect: Effect): void {
    this.#effects.push(effect);
  }

  /** Hands the buffered writes to Firestore, and returns the effects that await the commit. */
  flush(): Effect[] {
    for (const applyWrite of this.#writes.values()) applyWrite();
    return this.#effects;
  }
}

async function runEffect(effect: Effect): Promise<void> {
  try {
    await effect();
  } catch (error) {
    logError('effect_failed', error);
  }
}

/** With a `queueKey`, the transaction waits for earlier ones with that key, but not their effects. */
export async function runTransaction<Result>(
  server: Server,
  operation: (tx: Transaction) => Result | Promise<Result>,
  queueKey?: string,
): Promise<Result> {
  const commitOperation = () =>
    server.db.runTransaction(async (native) => {
      const tx = new Transaction(server, native);
      return { result: await operation(tx), effects: tx.flush() };
    });
  const { result, effects } = await (queueKey
    ? runInQueue(server, queueKey, commitOperation)
    : commitOperation());
  await Promise.all(effects.map(runEffect));
  return result;
}

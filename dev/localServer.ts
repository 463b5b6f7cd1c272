import { randomUUID } from 'node:crypto';

import type { CollectionName, Collections } from '@ayari/domain/collections';
import type { CallableName, CallInput } from '@ayari/domain/contract';
import type { Currency } from '@ayari/domain/money/currencies';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollection } from '../functions/src/core/collections';
import type { Server } from '../functions/src/core/server';
import { runTransaction } from '../functions/src/core/transaction';
import { dispatchCall } from '../functions/src/dispatchCall';
import { creditWallet } from '../functions/src/ledger';
import { runSweeps } from '../functions/src/sweep';
import { LOOPBACK_HOST } from './localProject';
import type { MovableClock } from './standIns/clock';
import { createStandIns } from './standIns/createStandIns';
import { SMS_INBOX } from './standIns/smsSender';
import type { StandInStore } from './standIns/store';

interface CallOptions {
  requestId?: string;
  ip?: string;
}

/** Runs the real handlers in this process, for sample data and tests. */
export function createLocalServer(db: Firestore, store: StandInStore, clock: MovableClock) {
  // Needs no Auth emulator: a custom token is just the uid.
  const auth: Server['auth'] = {
    createCustomToken: (uid) => Promise.resolve(uid),
    deleteUser: () => Promise.resolve(),
  };
  const server: Server = { db, auth, ports: createStandIns(store, clock) };

  function call<Name extends CallableName>(
    uid: string | null,
    name: Name,
    input: CallInput<Name>,
    { requestId = randomUUID(), ip = LOOPBACK_HOST }: CallOptions = {},
  ) {
    return dispatchCall(server, name, { uid, ip }, { request_id: requestId, input });
  }

  async function findDocument<Name extends CollectionName>(name: Name, id: string) {
    return (await getCollection(db, name).doc(id).get()).data();
  }

  async function getDocument<Name extends CollectionName>(name: Name, id: string) {
    const document = await findDocument(name, id);
    if (!document) throw new Error(`${name}/${id} does not exist.`);
    return document;
  }

  /** The documents whose fields equal `filters`. `parentPath` selects a subcollection. */
  async function listDocuments<Name extends CollectionName>(
    name: Name,
    filters: Partial<Collections[Name]> = {},
    parentPath?: string,
  ) {
    let query: Query<Collections[Name]> = getCollection(parentPath ? db.doc(parentPath) : db, name);
    for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  /** Credits the ledger directly, without the payment gateway. */
  async function fundWallet(uid: string, amount: number, currency: Currency): Promise<void> {
    await runTransaction(server, (tx) =>
      creditWallet(tx, {
        user_id: uid,
        type: 'topup',
        amount,
        currency,
        ref_id: randomUUID(),
        subject: { kind: 'topup' },
      }),
    );
  }

  /** Oldest first. */
  function listSmsTexts(phone: string): string[] {
    const messages = store.read(SMS_INBOX).filter((message) => message.phone === phone);
    return messages.map((message) => message.text);
  }

  function getSignInCode(phone: string): string {
    const code = listSmsTexts(phone)
      .at(-1)
      ?.match(/\d{4,}/)?.[0];
    if (!code) throw new Error(`The last SMS to ${phone} holds no sign-in code.`);
    return code;
  }

  return {
    ...server,
    store,
    clock,
    call,
    findDocument,
    getDocument,
    listDocuments,
    fundWallet,
    listSmsTexts,
    getSignInCode,
    runSweeps: () => runSweeps(server),
  };
}

export type LocalServer = ReturnType<typeof createLocalServer>;

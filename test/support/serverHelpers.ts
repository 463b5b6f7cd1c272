import type { User } from '@ayari/domain/accounts/documents';
import type { CollectionName, Collections } from '@ayari/domain/collections';
import type { Currency } from '@ayari/domain/money/currencies';
import { encodeTimestamps } from '@ayari/domain/timestamps';
import { getBalanceId } from '@ayari/domain/wallet/balances';

import type { LocalServer } from '../../dev/localServer';
import { setBehavior, type Behavior, type StandInName } from '../../dev/standIns/behaviors';
import { PUSH_LOG } from '../../dev/standIns/pushNotifier';
import { linkPhone } from '../../functions/src/accounts/phoneLinks';
import { runTransaction } from '../../functions/src/core/transaction';
import { saveUser } from '../../functions/src/core/users';
import { sendRequest } from '../../scripts/local/sendRequest';
import { runTriggers, type Change } from './runTriggers';
import { buildUser } from './users';

export function clearFirestore(projectId: string): Promise<void> {
  const origin = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;
  return sendRequest(
    'DELETE',
    `${origin}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
  );
}

/** Adds the helpers that handler tests and browser tests share. */
export function addTestHelpers(server: LocalServer) {
  const { db, store } = server;
  return {
    ...server,

    async createUser(overrides: Partial<User> = {}): Promise<User> {
      const user = buildUser(overrides);
      await runTransaction(server, (tx) => {
        saveUser(tx, user);
        if (user.verified_phone) linkPhone(tx, user.id, user.verified_phone);
      });
      return user;
    },

    /** Filters in memory, so that a test's own look-ups need no index. */
    async listDocuments<Name extends CollectionName>(
      name: Name,
      filters: Partial<Collections[Name]> = {},
      parentPath?: string,
    ) {
      const documents = await server.listDocuments(name, {}, parentPath);
      return documents.filter((document) =>
        Object.entries(filters).every(([field, value]) => Reflect.get(document, field) === value),
      );
    },

    async getBalanceAmount(uid: string, currency: Currency): Promise<number> {
      return (await server.findDocument('balances', getBalanceId(uid, currency)))?.amount ?? 0;
    },

    /** Edits fields as a moderator does in the console, then runs the document's triggers. */
    async updateDocument(name: CollectionName, id: string, fields: object): Promise<void> {
      const before = await server.getDocument(name, id);
      await db.collection(name).doc(id).update(encodeTimestamps(fields));
      await runTriggers(server, `${name}/${id}`, {
        before,
        after: await server.getDocument(name, id),
      });
    },

    runTriggers: (path: string, change: Change) => runTriggers(server, path, change),

    setBehavior<Name extends StandInName>(name: Name, behavior: Behavior<Name>): void {
      setBehavior(store, name, behavior);
    },

    listPushes(uid: string) {
      const records = store.read(PUSH_LOG).filter((record) => record.userId === uid);
      return records.map((record) => record.payload);
    },
  };
}

/** The parameter type of a set-up helper that serves both kinds of test. */
export type ServerHelpers = ReturnType<typeof addTestHelpers>;

import { randomUUID } from 'node:crypto';

import type { PushPayload } from '@ayari/domain/notices/documents';
import type { PushNotifier } from '@ayari/domain/notices/pushNotifier';

import type { StandInStore, StoreKey } from './store';

const LOG_CAPACITY = 100;

export interface PushRecord {
  id: string;
  userId: string;
  payload: PushPayload;
}

/** Oldest first. The dev app polls it, and shows each new entry as a banner. */
export const PUSH_LOG: StoreKey<PushRecord[]> = { name: 'pushLog', initialValue: [] };

export function createPushNotifier(store: StandInStore): Pick<PushNotifier, 'notify'> {
  return {
    notify(userId, payload) {
      const records = [...store.read(PUSH_LOG), { id: randomUUID(), userId, payload }];
      store.write(PUSH_LOG, records.slice(-LOG_CAPACITY));
      return Promise.resolve();
    },
  };
}

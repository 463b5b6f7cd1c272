import { randomUUID } from 'node:crypto';

import type { SmsSender } from '../../functions/src/ports';
import { getBehavior } from './behaviors';
import type { StandInStore, StoreKey } from './store';

const INBOX_CAPACITY = 100;

export interface SmsMessage {
  id: string;
  phone: string;
  text: string;
}

/** Oldest first. */
export const SMS_INBOX: StoreKey<SmsMessage[]> = { name: 'smsInbox', initialValue: [] };

export function createSmsSender(store: StandInStore): SmsSender {
  return {
    send(phone, text) {
      if (getBehavior(store, 'smsSender') === 'fail') {
        return Promise.reject(new Error('The smsSender behavior is "fail".'));
      }
      const messages = [...store.read(SMS_INBOX), { id: randomUUID(), phone, text }];
      store.write(SMS_INBOX, messages.slice(-INBOX_CAPACITY));
      return Promise.resolve();
    },
  };
}

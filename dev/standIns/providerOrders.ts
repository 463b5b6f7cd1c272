import { SECOND_MS } from '@ayari/domain/time/durations';
import { fromDecimalAmount, toDecimalAmount } from '@ayari/domain/money/decimalAmount';
import type { NextStep } from '@ayari/domain/wallet/documents';

import type { Clock } from '../../functions/src/ports';
import type { Order, ProviderStatus } from '../../functions/src/wallet/providers';
import type { ProviderName } from '../../functions/src/wallet/webhooks';
import { getBehavior, type Behavior } from './behaviors';
import type { StandInStore, StoreKey } from './store';

/** The delay before a deferred success, a reversal or a callback. */
export const PROVIDER_DELAY_MS = 5 * SECOND_MS;

interface OrderDetails {
  nextStep?: NextStep;
  tokens?: string[];
}

export interface OrderRecord extends Order, OrderDetails {
  behavior: Behavior<ProviderName>;
  receivedAtMs: number;
  hasCalledBack: boolean;
}

/** One record per submission. Duplicates are kept, so that tests can detect a second submission. */
export function getOrdersKey(name: ProviderName): StoreKey<OrderRecord[]> {
  return { name: `${name}Orders`, initialValue: [] };
}

export function findOrder(store: StandInStore, name: ProviderName, reference: string) {
  return store.read(getOrdersKey(name)).find((record) => record.reference === reference);
}

export function updateOrder(
  store: StandInStore,
  name: ProviderName,
  reference: string,
  fields: Partial<OrderRecord>,
): void {
  const key = getOrdersKey(name);
  const records = store.read(key);
  store.write(
    key,
    records.map((record) => (record.reference === reference ? { ...record, ...fields } : record)),
  );
}

function halveAmount({ amount, currency }: Order): string {
  return toDecimalAmount(Math.ceil((fromDecimalAmount(amount, currency) ?? 0) / 2), currency);
}

function getOrderStatus(record: OrderRecord, nowMs: number): ProviderStatus {
  const { amount, currency, tokens, nextStep } = record;
  const success = { state: 'succeeded', amount, currency, tokens } as const;
  const pending = { state: 'pending', nextStep } as const;
  const hasDelayPassed = nowMs >= record.receivedAtMs + PROVIDER_DELAY_MS;
  switch (record.behavior) {
    case 'succeed':
    case 'time_out_after_delivery':
      return success;
    case 'fail':
      return { state: 'failed' };
    case 'stay_pending':
      return pending;
    case 'checkout':
      return nextStep ? pending : success;
    case 'call_back_twice':
    case 'never_call_back':
      return hasDelayPassed ? success : pending;
    case 'wrong_amount':
      return { ...success, amount: halveAmount(record) };
    case 'reverse':
      return hasDelayPassed ? { state: 'reversed' } : success;
  }
}

/** The order handling that the gateway and the recharge stand-ins share. */
export function createOrderBook(store: StandInStore, clock: Clock, name: ProviderName) {
  const key = getOrdersKey(name);

  function getStatus(reference: string): Promise<ProviderStatus> {
    // A pending order takes the current behavior, so that changing it in the panel resolves the order.
    if (findOrder(store, name, reference)?.behavior === 'stay_pending') {
      updateOrder(store, name, reference, { behavior: getBehavior(store, name) });
    }
    const record = findOrder(store, name, reference);
    return Promise.resolve(record ? getOrderStatus(record, clock.now()) : { state: 'not_found' });
  }

  function submitOrder({ reference, amount, currency }: Order, details: OrderDetails = {}) {
    const behavior = getBehavior(store, name);
    const record = {
      reference,
      amount,
      currency,
      ...details,
      behavior,
      receivedAtMs: clock.now(),
      hasCalledBack: false,
    };
    store.write(key, [...store.read(key), record]);
    return behavior === 'time_out_after_delivery'
      ? Promise.reject(new Error(`The ${name} behavior is "${behavior}".`))
      : getStatus(reference);
  }

  return { submitOrder, getStatus };
}

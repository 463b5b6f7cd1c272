import { createHmac } from 'node:crypto';

import type { Server } from '../../functions/src/core/server';
import type { WebhookRequest } from '../../functions/src/wallet/providers';
import { handleWebhook, type ProviderName } from '../../functions/src/wallet/webhooks';
import { getBehavior, type Behavior } from './behaviors';
import { getOrdersKey, PROVIDER_DELAY_MS, updateOrder } from './providerOrders';
import type { StandInStore } from './store';

const SIGNATURE_HEADER = 'x-signature';
const SIGNING_KEY = 'local-provider';

const CALLBACK_COUNTS: Record<Behavior<ProviderName>, number> = {
  succeed: 1,
  fail: 1,
  stay_pending: 0,
  time_out_after_delivery: 0,
  call_back_twice: 2,
  never_call_back: 0,
  wrong_amount: 1,
  reverse: 1,
  checkout: 0,
};

function signBody(rawBody: Buffer): string {
  return createHmac('sha256', SIGNING_KEY).update(rawBody).digest('hex');
}

export function createWebhookRequest(reference: string): WebhookRequest {
  const rawBody = Buffer.from(reference);
  return { headers: { [SIGNATURE_HEADER]: signBody(rawBody) }, rawBody };
}

export function verifyWebhook({ headers, rawBody }: WebhookRequest): string[] | null {
  return headers[SIGNATURE_HEADER] === signBody(rawBody) ? [rawBody.toString()] : null;
}

/** Sends each callback that has become due to the server's webhook handler. */
export async function deliverCallbacks(server: Server, store: StandInStore): Promise<void> {
  for (const name of ['paymentGateway', 'rechargeProvider'] as const) {
    for (const { reference, behavior, receivedAtMs, hasCalledBack } of store.read(
      getOrdersKey(name),
    )) {
      const count =
        CALLBACK_COUNTS[behavior === 'stay_pending' ? getBehavior(store, name) : behavior];
      const isDue = server.ports.clock.now() >= receivedAtMs + PROVIDER_DELAY_MS;
      if (hasCalledBack || !isDue || count === 0) continue;
      updateOrder(store, name, reference, { hasCalledBack: true });
      for (let index = 0; index < count; index += 1) {
        await handleWebhook(server, name, createWebhookRequest(reference));
      }
    }
  }
}

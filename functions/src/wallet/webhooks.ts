import type { OperationCollection } from '@ayari/domain/wallet/documents';
import { getCollection } from '../core/collections';
import type { Endpoint } from '../core/feature';
import type { Server } from '../core/server';
import { checkOperation } from './operations';
import type { WebhookRequest } from './providers';

export type ProviderName = 'paymentGateway' | 'rechargeProvider';

const PROVIDER_COLLECTIONS: Record<ProviderName, OperationCollection[]> = {
  paymentGateway: ['topUps', 'withdrawals'],
  rechargeProvider: ['recharges'],
};

/**
 * A webhook only prompts a status request: no outcome or amount is read from its body. Returns the
 * HTTP status, which is 200 for an unknown reference too, so that the provider stops resending.
 */
export async function handleWebhook(
  server: Server,
  name: ProviderName,
  request: WebhookRequest,
): Promise<number> {
  const provider = server.ports[name];
  if (!provider) return 503;
  const references = provider.verifyWebhook(request);
  if (!references) return 401;
  for (const reference of references) {
    for (const collection of PROVIDER_COLLECTIONS[name]) {
      const query = getCollection(server.db, collection).where('reference', '==', reference);
      const [match] = (await query.limit(1).get()).docs;
      if (match) await checkOperation(server, collection, match.id);
    }
  }
  return 200;
}

export function createWebhookEndpoint(name: ProviderName): Endpoint {
  // `rawBody` is undefined for a request without a body, although its type says otherwise.
  return async (server, { headers, rawBody = Buffer.alloc(0) }, response) => {
    response.sendStatus(await handleWebhook(server, name, { headers, rawBody }));
  };
}

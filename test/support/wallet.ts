import type { CallInput } from '@ayari/domain/contract';

import { getOrdersKey } from '../../dev/standIns/providerOrders';
import { deliverCallbacks } from '../../dev/standIns/providerWebhooks';
import type { ProviderName } from '../../functions/src/wallet/webhooks';
import type { ServerHelpers } from './serverHelpers';

export const INITIAL_AMOUNT = 5000;

export const AIRTIME: CallInput<'recharge'> = {
  kind: 'airtime',
  country: 'NG',
  provider_code: 'ng-mtn',
  target: '+2348031234567',
  amount: 1000,
  currency: 'NGN',
};

export const ELECTRICITY: CallInput<'recharge'> = {
  ...AIRTIME,
  kind: 'electricity',
  provider_code: 'ng-ikeja-electric',
  target: '45012345670',
};

/** Returns the id of a new user who has INITIAL_AMOUNT naira. */
export async function createFundedUser(server: ServerHelpers): Promise<string> {
  const { id } = await server.createUser();
  await server.fundWallet(id, INITIAL_AMOUNT, 'NGN');
  return id;
}

/** The rows of one operation, oldest first. */
export async function listOperationRows(server: ServerHelpers, operationId: string) {
  const rows = await server.listDocuments('walletTx', { ref_id: operationId });
  return rows
    .sort((first, second) => first.created_at - second.created_at)
    .map(({ type, amount, status }) => ({ type, amount, status }));
}

export function countSubmissions(server: ServerHelpers, provider: ProviderName): number {
  return server.store.read(getOrdersKey(provider)).length;
}

/** Advances the clock, then delivers the callbacks and runs the sweeps that have become due. */
export async function advanceProviders(server: ServerHelpers, durationMs: number): Promise<void> {
  server.clock.advanceTime(durationMs);
  await deliverCallbacks(server, server.store);
  await server.runSweeps();
}

import type { walletContract } from '@ayari/domain/wallet/contract';
import type { OperationCollection } from '@ayari/domain/wallet/documents';
import { OPERATION_COLLECTION_NAMES } from '@ayari/domain/wallet/operations';
import type { Feature, Sweep } from '../core/feature';
import { runBalanceCheck, watchBalance, watchWalletTx } from './balanceChecks';
import { eraseWalletDetails } from './eraseUser';
import { checkOperation } from './operations';
import { listRechargeProducts } from './products';
import { lookUpMeter, recharge } from './recharge';
import { topUp } from './topUp';
import { createWebhookEndpoint } from './webhooks';
import { withdraw } from './withdraw';

function createOperationSweep(collection: OperationCollection): Sweep<OperationCollection> {
  return {
    collection,
    getLockKey: (operation) => operation.user_id,
    process: (server, id) => checkOperation(server, collection, id),
  };
}

export const walletFeature: Feature<keyof typeof walletContract> = {
  handlers: { topUp, withdraw, recharge, listRechargeProducts, lookUpMeter },
  endpoints: {
    paymentWebhook: createWebhookEndpoint('paymentGateway'),
    rechargeWebhook: createWebhookEndpoint('rechargeProvider'),
  },
  triggers: { watchBalance, watchWalletTx },
  sweeps: [
    ...OPERATION_COLLECTION_NAMES.map(createOperationSweep),
    { collection: 'balanceChecks', process: runBalanceCheck },
  ],
  eraseUser: eraseWalletDetails,
};

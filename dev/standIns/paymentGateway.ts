import { randomUUID } from 'node:crypto';

import type { NextStep } from '@ayari/domain/wallet/documents';

import type { Clock } from '../../functions/src/ports';
import type { PaymentGateway } from '../../functions/src/wallet/providers';
import { getBehavior } from './behaviors';
import { createOrderBook } from './providerOrders';
import { verifyWebhook } from './providerWebhooks';
import type { StandInStore } from './store';

/** `checkoutUrl` is the address of the page in paymentGatewayCheckout.ts. */
export function createPaymentGateway(
  store: StandInStore,
  clock: Clock,
  checkoutUrl: string,
): PaymentGateway {
  const { submitOrder, getStatus } = createOrderBook(store, clock, 'paymentGateway');
  return {
    createReference: () => `PAY-${randomUUID().slice(-12).toUpperCase()}`,
    verifyWebhook,
    startCharge(order) {
      const usesCheckout =
        getBehavior(store, 'paymentGateway') === 'checkout' || !order.customer.phone;
      const nextStep: NextStep = usesCheckout
        ? { type: 'checkout', url: `${checkoutUrl}?reference=${order.reference}` }
        : { type: 'phone_prompt' };
      return submitOrder(order, { nextStep });
    },
    getChargeStatus: getStatus,
    startPayout: (order) => submitOrder(order),
    getPayoutStatus: getStatus,
  };
}

import type { Clock, Ports } from '../../functions/src/ports';
import { createPaymentGateway } from './paymentGateway';
import { createPushNotifier } from './pushNotifier';
import { createRechargeProvider } from './rechargeProvider';
import { createSmsSender } from './smsSender';
import type { StandInStore } from './store';

/** Only the dev entry serves a checkout page, so only it passes `checkoutUrl`. */
export function createStandIns(
  store: StandInStore,
  clock: Clock,
  checkoutUrl = 'https://checkout.invalid/',
): Ports {
  return {
    clock,
    smsSender: createSmsSender(store),
    pushNotifier: createPushNotifier(store),
    paymentGateway: createPaymentGateway(store, clock, checkoutUrl),
    rechargeProvider: createRechargeProvider(store, clock),
  };
}

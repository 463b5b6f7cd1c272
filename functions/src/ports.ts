import type { PushNotifier } from '@ayari/domain/notices/pushNotifier';
import type { PaymentGateway, RechargeProvider } from './wallet/providers';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface SmsSender {
  /** Sends `text` to an E.164 number, and rejects if the provider did not accept it. */
  send(phone: string, text: string): Promise<void>;
}

/** The outside services. A callable whose port is absent refuses with `provider_unavailable`. */
export interface Ports {
  clock: Clock;
  smsSender?: SmsSender;
  pushNotifier?: Pick<PushNotifier, 'notify'>;
  paymentGateway?: PaymentGateway;
  rechargeProvider?: RechargeProvider;
}

import type { Currency } from '@ayari/domain/money/currencies';
import type { CountryCode } from '@ayari/domain/places/countries';
import type { NextStep, RechargeKind } from '@ayari/domain/wallet/documents';

/** A decimal string in the major unit, such as "19000" or "12.50". Never kobo or cents. */
export type DecimalAmount = string;

export type ProviderStatus =
  | { state: 'pending'; nextStep?: NextStep }
  /** `amount` and `currency` are what the provider moved, which can differ from the order. */
  | { state: 'succeeded'; amount: DecimalAmount; currency: string; tokens?: string[] }
  /** The provider states that it moved no money. */
  | { state: 'failed' }
  /** The provider undid a success. */
  | { state: 'reversed' }
  /** The provider states that it has no record of the reference. */
  | { state: 'not_found' };

export interface Order {
  reference: string;
  amount: DecimalAmount;
  currency: Currency;
}

export interface Customer {
  /** The Firebase Auth uid, through which an adapter can look up or derive an email address. */
  id: string;
  name: string;
  /** The verified number in E.164. Without one, a gateway must use its checkout page. */
  phone: string | null;
  country: CountryCode;
}

export interface WebhookRequest {
  headers: Record<string, string | string[] | undefined>;
  rawBody: Buffer;
}

/** Every method rejects on a timeout or an unrecognized reply, which leaves the outcome unknown. */
export interface Provider {
  /** Returns a new, unique reference in the provider's format, without any I/O. */
  createReference(): string;
  /** Returns the references that an authentic request mentions, or `null` if it is not authentic. */
  verifyWebhook(request: WebhookRequest): string[] | null;
}

export interface PaymentGateway extends Provider {
  startCharge(order: Order & { customer: Customer }): Promise<ProviderStatus>;
  getChargeStatus(reference: string): Promise<ProviderStatus>;
  /** Sends mobile money to `phone`. */
  startPayout(order: Order & { customer: Customer; phone: string }): Promise<ProviderStatus>;
  getPayoutStatus(reference: string): Promise<ProviderStatus>;
}

export interface ProviderProduct {
  code: string;
  name: string;
  kind: RechargeKind;
  currency: string;
  amounts:
    | { type: 'range'; min: DecimalAmount; max: DecimalAmount }
    | { type: 'fixed'; values: DecimalAmount[] };
}

export interface RechargeProvider extends Provider {
  listProducts(country: CountryCode): Promise<ProviderProduct[]>;
  /** Resolves with `null` if the utility has no such meter. */
  findMeter(productCode: string, meterNumber: string): Promise<{ customerName: string } | null>;
  /** `target` is a phone number in E.164, or a meter number. */
  startRecharge(
    order: Order & { kind: RechargeKind; productCode: string; target: string },
  ): Promise<ProviderStatus>;
  getRechargeStatus(reference: string): Promise<ProviderStatus>;
}

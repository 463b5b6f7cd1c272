import type { Currency } from '@ayari/domain/money/currencies';
import type { CountryCode } from '@ayari/domain/places/countries';
import { describe, expect, test } from 'vitest';

import type {
  Customer,
  DecimalAmount,
  Order,
  PaymentGateway,
  Provider,
  ProviderStatus,
  RechargeProvider,
  WebhookRequest,
} from '../../functions/src/wallet/providers';

/** Connects an adapter to its provider's sandbox. */
export interface AdapterHarness<Adapter extends Provider> {
  adapter: Adapter;
  money: { amount: DecimalAmount; currency: Currency };
  /** Makes the next order end in `state`. */
  prepareOutcome(state: 'succeeded' | 'failed'): void | Promise<void>;
  /** Resolves once the order has its final status. */
  completeOrder(reference: string): void | Promise<void>;
  /** An authentic webhook request that mentions `reference`. */
  createWebhook(reference: string): WebhookRequest;
}

interface OrderMethods {
  submitOrder(order: Order): Promise<ProviderStatus>;
  getStatus(reference: string): Promise<ProviderStatus>;
}

function describeOrders(
  name: string,
  createHarness: () => AdapterHarness<Provider> & OrderMethods,
) {
  async function runOrder(state: 'succeeded' | 'failed') {
    const harness = createHarness();
    const reference = harness.adapter.createReference();
    await harness.prepareOutcome(state);
    // A rejected submission is allowed: its outcome must then be available from the status.
    await Promise.allSettled([harness.submitOrder({ ...harness.money, reference })]);
    await harness.completeOrder(reference);
    return { ...harness, reference, status: await harness.getStatus(reference) };
  }

  describe(name, () => {
    test('reports a success with its amount in the major unit', async () => {
      const { status, money } = await runOrder('succeeded');
      expect(status).toMatchObject({ state: 'succeeded', currency: money.currency });
      expect('amount' in status && Number(status.amount)).toBe(Number(money.amount));
    });

    test('gives the same status when asked again', async () => {
      const { status, getStatus, reference } = await runOrder('succeeded');
      expect(await getStatus(reference)).toEqual(status);
    });

    test('reports a definite failure', async () => {
      expect((await runOrder('failed')).status).toEqual({ state: 'failed' });
    });

    test('reports a reference that was never submitted as not found', async () => {
      const { adapter, getStatus } = createHarness();
      expect(await getStatus(adapter.createReference())).toEqual({ state: 'not_found' });
    });
  });
  return runOrder;
}

function describeProvider(createHarness: () => AdapterHarness<Provider>) {
  test('creates unique references', () => {
    const { adapter } = createHarness();
    expect(new Set(Array.from({ length: 1000 }, () => adapter.createReference())).size).toBe(1000);
  });

  test('reads the reference of an authentic webhook', () => {
    const { adapter, createWebhook } = createHarness();
    const reference = adapter.createReference();
    expect(adapter.verifyWebhook(createWebhook(reference))).toEqual([reference]);
  });

  test('rejects a webhook without its credentials', () => {
    const { adapter, createWebhook } = createHarness();
    expect(
      adapter.verifyWebhook({ ...createWebhook(adapter.createReference()), headers: {} }),
    ).toBeNull();
  });
}

/** The tests that every PaymentGateway must pass. */
export function describePaymentGateway(
  createHarness: () => AdapterHarness<PaymentGateway>,
  customer: Customer & { phone: string },
) {
  describeProvider(createHarness);
  describeOrders('charge', () => {
    const { adapter, ...harness } = createHarness();
    return {
      ...harness,
      adapter,
      submitOrder: (order) => adapter.startCharge({ ...order, customer }),
      getStatus: (reference) => adapter.getChargeStatus(reference),
    };
  });
  describeOrders('payout', () => {
    const { adapter, ...harness } = createHarness();
    return {
      ...harness,
      adapter,
      submitOrder: (order) => adapter.startPayout({ ...order, customer, phone: customer.phone }),
      getStatus: (reference) => adapter.getPayoutStatus(reference),
    };
  });
}

interface SandboxUtility {
  country: CountryCode;
  productCode: string;
  knownMeter: string;
  unknownMeter: string;
}

/** The tests that every RechargeProvider must pass. */
export function describeRechargeProvider(
  createHarness: () => AdapterHarness<RechargeProvider>,
  { country, productCode, knownMeter, unknownMeter }: SandboxUtility,
) {
  describeProvider(createHarness);
  const runOrder = describeOrders('recharge', () => {
    const { adapter, ...harness } = createHarness();
    return {
      ...harness,
      adapter,
      submitOrder: (order) =>
        adapter.startRecharge({ ...order, kind: 'electricity', productCode, target: knownMeter }),
      getStatus: (reference) => adapter.getRechargeStatus(reference),
    };
  });

  test('includes the tokens in the status, as text', async () => {
    expect((await runOrder('succeeded')).status).toMatchObject({
      tokens: expect.arrayContaining([expect.stringMatching(/^\d{20}$/)]),
    });
  });

  test('lists the utility', async () => {
    expect(await createHarness().adapter.listProducts(country)).toContainEqual(
      expect.objectContaining({ code: productCode, kind: 'electricity' }),
    );
  });

  test('names the customer of a known meter', async () => {
    expect(await createHarness().adapter.findMeter(productCode, knownMeter)).toEqual({
      customerName: expect.stringMatching(/\S/),
    });
  });

  test('finds no customer for an unknown meter', async () => {
    expect(await createHarness().adapter.findMeter(productCode, unknownMeter)).toBeNull();
  });
}

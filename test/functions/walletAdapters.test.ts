import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { setBehavior } from '../../dev/standIns/behaviors';
import { createMovableClock } from '../../dev/standIns/clock';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { PROVIDER_DELAY_MS } from '../../dev/standIns/providerOrders';
import { createWebhookRequest } from '../../dev/standIns/providerWebhooks';
import { createMemoryStore } from '../../dev/standIns/store';
import { callProvider, PROVIDER_TIMEOUT_MS } from '../../functions/src/wallet/callProvider';
import { describePaymentGateway, describeRechargeProvider } from '../support/providerContracts';

function createHarness(name, successBehavior) {
  const store = createMemoryStore();
  const clock = createMovableClock(store);
  return {
    adapter: createStandIns(store, clock)[name],
    money: { amount: '1500', currency: 'NGN' },
    prepareOutcome: (state) =>
      setBehavior(store, name, state === 'failed' ? 'fail' : successBehavior),
    completeOrder: () => clock.advanceTime(PROVIDER_DELAY_MS),
    createWebhook: createWebhookRequest,
  };
}

const SUCCESS_BEHAVIORS = ['succeed', 'time_out_after_delivery', 'never_call_back'];

describe.each(SUCCESS_BEHAVIORS)('the local PaymentGateway, set to %s', (behavior) => {
  describePaymentGateway(() => createHarness('paymentGateway', behavior), {
    id: 'customer',
    name: 'Amina Bello',
    phone: '+2348031234567',
    country: 'NG',
  });
});

describe.each(SUCCESS_BEHAVIORS)('the local RechargeProvider, set to %s', (behavior) => {
  describeRechargeProvider(() => createHarness('rechargeProvider', behavior), {
    country: 'NG',
    productCode: 'ng-ikeja-electric',
    knownMeter: '45012345670',
    unknownMeter: '45012340000',
  });
});

test('a provider that never answers has an unknown outcome after the timeout', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const result = callProvider(() => new Promise(() => undefined));
  await vi.advanceTimersByTimeAsync(PROVIDER_TIMEOUT_MS);
  expect(await result).toBeUndefined();
});

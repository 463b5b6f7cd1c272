import { randomInt, randomUUID } from 'node:crypto';

import type { Clock } from '../../functions/src/ports';
import type { RechargeProvider } from '../../functions/src/wallet/providers';
import { createOrderBook } from './providerOrders';
import { verifyWebhook } from './providerWebhooks';
import { listLocalProducts } from './rechargeProviderProducts';
import type { StandInStore } from './store';

const TOKEN_DIGIT_COUNT = 20;
const CUSTOMER_NAMES = ['Folake Adebayo', 'Joseph Otieno', 'Mariama Sow'];

/** A meter exists if its number has 11 or 13 digits and does not end in 0000. */
function findMeter(meterNumber: string) {
  const exists = [11, 13].includes(meterNumber.length) && !meterNumber.endsWith('0000');
  const customerName = CUSTOMER_NAMES[Number(meterNumber.slice(-1)) % CUSTOMER_NAMES.length];
  return exists && customerName ? { customerName } : null;
}

/** A meter that ends in 333 gets three tokens, as a real one does after a key change. */
function createTokens(meterNumber: string): string[] {
  const createToken = () => Array.from({ length: TOKEN_DIGIT_COUNT }, () => randomInt(10)).join('');
  return Array.from({ length: meterNumber.endsWith('333') ? 3 : 1 }, createToken);
}

export function createRechargeProvider(store: StandInStore, clock: Clock): RechargeProvider {
  const { submitOrder, getStatus } = createOrderBook(store, clock, 'rechargeProvider');
  return {
    createReference: () => `RCH-${randomUUID().slice(-12).toUpperCase()}`,
    verifyWebhook,
    listProducts: (country) => Promise.resolve(listLocalProducts(country)),
    findMeter: (_productCode, meterNumber) => Promise.resolve(findMeter(meterNumber)),
    startRecharge: (order) =>
      submitOrder(order, {
        tokens: order.kind === 'electricity' ? createTokens(order.target) : [],
      }),
    getRechargeStatus: getStatus,
  };
}

import { getCountryCurrency } from '@ayari/domain/money/currencies';
import { listAmountPresets } from '@ayari/domain/money/roundAmounts';
import { DAY_MS } from '@ayari/domain/time/durations';

import type { Seeder } from './seeder';

/** Before every sample trip, so that each history starts with its top-up. */
const TOP_UP_AGE_MS = 60 * DAY_MS;
/** ₦300,000 or KSh 30,000: enough for the sample trips, and for several more. */
const TOP_UP_PRESET_MULTIPLE = 30;

export const seedWallets: Seeder = async (server, users) => {
  server.clock.advanceTime(-TOP_UP_AGE_MS);
  for (const user of Object.values(users)) {
    const currency = getCountryCurrency(user.country);
    const amount = Math.max(...listAmountPresets(currency)) * TOP_UP_PRESET_MULTIPLE;
    await server.call(user.id, 'topUp', { amount, currency });
  }

  server.clock.advanceTime(DAY_MS);
  const { amina, tunde, wanjiku } = users;
  const nigeria = { country: 'NG', currency: 'NGN' } as const;
  await server.call(amina.id, 'recharge', {
    ...nigeria,
    kind: 'airtime',
    provider_code: 'ng-mtn',
    target: amina.phone,
    amount: 1000,
  });
  await server.call(amina.id, 'recharge', {
    ...nigeria,
    kind: 'electricity',
    provider_code: 'ng-ikeja-electric',
    target: '45012345678',
    amount: 10_000,
  });
  await server.call(wanjiku.id, 'recharge', {
    country: 'KE',
    currency: 'KES',
    kind: 'electricity',
    provider_code: 'ke-kenya-power',
    target: '37198765431',
    amount: 500,
  });
  await server.call(tunde.id, 'withdraw', { amount: 25_000, currency: 'NGN' });
};

import { LIMITS } from '@ayari/domain/limits';

import type { ServerHelpers } from '../../test/support/serverHelpers';

const LONG_FIRST_NAMES = 'Oluwadamilolaoluwa Chukwuemeka-Nwachukwu';
const LARGE_BALANCE = 25_000_000;

/** Gives the Nigerian samples long names, large balances and the highest prices. */
export async function applyExtremeValues(server: ServerHelpers): Promise<void> {
  const currency = 'NGN';
  for (const { id, display_name } of await server.listDocuments('users', { country: 'NG' })) {
    const longName = `${LONG_FIRST_NAMES} ${display_name}`;
    await server.updateDocument('users', id, { display_name: longName });
    await server.fundWallet(id, LARGE_BALANCE, currency);
  }
  for (const { id } of await server.listDocuments('rides', { currency })) {
    await server.updateDocument('rides', id, { price_per_seat: LIMITS.seatPrice });
  }
  for (const { id } of await server.listDocuments('cars', { currency })) {
    await server.updateDocument('cars', id, { daily_rate: LIMITS.dailyRate });
  }
}

import { Refusal } from '@ayari/domain/errors';
import type { Transaction } from '../core/transaction';
import { loadRental } from './deadlines';
import { abortRental, releaseRent } from './transitions';

/**
 * A moderator's decision on the held rent. Refuses with `invalid_state` unless the rental is active
 * and has been overdue.
 */
export async function resolveOverdueRental(
  tx: Transaction,
  rentalId: string,
  decision: 'refund' | 'release',
): Promise<void> {
  const rental = await loadRental(tx, rentalId);
  if (rental.status !== 'active' || rental.overdue_step === null)
    throw new Refusal('invalid_state');
  if (decision === 'refund') await abortRental(tx, rental, 'moderation', 'refund');
  else await releaseRent(tx, rental);
}

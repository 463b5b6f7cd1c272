import { isActive } from '@ayari/domain/accounts/profiles';
import { Refusal } from '@ayari/domain/errors';
import { findDateRefusal, hasOverlap } from '@ayari/domain/rentals/dates';
import type { Rental } from '@ayari/domain/rentals/documents';
import { isOverdue } from '@ayari/domain/rentals/lifecycle';
import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import { requireNotBlocked } from '../core/blocks';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { getBalance } from '../ledger';
import { loadRentalForAction } from './access';
import { notifyParty } from './notices';
import { listRentalEntries, saveRental } from './storage';
import { approveRental, declineRental } from './transitions';

async function requireNotOverdue(tx: Transaction, carId: string): Promise<void> {
  const entries = await listRentalEntries(tx, carId);
  for (const { id } of entries.filter(({ status }) => status === 'active')) {
    if (isOverdue(await tx.get('rentals', id), tx.nowMs)) throw new Refusal('car_overdue');
  }
}

/** A suspension, a block or a change to the car's calendar can follow the request. */
async function requireApprovable(tx: Transaction, request: Rental): Promise<void> {
  if (!isActive(await tx.get('users', request.borrower_id))) throw new Refusal('unavailable');
  await requireNotBlocked(tx, request.owner_id, request.borrower_id);
  await requireNotOverdue(tx, request.car_id);
  const refusal = findDateRefusal(await tx.get('cars', request.car_id), request, tx.nowMs);
  if (refusal) throw refusal;
}

async function declineOverlappingRequests(tx: Transaction, approved: Rental): Promise<void> {
  for (const entry of await listRentalEntries(tx, approved.car_id)) {
    if (entry.status !== 'requested' || !hasOverlap(entry, approved)) continue;
    await declineRental(tx, await tx.get('rentals', entry.id), 'dates_taken');
  }
}

async function approveRequest(tx: Transaction, request: Rental): Promise<object | Refusal> {
  await requireApprovable(tx, request);
  const balance = await getBalance(tx, request.borrower_id, request.currency);
  if (getAvailableAmount(balance) >= request.amount) {
    await approveRental(tx, request);
    await declineOverlappingRequests(tx, request);
    return {};
  }
  if (!request.awaits_funds) {
    await saveRental(tx, { ...request, awaits_funds: true });
    await notifyParty(tx, request, 'borrower', 'rental_funds_needed');
  }
  // Returned, so that the notice is committed. It has no amount: the balance is private.
  return new Refusal('insufficient_funds', { payer: 'borrower' });
}

export const respondRental: Handler<'respondRental'> = async (tx, owner, input) => {
  const request = await loadRentalForAction(tx, owner.id, input.rental_id, 'respond');
  if (input.response === 'approve') return approveRequest(tx, request);
  await declineRental(tx, request, 'owner');
  return {};
};

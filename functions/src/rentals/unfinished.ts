import { RENTAL_ROLES } from '@ayari/domain/rentals/documents';
import type { Transaction } from '../core/transaction';
import { queryLiveRentals } from './queries';

/** True while `uid` is a party to a requested, approved or active rental. */
export function hasUnfinishedRentals(tx: Transaction, uid: string): Promise<boolean> {
  return tx.hasMatch(RENTAL_ROLES.map((role) => queryLiveRentals(tx.server, role, uid)));
}

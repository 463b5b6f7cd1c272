import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { toPersonSummary } from '@ayari/domain/accounts/profiles';
import { canTransition } from '@ayari/domain/lifecycle';
import { RENTAL_ROLES } from '@ayari/domain/rentals/documents';
import { RENTAL_LIFECYCLE } from '@ayari/domain/rentals/lifecycle';
import { deleteWhere, scanDocuments, updateMatches } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';
import { getUsage } from '../core/usage';
import { loadRental } from './deadlines';
import { queryLiveRentals, queryRentals } from './queries';
import { refreshCar } from './storage';
import { abortRental } from './transitions';

/** Brings the owner summary and `is_listed` of each car of `uid` into line with the stored user. */
export function refreshCars(server: Server, uid: string): Promise<void> {
  return runTransaction(server, async (tx) => {
    const { holdings } = await getUsage(tx, uid);
    for (const carId of holdings.cars) await refreshCar(tx, carId);
  });
}

async function replaceSummaries(
  server: Server,
  buildQuery: typeof queryRentals,
  person: PersonSummary,
) {
  for (const role of RENTAL_ROLES) {
    await updateMatches(buildQuery(server, role, person.id), { [role]: person });
  }
}

/** Closed rentals keep their summary, so that the cost does not grow with the person's history. */
export async function refreshPerson(server: Server, person: PersonSummary): Promise<void> {
  await refreshCars(server, person.id);
  await replaceSummaries(server, queryLiveRentals, person);
}

async function cancelBeforeHandover(tx: Transaction, rentalId: string): Promise<void> {
  const rental = await loadRental(tx, rentalId);
  if (!canTransition(RENTAL_LIFECYCLE.cancel, rental.status, 'system')) return;
  await abortRental(tx, rental, 'moderation');
}

/** An active rental continues, because the car is already with the borrower. */
export async function suspendUser(server: Server, uid: string): Promise<void> {
  await refreshCars(server, uid);
  for (const role of RENTAL_ROLES) {
    for await (const { id } of scanDocuments(queryLiveRentals(server, role, uid))) {
      await runTransaction(server, (tx) => cancelBeforeHandover(tx, id));
    }
  }
}

/** Rentals stay as the other party's history, without the name and photo of `uid`. */
export async function eraseUser(server: Server, uid: string): Promise<void> {
  const tombstone = await runTransaction(server, (tx) => tx.get('users', uid));
  await replaceSummaries(server, queryRentals, toPersonSummary(tombstone));
  await deleteWhere(server.db, 'cars', 'owner_id', uid);
  await deleteWhere(server.db, 'carRecords', 'owner_id', uid);
}

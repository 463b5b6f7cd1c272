import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { toPersonSummary } from '@ayari/domain/accounts/profiles';
import { deleteWhere, updateMatches } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';
import { queryBookings, queryLiveBookings, queryLiveRides } from './queries';

/** Closed trips keep their summary, so that the cost does not grow with the person's history. */
export async function refreshPerson(server: Server, person: PersonSummary): Promise<void> {
  await updateMatches(queryLiveRides(server, person.id), { driver: person });
  for (const role of ['driver', 'passenger'] as const) {
    const query = queryLiveBookings(server, role, person.id);
    await updateMatches(query, { [role]: person });
  }
}

/** Bookings stay as the other party's history, without the name and photo of `uid`. */
export async function eraseUser(server: Server, uid: string): Promise<void> {
  const tombstone = await runTransaction(server, (tx) => tx.get('users', uid));
  const person = toPersonSummary(tombstone);
  for (const role of ['driver', 'passenger'] as const) {
    await updateMatches(queryBookings(server, role, uid), { [role]: person });
    await deleteWhere(server.db, 'tripCards', `${role}_id`, uid);
  }
  await deleteWhere(server.db, 'rides', 'driver_id', uid);
  await deleteWhere(server.db, 'rideManifests', 'driver_id', uid);
}

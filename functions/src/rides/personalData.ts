import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { toPersonSummary } from '@ayari/domain/accounts/profiles';
import type { CollectionName } from '@ayari/domain/collections';
import type { Query } from 'firebase-admin/firestore';
import { deleteWhere, scanPages } from '../core/collections';
import type { Server } from '../core/server';
import { runTransaction } from '../core/transaction';
import { queryBookings, queryLiveBookings, queryLiveRides } from './queries';

async function updateMatches(
  { db }: Server,
  name: CollectionName,
  query: Query<{ id: string }>,
  fields: Record<string, PersonSummary>,
): Promise<void> {
  for await (const page of scanPages(query)) {
    await Promise.all(page.map(({ id }) => db.collection(name).doc(id).update(fields)));
  }
}

/** Closed trips keep their summary, so that the cost does not grow with the person's history. */
export async function refreshPerson(server: Server, person: PersonSummary): Promise<void> {
  await updateMatches(server, 'rides', queryLiveRides(server, person.id), { driver: person });
  for (const role of ['driver', 'passenger'] as const) {
    const query = queryLiveBookings(server, role, person.id);
    await updateMatches(server, 'bookings', query, { [role]: person });
  }
}

/** Bookings stay as the other party's history, without the name and photo of `uid`. */
export async function eraseUser(server: Server, uid: string): Promise<void> {
  const tombstone = await runTransaction(server, (tx) => tx.get('users', uid));
  const person = toPersonSummary(tombstone);
  for (const role of ['driver', 'passenger'] as const) {
    await updateMatches(server, 'bookings', queryBookings(server, role, uid), { [role]: person });
    await deleteWhere(server.db, 'tripCards', `${role}_id`, uid);
  }
  await deleteWhere(server.db, 'rides', 'driver_id', uid);
  await deleteWhere(server.db, 'rideManifests', 'driver_id', uid);
}

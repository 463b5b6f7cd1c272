import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { deleteWhere, getCollection, updateMatches } from '../core/collections';
import type { Server } from '../core/server';

async function setAuthorName(server: Server, uid: string, name: string | null): Promise<void> {
  // Matching only outdated copies makes this one read when the name is unchanged.
  const outdated = getCollection(server.db, 'ratings')
    .where('from_user', '==', uid)
    .where('from_name', '!=', name)
    .orderBy('from_name');
  await updateMatches(outdated, { from_name: name });
}

export function refreshAuthor(server: Server, person: PersonSummary): Promise<void> {
  return setAuthorName(server, person.id, person.display_name);
}

/** The ratings that `uid` gave are part of other people's standing, so they stay, unnamed. */
export async function eraseUserRatings(server: Server, uid: string): Promise<void> {
  await setAuthorName(server, uid, null);
  await deleteWhere(server.db, 'ratings', 'to_user', uid);
}

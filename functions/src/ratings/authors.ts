import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { deleteWhere, getCollection, scanPages } from '../core/collections';
import type { Server } from '../core/server';

async function setAuthorName(server: Server, uid: string, name: string | null): Promise<void> {
  const ratings = getCollection(server.db, 'ratings');
  // Matching only outdated copies makes this one read when the name is unchanged.
  const outdated = ratings
    .where('from_user', '==', uid)
    .where('from_name', '!=', name)
    .orderBy('from_name');
  for await (const page of scanPages(outdated)) {
    await Promise.all(page.map(({ id }) => ratings.doc(id).update({ from_name: name })));
  }
}

export function refreshAuthor(server: Server, person: PersonSummary): Promise<void> {
  return setAuthorName(server, person.id, person.display_name);
}

/** The ratings that `uid` gave are part of other people's standing, so they stay, unnamed. */
export async function eraseUserRatings(server: Server, uid: string): Promise<void> {
  await setAuthorName(server, uid, null);
  await deleteWhere(server.db, 'ratings', 'to_user', uid);
}

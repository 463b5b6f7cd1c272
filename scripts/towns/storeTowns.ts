import type { Town } from '@ayari/domain/towns/towns';
import type { Firestore } from 'firebase-admin/firestore';

/** Writes the `towns` collection, in which moderators look up the town ids of other documents. */
export async function storeTowns(db: Firestore, towns: readonly Town[]): Promise<void> {
  const writer = db.bulkWriter();
  const writes = towns.map((town) => writer.set(db.collection('towns').doc(town.id), town));
  await Promise.all([...writes, writer.close()]);
}

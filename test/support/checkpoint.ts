import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** Stored fields by path. `undefined` is a document that does not exist. */
export type StoredDocuments = Map<string, DocumentData | undefined>;

export async function readDocuments(db: Firestore, paths: string[]): Promise<StoredDocuments> {
  if (paths.length === 0) return new Map();
  const snapshots = await db.getAll(...[...new Set(paths)].map((path) => db.doc(path)));
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/**
 * Lets many tests share one costly set-up. It empties the project's `writtenPaths`, which from then
 * on holds the documents that differ from the checkpoint.
 */
export async function createCheckpoint(db: Firestore, writtenPaths: string[]) {
  const documents = await readDocuments(db, writtenPaths.splice(0));

  async function restoreDocuments(): Promise<void> {
    if (writtenPaths.length === 0) return;
    const batch = db.batch();
    for (const path of new Set(writtenPaths)) {
      const fields = documents.get(path);
      if (fields) batch.set(db.doc(path), fields);
      else batch.delete(db.doc(path));
    }
    await batch.commit();
    writtenPaths.length = 0;
  }

  return { documents, restoreDocuments };
}

import type { Notice } from '@ayari/domain/notices/documents';
import { doc, orderBy, query, where, writeBatch, type Firestore } from 'firebase/firestore';
import { getCollection, type QueryBuilder } from './references';

export const buildNoticesQuery: QueryBuilder<string, Notice> = (db, uid) =>
  query(getCollection(db, 'notices'), where('user_id', '==', uid), orderBy('created_at', 'desc'));

export function markNoticesRead(db: Firestore, noticeIds: string[]): Promise<void> {
  const batch = writeBatch(db);
  for (const id of noticeIds) batch.update(doc(db, 'notices', id), { is_read: true });
  return batch.commit();
}

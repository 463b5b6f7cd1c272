import type { CollectionName } from '@ayari/domain/collections';
import { getCollection, scanDocuments, updateMatches } from '../core/collections';
import type { Server } from '../core/server';

/** Removes phone numbers, meters, names and tokens. Amounts stay, so that the ledger adds up. */
export async function eraseWalletDetails({ db }: Server, uid: string): Promise<void> {
  const queryOwned = <Name extends CollectionName>(name: Name) =>
    getCollection(db, name).where('user_id', '==', uid);

  await updateMatches(queryOwned('recharges'), { target: '', customer_name: null, token: null });
  await updateMatches(queryOwned('withdrawals'), { target: '' });
  for await (const { id, subject } of scanDocuments(queryOwned('walletTx'))) {
    if ('target' in subject)
      await db.collection('walletTx').doc(id).update({ 'subject.target': '' });
  }
}

import type { CollectionName } from '@ayari/domain/collections';
import { getCollection, scanDocuments } from '../core/collections';
import type { Server } from '../core/server';

/** Removes phone numbers, meters, names and tokens. Amounts stay, so that the ledger adds up. */
export async function eraseWalletDetails({ db }: Server, uid: string): Promise<void> {
  const scanOwned = <Name extends CollectionName>(name: Name) =>
    scanDocuments(getCollection(db, name).where('user_id', '==', uid));

  for await (const { id } of scanOwned('recharges')) {
    await db
      .collection('recharges')
      .doc(id)
      .update({ target: '', customer_name: null, token: null });
  }
  for await (const { id } of scanOwned('withdrawals')) {
    await db.collection('withdrawals').doc(id).update({ target: '' });
  }
  for await (const { id, subject } of scanOwned('walletTx')) {
    if ('target' in subject)
      await db.collection('walletTx').doc(id).update({ 'subject.target': '' });
  }
}

import type { Transaction } from '../core/transaction';
import { hashText } from './hashText';

/** The uid of the account that `phone` opens. Only a verified code creates a link. */
export async function findLinkedUid(tx: Transaction, phone: string): Promise<string | undefined> {
  return (await tx.find('phoneLinks', hashText(phone)))?.user_id;
}

export function linkPhone(tx: Transaction, uid: string, phone: string): void {
  tx.set('phoneLinks', { id: hashText(phone), user_id: uid });
}

export function unlinkPhone(tx: Transaction, phone: string): void {
  tx.delete('phoneLinks', hashText(phone));
}

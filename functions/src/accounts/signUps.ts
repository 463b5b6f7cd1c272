import type { Transaction } from '../core/transaction';
import { deleteAuthUser } from './deleteAuthUser';
import { linkPhone, unlinkPhone } from './phoneLinks';

/** Opens an account for a verified number, and returns its uid. */
export function createSignUp(tx: Transaction, phone: string): string {
  const uid = tx.createId('users');
  linkPhone(tx, uid, phone);
  tx.set('signUps', { id: uid, verified_phone: phone });
  return uid;
}

/** Deletes an account that has no profile. */
export async function deleteSignUp(tx: Transaction, uid: string): Promise<void> {
  const signUp = await tx.find('signUps', uid);
  if (signUp) unlinkPhone(tx, signUp.verified_phone);
  tx.delete('signUps', uid);
  tx.afterCommit(() => deleteAuthUser(tx.server, uid));
}

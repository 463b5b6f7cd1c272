import { PHONE_REPLACED_SMS } from '@ayari/domain/accounts/smsTexts';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';
import { deleteAuthUser } from './deleteAuthUser';
import { findLinkedUid, linkPhone, unlinkPhone } from './phoneLinks';
import { consumeCode } from './signInCodes';

/** A sign-up that never saved a profile owns nothing, so it does not keep its number. */
async function discardSignUp(tx: Transaction, uid: string): Promise<void> {
  if (await tx.find('users', uid)) throw new Refusal('phone_taken');
  tx.delete('signUps', uid);
  tx.afterCommit(() => deleteAuthUser(tx.server, uid));
}

/** Makes `phone` the number that signs in to the actor's account and receives its payouts. */
export const verifyPhone: Handler<'verifyPhone'> = async (tx, actor, { phone, code }) => {
  // The code comes first, so that only a number's owner learns that it has an account.
  const refusal = await consumeCode(tx, phone, code);
  if (refusal) return refusal;

  const linkedUid = await findLinkedUid(tx, phone);
  if (linkedUid && linkedUid !== actor.id) await discardSignUp(tx, linkedUid);

  const previousPhone = actor.verified_phone;
  if (previousPhone && previousPhone !== phone) {
    unlinkPhone(tx, previousPhone);
    tx.afterCommit(async () =>
      tx.server.ports.smsSender?.send(previousPhone, PHONE_REPLACED_SMS[actor.language]),
    );
  }
  linkPhone(tx, actor.id, phone);
  saveUser(tx, { ...actor, phone, verified_phone: phone });
  return {};
};

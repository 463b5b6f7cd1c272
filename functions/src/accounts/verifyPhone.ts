import { PHONE_REPLACED_SMS } from '@ayari/domain/accounts/smsTexts';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import { saveUser } from '../core/users';
import { findLinkedUid, linkPhone, unlinkPhone } from './phoneLinks';
import { consumeCode } from './signInCodes';
import { deleteSignUp } from './signUps';

/** Makes `phone` the number that signs in to the actor's account and receives its payouts. */
export const verifyPhone: Handler<'verifyPhone'> = async (tx, actor, { phone, code }) => {
  // The code comes first, so that only a number's owner learns that it has an account.
  const refusal = await consumeCode(tx, phone, code);
  if (refusal) return refusal;

  const linkedUid = await findLinkedUid(tx, phone);
  if (linkedUid && linkedUid !== actor.id) {
    if (await tx.find('users', linkedUid)) throw new Refusal('phone_taken');
    // A sign-up that never saved a profile owns nothing, so it does not keep the number.
    await deleteSignUp(tx, linkedUid);
  }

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

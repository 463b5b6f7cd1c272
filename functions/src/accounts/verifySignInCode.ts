import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import { runTransaction, type Transaction } from '../core/transaction';
import { findLinkedUid } from './phoneLinks';
import { consumeCode } from './signInCodes';
import { createSignUp } from './signUps';

async function resolveUid(tx: Transaction, phone: string): Promise<string> {
  const uid = await findLinkedUid(tx, phone);
  if (!uid) return createSignUp(tx, phone);
  // A link outlives its account only if the account was suspended when it was deleted.
  if ((await tx.find('users', uid))?.deleted_at) throw new Refusal('phone_suspended');
  return uid;
}

export const verifySignInCode: Handler<'verifySignInCode'> = async (
  server,
  _caller,
  { phone, code },
) => {
  const result = await runTransaction(server, async (tx) => {
    const refusal = await consumeCode(tx, phone, code);
    return refusal ?? resolveUid(tx, phone);
  });
  if (result instanceof Refusal) throw result;
  return { token: await server.auth.createCustomToken(result) };
};

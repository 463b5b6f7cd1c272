import type { User } from '@ayari/domain/accounts/documents';
import { getGenderRefusal } from '@ayari/domain/accounts/genderChange';
import type { ParsedInput } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { getUsage } from '../core/usage';
import { requireActiveUser, saveUser } from '../core/users';
import { replacePhotos } from '../photos/attachments';

type ProfileFields = ParsedInput<'saveProfile'>;

async function createUser(tx: Transaction, uid: string, fields: ProfileFields): Promise<void> {
  const signUp = await tx.find('signUps', uid);
  if (signUp) tx.delete('signUps', uid);
  saveUser(tx, {
    ...fields,
    id: uid,
    verified_phone: signUp?.verified_phone ?? null,
    rating_avg: 0,
    rating_count: 0,
    trips_completed: 0,
    trips_cancelled: 0,
    sms_notices: true,
    status: 'active',
    suspension_reason: '',
    created_at: tx.nowMs,
    deleted_at: null,
  });
}

async function updateUser(tx: Transaction, user: User, fields: ProfileFields): Promise<void> {
  const refusalCode = getGenderRefusal(user.gender, fields.gender, await getUsage(tx, user.id));
  if (refusalCode) throw new Refusal(refusalCode);
  saveUser(tx, { ...user, ...fields });
}

export const saveProfile: Handler<'saveProfile'> = async (tx, uid, fields) => {
  const user = await tx.find('users', uid);
  if (user) await updateUser(tx, requireActiveUser(user), fields);
  else await createUser(tx, uid, fields);
  await replacePhotos(tx, uid, `users/${uid}`, [user?.photo_url ?? null], [fields.photo_url]);
  return {};
};

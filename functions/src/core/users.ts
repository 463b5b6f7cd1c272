import type { User } from '@ayari/domain/accounts/documents';
import { isActive, toProfile } from '@ayari/domain/accounts/profiles';
import { Refusal } from '@ayari/domain/errors';
import type { Transaction } from './transaction';

export function requireActiveUser(user: User | undefined): User {
  if (!user) throw new Refusal('profile_required');
  if (!isActive(user)) throw new Refusal('suspended');
  return user;
}

/** The only writer of users and profiles, which keeps the public copy in step. */
export function saveUser(tx: Transaction, user: User): void {
  tx.set('users', user);
  if (user.deleted_at) tx.delete('profiles', user.id);
  else tx.set('profiles', toProfile(user));
}

export async function incrementTripCount(
  tx: Transaction,
  uid: string,
  counter: 'trips_completed' | 'trips_cancelled',
): Promise<void> {
  const user = await tx.get('users', uid);
  saveUser(tx, { ...user, [counter]: user[counter] + 1 });
}

import type { User } from '@ayari/domain/accounts/documents';
import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import type { BlockedPerson } from '@ayari/domain/safety/documents';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';

export async function updateBlockList(
  tx: Transaction,
  uid: string,
  update: (people: BlockedPerson[]) => BlockedPerson[],
): Promise<void> {
  const blockList = await tx.find('blockLists', uid);
  const people = update(blockList?.blocked_people ?? []);
  if (people.length > LIMITS.blockedPeople) {
    throw new Refusal('too_many_blocks', { max: LIMITS.blockedPeople });
  }
  tx.set('blockLists', {
    id: uid,
    blocked_ids: people.map(({ id }) => id),
    blocked_people: people,
  });
}

export function addBlock(tx: Transaction, uid: string, target: User): Promise<void> {
  return updateBlockList(tx, uid, (people) => [
    { id: target.id, name: target.display_name },
    ...people.filter(({ id }) => id !== target.id),
  ]);
}

export const blockUser: Handler<'blockUser'> = async (tx, user, { user_id }) => {
  if (user_id === user.id) throw new Refusal('invalid_input');
  await addBlock(tx, user.id, await tx.get('users', user_id));
  return {};
};

export const unblockUser: Handler<'unblockUser'> = async (tx, user, { user_id }) => {
  await updateBlockList(tx, user.id, (people) => people.filter(({ id }) => id !== user_id));
  return {};
};

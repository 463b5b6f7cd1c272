import { Refusal } from '@ayari/domain/errors';
import type { Transaction } from './transaction';

async function hasBlocked(tx: Transaction, blockerId: string, otherId: string): Promise<boolean> {
  const blockList = await tx.find('blockLists', blockerId);
  return blockList?.blocked_ids.includes(otherId) ?? false;
}

/** A block works both ways. */
export async function isBlocked(tx: Transaction, uid: string, otherId: string): Promise<boolean> {
  const results = await Promise.all([hasBlocked(tx, uid, otherId), hasBlocked(tx, otherId, uid)]);
  return results.includes(true);
}

export async function requireNotBlocked(
  tx: Transaction,
  uid: string,
  otherId: string,
): Promise<void> {
  if (await isBlocked(tx, uid, otherId)) throw new Refusal('unavailable');
}

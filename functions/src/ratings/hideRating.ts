import { removeStars } from '@ayari/domain/ratings/averages';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';

/** Hides a rating and removes it from its recipient's average. Idempotent. */
export async function hideRating(tx: Transaction, ratingId: string): Promise<void> {
  const rating = await tx.get('ratings', ratingId);
  if (rating.is_hidden) return;
  tx.set('ratings', { ...rating, is_hidden: true });
  const recipient = await tx.get('users', rating.to_user);
  if (!recipient.deleted_at)
    saveUser(tx, { ...recipient, ...removeStars(recipient, rating.stars) });
}

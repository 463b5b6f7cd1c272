import { Refusal } from '@ayari/domain/errors';
import { addStars } from '@ayari/domain/ratings/averages';
import type { Handler } from '../core/handler';
import { sendNotice } from '../core/notices';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';

interface RatingContext {
  partyIds: [string, string];
  isFinished: boolean;
  raterIds: string[];
  saveRaterIds: (raterIds: string[]) => void;
}

async function readBookingContext(tx: Transaction, id: string): Promise<RatingContext> {
  const booking = await tx.get('bookings', id);
  return {
    partyIds: [booking.passenger_id, booking.driver_id],
    isFinished: booking.status === 'completed',
    raterIds: booking.rated_by,
    saveRaterIds: (raterIds) => tx.set('bookings', { ...booking, rated_by: raterIds }),
  };
}

async function readRentalContext(tx: Transaction, id: string): Promise<RatingContext> {
  const rental = await tx.get('rentals', id);
  return {
    partyIds: [rental.borrower_id, rental.owner_id],
    isFinished: rental.status === 'returned',
    raterIds: rental.rated_by,
    saveRaterIds: (raterIds) => tx.set('rentals', { ...rental, rated_by: raterIds }),
  };
}

const CONTEXT_READERS = { booking: readBookingContext, rental: readRentalContext };

/** A block does not prevent a rating, or blocking would be a way to avoid a bad one. */
export const rate: Handler<'rate'> = async (tx, actor, input) => {
  const context = await CONTEXT_READERS[input.context_type](tx, input.context_id);
  if (!context.partyIds.includes(actor.id)) throw new Refusal('not_found');
  if (!context.isFinished) throw new Refusal('rating_too_early');
  if (context.raterIds.includes(actor.id)) throw new Refusal('already_rated');

  const [firstId, secondId] = context.partyIds;
  const recipient = await tx.get('users', actor.id === firstId ? secondId : firstId);
  if (recipient.deleted_at) throw new Refusal('not_found');

  context.saveRaterIds([...context.raterIds, actor.id]);
  saveUser(tx, { ...recipient, ...addStars(recipient, input.stars) });
  tx.set('ratings', {
    ...input,
    id: tx.createId('ratings'),
    from_user: actor.id,
    from_name: actor.display_name,
    to_user: recipient.id,
    is_hidden: false,
    created_at: tx.nowMs,
  });
  await sendNotice(tx, recipient.id, {
    kind: 'rating_received',
    params: { name: actor.display_name },
    target: { type: 'profile', id: recipient.id },
  });
  return {};
};

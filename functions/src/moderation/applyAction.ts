import type { Gender } from '@ayari/domain/accounts/documents';
import { Refusal } from '@ayari/domain/errors';
import type { Action, ActionTarget } from '@ayari/domain/moderation/actions';
import { sendNotice } from '../core/notices';
import type { Transaction } from '../core/transaction';
import { saveUser } from '../core/users';
import { hideRating } from '../ratings/hideRating';
import { resolveOverdueRental } from '../rentals/overdue';
import { resolveDispute } from '../rides/disputes';

const FARE_RESULTS = {
  refund: 'The fare was refunded to the passenger.',
  release: 'The fare was released to the driver.',
};

const RENT_RESULTS = {
  refund: 'The rent was refunded to the borrower.',
  release: 'The rent was released to the owner.',
};

async function correctGender(tx: Transaction, uid: string, gender: Gender): Promise<string> {
  const user = await tx.get('users', uid);
  if (user.deleted_at) throw new Refusal('not_found');
  if (user.gender !== gender) {
    saveUser(tx, { ...user, gender });
    await sendNotice(tx, uid, {
      kind: 'gender_corrected',
      params: {},
      target: { type: 'profile', id: uid },
    });
  }
  return `The gender of ${user.display_name} is now ${gender}.`;
}

/** Returns the result for the moderator. Throws a `Refusal` if the target does not permit `action`. */
export async function applyAction(tx: Transaction, action: Action): Promise<string> {
  const { collection, id } = action.target;
  if (action.name === 'set gender') return correctGender(tx, id, action.gender);
  if (action.name === 'hide rating') {
    await hideRating(tx, id);
    return 'The rating is hidden and no longer counts.';
  }
  if (collection === 'rentals') {
    await resolveOverdueRental(tx, id, action.name);
    return RENT_RESULTS[action.name];
  }
  await resolveDispute(tx, id, action.name);
  return FARE_RESULTS[action.name];
}

export function describeRefusal({ code }: Refusal, { collection, id }: ActionTarget): string {
  const path = `${collection}/${id}`;
  if (code === 'not_found') return `${path} does not exist. Ids are case-sensitive.`;
  if (code !== 'invalid_state') return `${path} was refused with the code ${code}.`;
  return collection === 'rentals'
    ? `${path} is not an active rental that has been overdue.`
    : `${path} has no open dispute.`;
}

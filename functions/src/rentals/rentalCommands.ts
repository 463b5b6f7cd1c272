import { Refusal } from '@ayari/domain/errors';
import { canRecordCondition, hasRecorded } from '@ayari/domain/rentals/actions';
import { getOtherRole, getRentalRole } from '@ayari/domain/rentals/lifecycle';
import type { Handler } from '../core/handler';
import { incrementTripCount } from '../core/users';
import { attachPhotos } from '../photos/attachments';
import { loadOwnRental, loadRentalForAction } from './access';
import { notifyParty } from './notices';
import { saveRental } from './storage';
import { abortRental, applyEvent, completeRental } from './transitions';

export const cancelRental: Handler<'cancelRental'> = async (tx, actor, { rental_id }) => {
  const rental = await loadRentalForAction(tx, actor.id, rental_id, 'cancel');
  await abortRental(tx, rental, getRentalRole(rental, actor.id));
  if (rental.status === 'approved') await incrementTripCount(tx, actor.id, 'trips_cancelled');
  return {};
};

export const confirmHandover: Handler<'confirmHandover'> = async (tx, borrower, { rental_id }) => {
  const rental = await loadRentalForAction(tx, borrower.id, rental_id, 'confirmHandover');
  await applyEvent(tx, rental, 'handOver', { handed_over_at: tx.nowMs });
  await notifyParty(tx, rental, 'owner', 'rental_handed_over');
  return {};
};

export const claimReturn: Handler<'claimReturn'> = async (tx, borrower, { rental_id }) => {
  const rental = await loadRentalForAction(tx, borrower.id, rental_id, 'claimReturn');
  await saveRental(tx, { ...rental, return_claimed_at: tx.nowMs });
  await notifyParty(tx, rental, 'owner', 'rental_return_claimed');
  return {};
};

export const denyReturn: Handler<'denyReturn'> = async (tx, owner, { rental_id }) => {
  const rental = await loadRentalForAction(tx, owner.id, rental_id, 'denyReturn');
  await saveRental(tx, { ...rental, return_denied_at: tx.nowMs });
  await notifyParty(tx, rental, 'borrower', 'rental_return_denied');
  return {};
};

export const returnRental: Handler<'returnRental'> = async (tx, owner, { rental_id }) => {
  const rental = await loadRentalForAction(tx, owner.id, rental_id, 'confirmReturn');
  await completeRental(tx, rental, tx.nowMs);
  return {};
};

export const recordCondition: Handler<'recordCondition'> = async (tx, actor, input) => {
  const { stage, condition } = input;
  const rental = await loadOwnRental(tx, actor.id, input.rental_id);
  const author = getRentalRole(rental, actor.id);
  if (hasRecorded(rental, author, stage)) throw new Refusal('already_recorded');
  if (!canRecordCondition(rental, author, stage, tx.nowMs)) throw new Refusal('invalid_state');

  await attachPhotos(tx, actor.id, `rentals/${rental.id}`, Object.values(condition.photo_urls));
  const record = { ...condition, stage, author, created_at: tx.nowMs };
  tx.set('rentals', { ...rental, condition_records: [...rental.condition_records, record] });
  await notifyParty(tx, rental, getOtherRole(author), 'rental_condition_recorded');
  return {};
};

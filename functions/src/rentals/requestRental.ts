import type { User } from '@ayari/domain/accounts/documents';
import { isActive, toPersonSummary } from '@ayari/domain/accounts/profiles';
import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { findBorrowerRefusal, getCarName, getRentalAmount } from '@ayari/domain/rentals/cars';
import {
  countRentalDays,
  findDateRefusal,
  getDayEndMs,
  hasOverlap,
} from '@ayari/domain/rentals/dates';
import type { Car, DateRange, Rental, RentalRole } from '@ayari/domain/rentals/documents';
import { openTripConversation } from '../chat/tripConversation';
import { requireNotBlocked } from '../core/blocks';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { addHolding } from '../core/usage';
import { requireFunds } from '../ledger';
import { retainPhotos } from '../photos/attachments';
import { loadCar } from './deadlines';
import { notifyParty } from './notices';
import { listRentalEntries, saveRental } from './storage';

type Parties = Record<RentalRole, User>;

function copyTerms(car: Car): Rental['car'] {
  const { make, model, year, colour, seats, transmission, fuel, town_id, daily_rate, rules } = car;
  const facts = { make, model, year, colour, seats, transmission, fuel };
  return { ...facts, town_id, daily_rate, rules, photo_url: car.photo_urls[0] ?? null };
}

function buildRequest(tx: Transaction, car: Car, parties: Parties, range: DateRange): Rental {
  const lifetimeEndMs = tx.nowMs + LIMITS.rentalRequestLifetimeMs;
  const deadlineMs = Math.min(lifetimeEndMs, getDayEndMs(car, range.start_date));
  return {
    id: tx.createId('rentals'),
    car_id: car.id,
    car: copyTerms(car),
    owner_id: parties.owner.id,
    owner: toPersonSummary(parties.owner),
    borrower_id: parties.borrower.id,
    borrower: toPersonSummary(parties.borrower),
    start_date: range.start_date,
    end_date: range.end_date,
    days: countRentalDays(range),
    amount: getRentalAmount(car, range),
    currency: car.currency,
    held_amount: 0,
    refunded_amount: 0,
    status: 'requested',
    closure_reason: null,
    awaits_funds: false,
    respond_by_at: deadlineMs,
    handed_over_at: null,
    return_claimed_at: null,
    return_denied_at: null,
    overdue_step: null,
    closed_at: null,
    condition_records: [],
    rated_by: [],
    due_at: deadlineMs,
    created_at: tx.nowMs,
  };
}

/** Refuses a repeat of the borrower's own request, and one past the car's limit. */
async function requireRequestSlot(tx: Transaction, request: Rental): Promise<void> {
  const entries = await listRentalEntries(tx, request.car_id);
  const requests = entries.filter(({ status }) => status === 'requested');
  const isRepeat = requests.some(
    (other) => other.borrower_id === request.borrower_id && hasOverlap(other, request),
  );
  if (isRepeat) throw new Refusal('already_requested');
  if (requests.length >= LIMITS.carRequests) {
    throw new Refusal('car_request_limit', { max: LIMITS.carRequests });
  }
}

function openRentalConversation(tx: Transaction, rental: Rental, parties: Parties) {
  const { id, start_date, end_date } = rental;
  return openTripConversation(tx, {
    sender: parties.borrower,
    recipient: parties.owner,
    trip: { kind: 'rental', rental_id: id, car_name: getCarName(rental.car), start_date, end_date },
  });
}

export const requestRental: Handler<'requestRental'> = async (tx, borrower, input) => {
  const car = await loadCar(tx, input.car_id);
  const owner = await tx.get('users', car.owner_id);
  // A moderator's edit to the owner applies before its trigger has unlisted the car.
  if (car.status !== 'active' || !isActive(owner)) throw new Refusal('car_unavailable');
  await requireNotBlocked(tx, borrower.id, owner.id);
  const refusal = findBorrowerRefusal(car, borrower) ?? findDateRefusal(car, input, tx.nowMs);
  if (refusal) throw refusal;

  const request = buildRequest(tx, car, { owner, borrower }, input);
  const { amount, currency } = request;
  await requireRequestSlot(tx, request);
  if (input.amount !== amount || input.currency !== currency) {
    throw new Refusal('amount_changed', { amount, currency });
  }
  await addHolding(tx, borrower.id, 'pending_requests', request.id);
  // Funds are checked after every other refusal, so that nobody tops up in vain.
  await requireFunds(tx, borrower.id, amount, currency);

  await saveRental(tx, request);
  await retainPhotos(tx, `rentals/${request.id}`, [request.car.photo_url]);
  await openRentalConversation(tx, request, { owner, borrower });
  await notifyParty(tx, request, 'owner', 'rental_requested');
  return { rental_id: request.id };
};

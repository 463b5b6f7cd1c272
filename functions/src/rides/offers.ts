import { isDeepStrictEqual } from 'node:util';
import type { User } from '@ayari/domain/accounts/documents';
import { toPersonSummary } from '@ayari/domain/accounts/profiles';
import { Refusal } from '@ayari/domain/errors';
import type { Recurrence, RideDraft } from '@ayari/domain/rides/contract';
import type { Ride } from '@ayari/domain/rides/documents';
import { listDraftIssues, toRideFields } from '@ayari/domain/rides/drafts';
import { isLiveBooking } from '@ayari/domain/rides/lifecycle';
import { getStop } from '@ayari/domain/rides/route';
import { listDepartureDates } from '@ayari/domain/rides/schedule';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { meetsWomenOnlyRule } from '@ayari/domain/rides/womenOnly';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { loadRideForAction } from './access';
import { notifyPassenger } from './notices';
import {
  listManifestBookings,
  markRidesUsed,
  saveBooking,
  saveRide,
  syncDriverHoldings,
} from './storage';

function requireValidDraft(
  driver: User,
  draft: RideDraft,
  repeat: Recurrence | null,
  nowMs: number,
) {
  if (!meetsWomenOnlyRule(driver, draft)) throw new Refusal('women_only');
  const [issue] = listDraftIssues(draft, repeat, nowMs);
  if (issue) throw new Refusal(issue.code, issue.params);
}

function toUnbookedRideFields(draft: RideDraft) {
  const leg_seats_taken = draft.stops.slice(1).map(() => 0);
  return { ...toRideFields(draft), leg_seats_taken, delay_minutes: 0 };
}

export const offerRide: Handler<'offerRide'> = async (tx, driver, { repeat, ...draft }) => {
  requireValidDraft(driver, draft, repeat, tx.nowMs);
  const firstId = tx.createId('rides');
  const dates = listDepartureDates(draft.date, repeat);
  for (const [index, date] of dates.entries()) {
    const ride = saveRide(tx, {
      ...toUnbookedRideFields({ ...draft, date }),
      // Every id starts with `series_id`, so `cancelRide` finds a series without a query.
      id: index === 0 ? firstId : `${firstId}-${index}`,
      series_id: repeat ? firstId : null,
      driver_id: driver.id,
      driver: toPersonSummary(driver),
      status: 'open',
      created_at: tx.nowMs,
    });
    tx.set('rideManifests', {
      id: ride.id,
      driver_id: driver.id,
      plate: draft.plate,
      entries: [],
      completed_booking_count: 0,
    });
    await syncDriverHoldings(tx, ride);
  }
  await markRidesUsed(tx, driver.id);
  return { ride_id: firstId, ride_count: dates.length };
};

/** What passengers agreed to, which cannot change while they hold seats. */
function getFixedTerms(ride: ReturnType<typeof toRideFields>, plate: string) {
  return {
    stops: ride.stops,
    stopTimes: ride.itinerary.map((stop) => stop.stop_at),
    isSoldByLeg: ride.leg_prices !== null,
    currency: ride.currency,
    car: ride.car,
    plate,
    isWomenOnly: ride.women_only,
    isInstant: ride.instant_booking,
  };
}

async function requireCompatibleEdit(tx: Transaction, ride: Ride, draft: RideDraft) {
  const { plate } = await tx.get('rideManifests', ride.id);
  const editedTerms = getFixedTerms(toRideFields(draft), draft.plate);
  if (!isDeepStrictEqual(getFixedTerms(ride, plate), editedTerms)) {
    throw new Refusal('ride_has_bookings');
  }
  const takenCount = countTakenSeats(ride);
  if (draft.seats_total < takenCount) throw new Refusal('seats_below_taken', { min: takenCount });
}

async function syncMeetingPoints(tx: Transaction, ride: Ride): Promise<void> {
  for (const booking of (await listManifestBookings(tx, ride.id)).filter(isLiveBooking)) {
    const { meeting_point } = getStop(ride.itinerary, booking.from_index);
    if (meeting_point === booking.meeting_point) continue;
    await saveBooking(tx, { ...booking, meeting_point });
    await notifyPassenger(tx, booking, 'ride_meeting_point_changed');
  }
}

export const editRide: Handler<'editRide'> = async (tx, driver, { ride_id, ...draft }) => {
  const ride = await loadRideForAction(tx, driver.id, ride_id, 'edit');
  requireValidDraft(driver, draft, null, tx.nowMs);
  const hasBookings = countTakenSeats(ride) > 0;
  if (hasBookings) await requireCompatibleEdit(tx, ride, draft);

  const fields = hasBookings ? toRideFields(draft) : toUnbookedRideFields(draft);
  const editedRide = saveRide(tx, { ...ride, ...fields });
  tx.set('rideManifests', { ...(await tx.get('rideManifests', ride.id)), plate: draft.plate });
  await syncDriverHoldings(tx, editedRide);
  await syncMeetingPoints(tx, editedRide);
  return {};
};

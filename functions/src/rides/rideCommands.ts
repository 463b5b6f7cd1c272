import type { Ride } from '@ayari/domain/rides/documents';
import { isLiveBooking, isScheduledRide } from '@ayari/domain/rides/lifecycle';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';
import { getUsage } from '../core/usage';
import { incrementTripCount } from '../core/users';
import { loadRideForAction } from './access';
import { loadRide } from './deadlines';
import { notifyPassenger } from './notices';
import { applyRideCancellation, applyRideCompletion } from './rideTransitions';
import { listManifestBookings, saveBooking, saveRide } from './storage';

/** The rides of the same series that leave after `ride` and have not departed. */
async function listFollowingRides(tx: Transaction, ride: Ride): Promise<Ride[]> {
  const seriesId = ride.series_id;
  if (seriesId === null) return [];
  const { holdings } = await getUsage(tx, ride.driver_id);
  const seriesRides: Ride[] = [];
  for (const id of holdings.open_rides) {
    if (id.startsWith(seriesId)) seriesRides.push(await loadRide(tx, id));
  }
  return seriesRides.filter((other) => isScheduledRide(other) && other.depart_at > ride.depart_at);
}

export const cancelRide: Handler<'cancelRide'> = async (tx, driver, { ride_id, scope }) => {
  const ride = await loadRideForAction(tx, driver.id, ride_id, 'cancel');
  const rides = scope === 'following' ? [ride, ...(await listFollowingRides(tx, ride))] : [ride];
  for (const { id } of rides) {
    const { entries } = await tx.get('rideManifests', id);
    if (entries.some((entry) => entry.status === 'accepted')) {
      await incrementTripCount(tx, driver.id, 'trips_cancelled');
    }
    await applyRideCancellation(tx, id);
  }
  return { ride_count: rides.length };
};

export const completeRide: Handler<'completeRide'> = async (tx, driver, { ride_id }) => {
  const ride = await loadRideForAction(tx, driver.id, ride_id, 'complete');
  await applyRideCompletion(tx, ride, tx.nowMs);
  return {};
};

export const reportDelay: Handler<'reportDelay'> = async (tx, driver, input) => {
  const { ride_id, delay_minutes } = input;
  const ride = await loadRideForAction(tx, driver.id, ride_id, 'reportDelay');
  if (ride.delay_minutes === delay_minutes) return {};
  saveRide(tx, { ...ride, delay_minutes });
  for (const booking of (await listManifestBookings(tx, ride_id)).filter(isLiveBooking)) {
    const delayedBooking = await saveBooking(tx, { ...booking, delay_minutes });
    if (booking.status === 'accepted') await notifyPassenger(tx, delayedBooking, 'ride_delayed');
  }
  return {};
};

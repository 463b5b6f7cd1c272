import { isActive } from '@ayari/domain/accounts/profiles';
import { listAlertKeys, matchAlert } from '@ayari/domain/alerts/matching';
import type { Ride } from '@ayari/domain/rides/documents';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { meetsWomenOnlyRule } from '@ayari/domain/rides/womenOnly';
import { isBlocked } from '../core/blocks';
import { getCollection, scanPages } from '../core/collections';
import type { Trigger } from '../core/feature';
import { sendNotice } from '../core/notices';
import type { Server } from '../core/server';
import { runTransaction, type Transaction } from '../core/transaction';

/** Firestore's limit for an `in` filter. An overnight ride with seven stops has more keys. */
const MAX_KEYS_PER_QUERY = 30;

async function* scanAlertPages(server: Server, keys: string[]) {
  const alerts = getCollection(server.db, 'routeAlerts');
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    const queryKeys = keys.slice(start, start + MAX_KEYS_PER_QUERY);
    yield* scanPages(alerts.where('search_key', 'in', queryKeys));
  }
}

/** Reads the alert and the ride again, because the event can be a repeat or out of date. */
async function notifyAlertOwner(tx: Transaction, alertId: string, rideId: string): Promise<void> {
  const alert = await tx.find('routeAlerts', alertId);
  const ride = await tx.find('rides', rideId);
  if (!alert || !ride) return;
  const quote = matchAlert(alert, ride, tx.nowMs);
  if (!quote) return;

  const user = await tx.find('users', alert.user_id);
  if (!user || !isActive(user) || !meetsWomenOnlyRule(user, ride)) return;
  if (await isBlocked(tx, user.id, ride.driver_id)) return;

  tx.set('routeAlerts', { ...alert, notified_ride_ids: [...alert.notified_ride_ids, ride.id] });
  await sendNotice(tx, user.id, {
    kind: 'route_alert_matched',
    params: {
      name: ride.driver.display_name,
      from_town_id: quote.fromStop.town_id,
      to_town_id: quote.toStop.town_id,
      event_at: applyDelay(quote.fromStop.stop_at, ride.delay_minutes),
      seats: alert.seats,
      amount: quote.seatPrice,
      currency: ride.currency,
    },
    target: { type: 'ride', id: ride.id },
  });
}

export const notifyRouteAlerts: Trigger<Ride> = {
  document: 'rides/{rideId}',
  async handle(server, { before, after: ride }) {
    if (!ride) return;
    for await (const alerts of scanAlertPages(server, listAlertKeys(before, ride))) {
      const nowMs = server.ports.clock.now();
      await Promise.all(
        alerts
          .filter((alert) => matchAlert(alert, ride, nowMs))
          .map(({ id }) => runTransaction(server, (tx) => notifyAlertOwner(tx, id, ride.id))),
      );
    }
  },
};

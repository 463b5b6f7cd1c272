import type { RouteAlert } from '@ayari/domain/alerts/documents';
import { toSearchCriteria } from '@ayari/domain/alerts/matching';
import { Refusal } from '@ayari/domain/errors';
import { getSearchKey } from '@ayari/domain/rides/search';
import { meetsWomenOnlyRule } from '@ayari/domain/rides/womenOnly';
import { findSearchIssue } from '@ayari/domain/search/criteria';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { toInstantMs } from '@ayari/domain/time/zonedTime';
import { getTown } from '@ayari/domain/towns/towns';
import type { Sweep } from '../core/feature';
import type { Handler } from '../core/handler';
import { runTransaction, type Transaction } from '../core/transaction';
import { addHolding, removeHolding } from '../core/usage';

/** A second alert for the same route and date replaces the first. */
export const createRouteAlert: Handler<'createRouteAlert'> = async (tx, user, input) => {
  const issue = findSearchIssue(toSearchCriteria(input), tx.nowMs);
  if (issue) throw new Refusal(issue.code, issue.params);
  if (!meetsWomenOnlyRule(user, input)) throw new Refusal('women_only');

  const searchKey = getSearchKey(input.from_town, input.to_town, input.date);
  const id = `${user.id}_${searchKey}`;
  const previousAlert = await tx.find('routeAlerts', id);
  await addHolding(tx, user.id, 'alerts', id);
  tx.set('routeAlerts', {
    ...input,
    id,
    user_id: user.id,
    search_key: searchKey,
    notified_ride_ids: previousAlert?.notified_ride_ids ?? [],
    due_at: toInstantMs(addDaysToDate(input.date, 1), '00:00', getTown(input.from_town).time_zone),
    created_at: tx.nowMs,
  });
  return { alert_id: id };
};

async function deleteAlert(tx: Transaction, alert: RouteAlert): Promise<void> {
  await removeHolding(tx, alert.user_id, 'alerts', alert.id);
  tx.delete('routeAlerts', alert.id);
}

export const removeRouteAlert: Handler<'removeRouteAlert'> = async (tx, user, input) => {
  const alert = await tx.get('routeAlerts', input.alert_id);
  if (alert.user_id !== user.id) throw new Refusal('not_found');
  await deleteAlert(tx, alert);
  return {};
};

export const alertSweep: Sweep<'routeAlerts'> = {
  collection: 'routeAlerts',
  getLockKey: (alert) => alert.user_id,
  process: (server, id) =>
    runTransaction(server, async (tx) => {
      const alert = await tx.find('routeAlerts', id);
      if (alert && alert.due_at <= tx.nowMs) await deleteAlert(tx, alert);
    }),
};

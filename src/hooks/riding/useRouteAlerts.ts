import { getSearchKey } from '@ayari/domain/rides/search';
import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { routeAlertsResource, searchAlertResource } from '../../redux/api/alerts';
import { useCommand } from '../useCommand';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';

/** The alerts that have not expired, even if the copy is an offline one. */
export function useRouteAlerts() {
  const nowMs = useNow();
  const alerts = useResource(routeAlertsResource, useCurrentUser().id);
  return { ...alerts, data: alerts.data?.filter((alert) => alert.due_at > nowMs) };
}

/** The alert for one search. */
export function useSearchAlert({ fromTownId, toTownId, date, seats, womenOnly }: SearchCriteria) {
  const uid = useCurrentUser().id;
  const command = useCommand('createRouteAlert');
  const searchKey = getSearchKey(fromTownId, toTownId, date);
  const alert = useResource(searchAlertResource, { uid, searchKey }).data?.[0];
  return {
    command,
    isActive: alert?.seats === seats && alert.women_only === womenOnly,
    createAlert: () =>
      command.run({ from_town: fromTownId, to_town: toTownId, date, seats, women_only: womenOnly }),
  };
}

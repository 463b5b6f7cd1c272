import { buildRouteAlertsQuery, buildSearchAlertQuery } from '../../services/queries/alerts';
import { defineLiveList } from './resources';

export const routeAlertsResource = defineLiveList('routeAlerts', buildRouteAlertsQuery, {
  savedCount: 1,
});
export const searchAlertResource = defineLiveList('searchAlert', buildSearchAlertQuery);

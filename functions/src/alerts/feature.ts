import type { alertContract } from '@ayari/domain/alerts/contract';
import { deleteWhere } from '../core/collections';
import type { Feature } from '../core/feature';
import { alertSweep, createRouteAlert, removeRouteAlert } from './alerts';
import { notifyRouteAlerts } from './notifyRouteAlerts';

export const alertFeature: Feature<keyof typeof alertContract> = {
  handlers: { createRouteAlert, removeRouteAlert },
  sweeps: [alertSweep],
  triggers: { notifyRouteAlerts },
  eraseUser: (server, uid) => deleteWhere(server.db, 'routeAlerts', 'user_id', uid),
};

import type { RidingParams } from '../../types/routes/riding';
import type { RouteTable } from '../routeTable';

export const RIDING_ROUTES: RouteTable<RidingParams> = {};

import type { DrivingParams } from '../../types/routes/driving';
import type { RouteTable } from '../routeTable';

export const DRIVING_ROUTES: RouteTable<DrivingParams> = {};

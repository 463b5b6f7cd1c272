import type { CarParams } from '../../types/routes/cars';
import type { RouteTable } from '../routeTable';

export const CAR_ROUTES: RouteTable<CarParams> = {};

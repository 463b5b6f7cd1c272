import type { RentalParams } from '../../types/routes/rentals';
import type { RouteTable } from '../routeTable';

export const RENTAL_ROUTES: RouteTable<RentalParams> = {};

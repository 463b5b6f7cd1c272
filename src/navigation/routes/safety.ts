import type { SafetyParams } from '../../types/routes/safety';
import type { RouteTable } from '../routeTable';

export const SAFETY_ROUTES: RouteTable<SafetyParams> = {};

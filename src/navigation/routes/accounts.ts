import type { AccountParams } from '../../types/routes/accounts';
import type { RouteTable } from '../routeTable';

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {};

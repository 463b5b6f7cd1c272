import type { WalletParams } from '../../types/routes/wallet';
import type { RouteTable } from '../routeTable';

export const WALLET_ROUTES: RouteTable<WalletParams> = {};

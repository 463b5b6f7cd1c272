import { ReceiptScreen } from '../../screens/wallet/ReceiptScreen';
import { RechargeScreen } from '../../screens/wallet/RechargeScreen';
import { TokensScreen } from '../../screens/wallet/TokensScreen';
import { TopUpScreen } from '../../screens/wallet/TopUpScreen';
import { WalletHistoryScreen } from '../../screens/wallet/WalletHistoryScreen';
import { WithdrawScreen } from '../../screens/wallet/WithdrawScreen';
import type { WalletParams } from '../../types/routes/wallet';
import type { RouteTable } from '../routeTable';

const READ_ONLY_STAGES = ['active', 'suspended'] as const;

export const WALLET_ROUTES: RouteTable<WalletParams> = {
  TopUp: {
    getComponent: () => TopUpScreen,
    link: { path: 'wallet/top-up', parse: { amount: Number } },
  },
  Recharge: { getComponent: () => RechargeScreen, link: 'wallet/recharge' },
  Withdraw: { getComponent: () => WithdrawScreen, link: 'wallet/withdraw' },
  WalletHistory: {
    getComponent: () => WalletHistoryScreen,
    link: 'wallet/history',
    stages: READ_ONLY_STAGES,
  },
  Tokens: { getComponent: () => TokensScreen, link: 'wallet/tokens', stages: READ_ONLY_STAGES },
  Receipt: {
    getComponent: () => ReceiptScreen,
    link: 'wallet/receipts/:walletTxId',
    stages: READ_ONLY_STAGES,
  },
};

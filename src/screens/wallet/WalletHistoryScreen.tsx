import { WalletOverview } from '../../components/wallet/WalletOverview';

/** The wallet without its actions, which a suspended user can read. */
export function WalletHistoryScreen() {
  return <WalletOverview />;
}

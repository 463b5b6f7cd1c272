import { WalletActions } from '../../components/wallet/WalletActions';
import { WalletOverview } from '../../components/wallet/WalletOverview';

export function WalletScreen() {
  return <WalletOverview header="large" actions={<WalletActions />} />;
}

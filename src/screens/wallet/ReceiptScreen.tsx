import { useTranslation } from 'react-i18next';
import { LoadableView } from '../../components/common/LoadableView';
import { Screen } from '../../components/common/Screen';
import { ReceiptContent } from '../../components/wallet/ReceiptContent';
import { ShareReceiptButton } from '../../components/wallet/ShareReceiptButton';
import { useReceipt } from '../../hooks/wallet/useReceipt';
import type { ScreenProps } from '../../types/navigation';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('wallet');
  const receipt = useReceipt(route.params.walletTxId);
  return (
    <Screen
      title={t('receipt.title')}
      syncedAtMs={receipt.syncedAtMs}
      footer={receipt.data?.state === 'succeeded' && <ShareReceiptButton receipt={receipt.data} />}
    >
      <LoadableView loadable={receipt}>{(data) => <ReceiptContent receipt={data} />}</LoadableView>
    </Screen>
  );
}

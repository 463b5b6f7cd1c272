import { formatPhone } from '@ayari/domain/phones/formatPhone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFormatters } from '../../hooks/useFormatters';
import type { RechargeOrder } from '../../hooks/wallet/useRechargeForm';
import { BottomSheet } from '../common/BottomSheet';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { TotalRow } from '../common/TotalRow';
import { PayButton } from './PayButton';

export interface RechargeReview extends RechargeOrder {
  customerName: string | null;
}

interface RechargeSheetProps {
  review: RechargeReview;
  /** Called once the sheet is hidden. `walletTxId` is `null` if the user did not pay. */
  onFinish: (walletTxId: string | null) => void;
}

export function RechargeSheet({ review, onFinish }: RechargeSheetProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const { formatAmount } = useFormatters();
  const command = useCommand('recharge');
  const [isVisible, setIsVisible] = useState(true);
  const [walletTxId, setWalletTxId] = useState<string | null>(null);
  const { product, country, target, amount, customerName } = review;
  const { kind, currency } = product;
  const amountText = formatAmount(amount, currency);

  async function payOrder() {
    const result = await command.run({
      kind,
      country,
      provider_code: product.code,
      target,
      amount,
      currency,
    });
    if (!result.ok) return;
    setWalletTxId(result.output.wallet_tx_id);
    setIsVisible(false);
  }

  function closeSheet() {
    // Closing during the call would hide its result, and invite a second payment.
    if (!command.isRunning) setIsVisible(false);
  }

  return (
    <BottomSheet
      visible={isVisible}
      title={t('recharge.confirmTitle')}
      onClose={closeSheet}
      onHidden={() => onFinish(walletTxId)}
      footer={
        <PayButton
          command={command}
          amount={amount}
          currency={currency}
          label={t('pay.submit', { amount: amountText })}
          onPress={payOrder}
        />
      }
    >
      <Card>
        {customerName ? <DetailRow label={t('recharge.customer')} value={customerName} /> : null}
        <DetailRow
          label={t(`recharge.target.${kind}`)}
          value={kind === 'airtime' ? formatPhone(target) : target}
        />
        <DetailRow label={t(`recharge.provider.${kind}`)} value={product.name} />
        <TotalRow label={t('common:total')} value={amountText} />
      </Card>
      <Callout message={t(`recharge.confirmHint.${kind}`)} />
    </BottomSheet>
  );
}

import { listFormattedTokens } from '@ayari/domain/wallet/recharges';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareText } from '../../hooks/useShareText';
import type { Receipt } from '../../hooks/wallet/useReceipt';
import { useReceiptDetails } from '../../hooks/wallet/useReceiptDetails';
import { useRowText } from '../../hooks/wallet/useRowText';
import { Button } from '../common/Button';

export function ShareReceiptButton({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation(['wallet', 'common']);
  const { formatAmount } = useFormatters();
  const { getTitle } = useRowText();
  const shareText = useShareText();
  const details = useReceiptDetails(receipt);
  const { row, operation } = receipt;
  const tokens = operation?.kind === 'electricity' ? listFormattedTokens(operation) : [];
  const lines = [
    t('receipt.shareTitle'),
    getTitle(row),
    formatAmount(Math.abs(row.amount), row.currency),
    ...tokens.map((token) => `${t('receipt.token')}: ${token}`),
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ];
  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label={t('common:share')}
      onPress={() => shareText(lines.join('\n'))}
    />
  );
}

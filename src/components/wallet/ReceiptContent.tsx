import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { Receipt } from '../../hooks/wallet/useReceipt';
import { useReceiptDetails } from '../../hooks/wallet/useReceiptDetails';
import { useRowText } from '../../hooks/wallet/useRowText';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { OperationNotes } from './OperationNotes';
import { PaymentSummary } from './PaymentSummary';
import { TokenBoxes } from './TokenBoxes';
import { TripLink } from './TripLink';

function getExplanationKey({ row, state }: Receipt) {
  if (row.type === 'topup') return `topUp.${state}` as const;
  return state === 'pending' ? 'receipt.debitPending' : 'receipt.debitFailed';
}

export function ReceiptContent({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const { getTitle } = useRowText();
  const details = useReceiptDetails(receipt);
  const { row, state, operation } = receipt;
  return (
    <>
      <PaymentSummary
        state={state}
        amountText={formatAmount(Math.abs(row.amount), row.currency)}
        description={getTitle(row)}
      />
      {state !== 'succeeded' && <Callout message={t(getExplanationKey(receipt))} />}
      {operation && <OperationNotes operation={operation} state={state} />}
      {operation?.kind === 'electricity' && <TokenBoxes recharge={operation} />}
      <Card>
        {details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      <TripLink row={row} />
    </>
  );
}

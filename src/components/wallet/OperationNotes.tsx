import type { AnyOperation } from '@ayari/domain/wallet/documents';
import type { RowState } from '@ayari/domain/wallet/history';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Callout } from '../common/Callout';
import { NextStepCard } from './NextStepCard';

/** The next step of a pending top-up, or the note that a provider confirmed another amount. */
export function OperationNotes({ operation, state }: { operation: AnyOperation; state: RowState }) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const { amount, confirmed_amount, currency } = operation;

  if (state === 'pending' && operation.kind === 'topup' && operation.next_step) {
    return <NextStepCard step={operation.next_step} />;
  }
  if (state !== 'succeeded' || confirmed_amount === null || confirmed_amount === amount)
    return null;

  const confirmed = formatAmount(confirmed_amount, currency);
  if (operation.kind === 'topup') {
    const requested = formatAmount(amount, currency);
    return (
      <Callout tone="warning" message={t('topUp.differentAmount', { requested, confirmed })} />
    );
  }
  return (
    confirmed_amount < amount && (
      <Callout tone="warning" message={t('receipt.partlyDelivered', { confirmed })} />
    )
  );
}

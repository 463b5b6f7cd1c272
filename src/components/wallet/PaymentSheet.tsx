import type { AnyOperation } from '@ayari/domain/wallet/documents';
import { getOperationState } from '@ayari/domain/wallet/history';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../types/loadable';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { LoadableView } from '../common/LoadableView';
import type { ModalProps } from '../common/ModalFrame';
import { OperationNotes } from './OperationNotes';
import { PaymentSummary } from './PaymentSummary';

interface PaymentSheetProps extends Omit<ModalProps, 'title'> {
  topUp: Loadable<AnyOperation | null>;
}

function TopUpProgress({ operation }: { operation: AnyOperation }) {
  const { t } = useTranslation(['wallet', 'common']);
  const { formatAmount } = useFormatters();
  const isOffline = useIsOffline();
  const state = getOperationState(operation);
  return (
    <>
      <PaymentSummary
        state={state}
        amountText={formatAmount(
          operation.confirmed_amount ?? operation.amount,
          operation.currency,
        )}
        description={t(`topUp.${state}`)}
      />
      <OperationNotes operation={operation} state={state} />
      {isOffline && state === 'pending' && (
        <Callout tone="warning" icon="cloud-off-outline" message={t('common:offline.title')} />
      )}
    </>
  );
}

/** Follows a top-up live. Closing it cancels nothing: the receipt shows the same next step. */
export function PaymentSheet({ topUp, ...modalProps }: PaymentSheetProps) {
  const { t } = useTranslation(['wallet', 'common']);
  return (
    <BottomSheet
      {...modalProps}
      title={t('topUp.sheetTitle')}
      footer={
        topUp.data?.status === 'succeeded' ? (
          <Button label={t('common:done')} onPress={modalProps.onClose} />
        ) : (
          topUp.data?.status === 'failed' && (
            <Button label={t('topUp.tryAgain')} onPress={modalProps.onClose} />
          )
        )
      }
    >
      <LoadableView loadable={topUp}>
        {(operation) => operation && <TopUpProgress operation={operation} />}
      </LoadableView>
    </BottomSheet>
  );
}

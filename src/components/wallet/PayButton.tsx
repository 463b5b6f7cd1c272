import type { Currency } from '@ayari/domain/money/currencies';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useFormatters } from '../../hooks/useFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { useTopUp } from '../../hooks/wallet/useTopUp';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';
import { Stack } from '../common/Stack';
import { PaymentSheet } from './PaymentSheet';

interface PayButtonProps extends ComponentProps<typeof CommandButton> {
  /** What `command` needs in the wallet, in minor units. */
  amount: number;
  currency: Currency;
}

/**
 * A CommandButton that answers `insufficient_funds` with a top-up of the difference, and calls
 * `onPress` again if the top-up succeeds while its sheet is open. It waits for that refusal, which
 * the server tries last, so that nobody tops up for a command that would fail anyway.
 */
export function PayButton({ command, amount, currency, style, ...buttonProps }: PayButtonProps) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const availableAmount = useAvailableAmount(currency);
  const topUp = useTopUp();

  const refusal = command.failure?.code === 'insufficient_funds' ? command.failure : null;
  const shortfall =
    availableAmount === undefined ? Number(refusal?.params.amount) : amount - availableAmount;

  function handleTopUp() {
    if (topUp.state === 'pending') topUp.setIsSheetOpen(true);
    else void topUp.startTopUp(shortfall, currency);
  }

  function handleSheetHidden() {
    // A sheet that the user closed must not lead to a payment.
    if (!topUp.isSheetOpen) return;
    topUp.setIsSheetOpen(false);
    buttonProps.onPress();
  }

  return (
    <Stack gap="sm" style={style}>
      {refusal && shortfall > 0 ? (
        <>
          <Callout
            tone="warning"
            message={getFailureText({ ...refusal, params: { amount: shortfall, currency } })}
          />
          <CommandButton
            command={topUp.command}
            label={
              topUp.state === 'pending'
                ? t('pay.viewTopUp')
                : t('pay.topUpAndContinue', { amount: formatAmount(shortfall, currency) })
            }
            disabled={buttonProps.disabled}
            onPress={handleTopUp}
          />
        </>
      ) : (
        <CommandButton
          command={refusal ? { ...command, failure: null } : command}
          {...buttonProps}
        />
      )}
      <PaymentSheet
        topUp={topUp.operation}
        visible={topUp.isSheetOpen && topUp.state !== 'succeeded'}
        onClose={() => topUp.setIsSheetOpen(false)}
        onHidden={handleSheetHidden}
      />
    </Stack>
  );
}

import { listAmountPresets } from '@ayari/domain/money/roundAmounts';
import { walletContract } from '@ayari/domain/wallet/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { FormField } from '../../components/forms/FormField';
import { AmountPicker } from '../../components/wallet/AmountPicker';
import { CurrencyPills } from '../../components/wallet/CurrencyPills';
import { PaymentSheet } from '../../components/wallet/PaymentSheet';
import { useAmountForm } from '../../hooks/wallet/useAmountForm';
import { useTopUp } from '../../hooks/wallet/useTopUp';
import type { ScreenProps } from '../../types/navigation';

export function TopUpScreen({ navigation, route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation('wallet');
  // A link can carry any text in its parameters.
  const suggestion = walletContract.topUp.input.safeParse(route.params).data;
  const { form, currency, setCurrency, amountText } = useAmountForm(suggestion);
  const topUp = useTopUp();

  function handleSheetHidden() {
    if (topUp.state !== 'failed' && navigation.canGoBack()) navigation.goBack();
  }

  return (
    <Screen
      title={t('topUp.title')}
      gap="xl"
      footer={
        <CommandButton
          command={topUp.command}
          label={amountText ? t('topUp.submit', { amount: amountText }) : t('topUp.title')}
          onPress={form.handleSubmit(({ amount }) => topUp.startTopUp(amount, currency))}
        />
      }
    >
      <CurrencyPills value={currency} onChange={setCurrency} />
      <FormField
        control={form.control}
        name="amount"
        render={(field) => (
          <AmountPicker currency={currency} presets={listAmountPresets(currency)} {...field} />
        )}
      />
      <Callout tone="neutral" icon="shield-check-outline" message={t('topUp.note')} />
      <PaymentSheet
        topUp={topUp.operation}
        visible={topUp.isSheetOpen}
        onClose={() => topUp.setIsSheetOpen(false)}
        onHidden={handleSheetHidden}
      />
    </Screen>
  );
}

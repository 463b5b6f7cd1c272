import { formatPhone } from '@ayari/domain/phones/formatPhone';
import { getMinimumWithdrawal, listWithdrawalPresets } from '@ayari/domain/wallet/withdrawals';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { CommandButton } from '../../components/common/CommandButton';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { FormField } from '../../components/forms/FormField';
import { AmountPicker } from '../../components/wallet/AmountPicker';
import { CurrencyPills } from '../../components/wallet/CurrencyPills';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFailureText } from '../../hooks/useFailureText';
import { useFormatters } from '../../hooks/useFormatters';
import { useAmountForm } from '../../hooks/wallet/useAmountForm';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import type { ScreenProps } from '../../types/navigation';

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const phone = useCurrentUser().verified_phone;
  const command = useCommand('withdraw');
  const { form, currency, setCurrency, amountText } = useAmountForm();
  const presets = listWithdrawalPresets(useAvailableAmount(currency) ?? 0, currency);

  // Another amount is a second withdrawal, so its button must not promise a safe retry.
  const { clearFailure } = command;
  useEffect(() => clearFailure(), [amountText, clearFailure]);

  const submitForm = form.handleSubmit(async ({ amount }) => {
    const result = await command.run({ amount, currency });
    if (result.ok) {
      navigation.replace('Receipt', { walletTxId: result.output.wallet_tx_id });
    } else if (['insufficient_funds', 'withdrawal_too_small'].includes(result.failure.code)) {
      command.clearFailure();
      form.setError('amount', { message: getFailureText(result.failure) });
    }
  });

  if (!phone) {
    return (
      <Screen title={t('withdraw.title')}>
        <EmptyState
          icon="cellphone-check"
          title={t('withdraw.verifyTitle')}
          message={t('withdraw.verifyMessage')}
          action={{
            label: t('withdraw.verifyAction'),
            onPress: () => navigation.navigate('VerifyPhone'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('withdraw.title')}
      gap="xl"
      footer={
        <CommandButton
          command={command}
          label={amountText ? t('withdraw.submit', { amount: amountText }) : t('withdraw.title')}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <Row>
          <IconTile icon="cellphone-check" tone="success" />
          <Stack fill gap="xxs">
            <Text variant="caption" tone="secondary">
              {t('withdraw.destination')}
            </Text>
            <Text variant="subtitle">{formatPhone(phone)}</Text>
          </Stack>
        </Row>
      </Card>
      <CurrencyPills value={currency} onChange={setCurrency} />
      <FormField
        control={form.control}
        name="amount"
        render={(field) => <AmountPicker currency={currency} presets={presets} {...field} />}
      />
      <Callout
        tone="neutral"
        message={t('withdraw.hint', {
          amount: formatAmount(getMinimumWithdrawal(currency), currency),
        })}
      />
    </Screen>
  );
}

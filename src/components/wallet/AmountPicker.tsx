import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import type { Currency } from '@ayari/domain/money/currencies';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { ChoicePills } from '../common/ChoicePills';
import { Stack } from '../common/Stack';
import { AmountField } from '../fields/AmountField';
import type { FieldBinding } from '../forms/FormField';

interface AmountPickerProps extends FieldBinding<string> {
  currency: Currency;
  presets: number[];
  /** Offers the presets only, without a text field. */
  isFixed?: boolean;
}

/** An amount field with one-tap presets, and the available balance as its hint. */
export function AmountPicker({ currency, presets, isFixed = false, ...field }: AmountPickerProps) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const availableAmount = useAvailableAmount(currency);
  const hint =
    availableAmount === undefined
      ? undefined
      : t('available', { amount: formatAmount(availableAmount, currency) });
  const parsed = parseAmount(field.value, currency);
  const pillProps = {
    options: presets.map((value) => ({ value, label: formatAmount(value, currency) })),
    value: parsed.ok ? parsed.value : null,
    onChange: (amount: number) => field.onChange(formatAmountInput(amount, currency)),
  };

  if (isFixed)
    return <ChoicePills label={t('amount')} hint={hint} error={field.error} {...pillProps} />;
  return (
    <Stack>
      <AmountField label={t('amount')} hint={hint} currency={currency} {...field} />
      {presets.length > 0 && <ChoicePills hideLabel label={t('presets')} {...pillProps} />}
    </Stack>
  );
}

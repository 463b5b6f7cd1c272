import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import type { Currency } from '@ayari/domain/money/currencies';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAvailableAmount } from '../../hooks/wallet/useAvailableAmount';
import { FieldFrame } from '../common/FieldFrame';
import { Stack } from '../common/Stack';
import { AmountField } from '../fields/AmountField';
import type { FieldBinding } from '../forms/FormField';
import { PresetGrid } from './PresetGrid';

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
  const presetGrid = (
    <PresetGrid
      presets={presets}
      currency={currency}
      value={parsed.ok ? parsed.value : null}
      onChange={(amount) => field.onChange(formatAmountInput(amount, currency))}
    />
  );

  if (isFixed) {
    return (
      <FieldFrame label={t('amount')} hint={hint} error={field.error}>
        {presetGrid}
      </FieldFrame>
    );
  }
  return (
    <Stack>
      <AmountField label={t('amount')} hint={hint} currency={currency} {...field} />
      {presets.length > 0 && presetGrid}
    </Stack>
  );
}

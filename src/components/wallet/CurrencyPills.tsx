import type { Currency } from '@ayari/domain/money/currencies';
import { useTranslation } from 'react-i18next';
import { useBalances } from '../../hooks/wallet/useBalances';
import { ChoicePills } from '../common/ChoicePills';

interface CurrencyPillsProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

/** Renders nothing for a user who has only one currency. */
export function CurrencyPills({ value, onChange }: CurrencyPillsProps) {
  const { t } = useTranslation('wallet');
  const usedCurrencies = useBalances().data?.map(({ currency }) => currency) ?? [];
  const options = [...new Set([...usedCurrencies, value])].map((currency) => ({
    value: currency,
    label: currency,
  }));
  return (
    options.length > 1 && (
      <ChoicePills label={t('currency')} options={options} value={value} onChange={onChange} />
    )
  );
}

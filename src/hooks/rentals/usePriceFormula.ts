import type { Currency } from '@ayari/domain/money/currencies';
import { formatAmount } from '@ayari/domain/money/formatAmount';
import { countRentalDays } from '@ayari/domain/rentals/dates';
import type { CarTerms, DateRange } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';

/** "3 days × ₦2,000". */
export function usePriceFormula(): (car: CarTerms, range: DateRange, currency: Currency) => string {
  const { t } = useTranslation('common');
  const language = useLanguage();
  return (car, range, currency) => {
    const days = t('days', { count: countRentalDays(range) });
    return `${days} × ${formatAmount(car.daily_rate, currency, language)}`;
  };
}

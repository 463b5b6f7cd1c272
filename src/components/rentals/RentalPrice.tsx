import type { Currency } from '@ayari/domain/money/currencies';
import { getRentalAmount } from '@ayari/domain/rentals/cars';
import type { CarTerms, DateRange } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { usePriceFormula } from '../../hooks/rentals/usePriceFormula';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../common/DetailRow';
import { Stack } from '../common/Stack';
import { TotalRow } from '../common/TotalRow';

export function RentalPrice({
  car,
  range,
  currency,
}: {
  car: CarTerms;
  range: DateRange;
  currency: Currency;
}) {
  const { t } = useTranslation(['cars', 'common']);
  const { formatAmount } = useFormatters();
  const getPriceFormula = usePriceFormula();
  return (
    <Stack>
      <DetailRow label={t('price')} value={getPriceFormula(car, range, currency)} />
      <TotalRow
        label={t('common:total')}
        value={formatAmount(getRentalAmount(car, range), currency)}
      />
    </Stack>
  );
}

import type { Currency } from '@ayari/domain/money/currencies';
import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import { FUELS, TRANSMISSIONS } from '@ayari/domain/rentals/documents';
import { MIN_SEAT_OPTIONS, type CarFilter } from '@ayari/domain/rentals/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldError } from '../../hooks/useFieldError';
import type { CarSearchFilters } from '../../types/cars';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { AmountField } from '../fields/AmountField';

interface CarFilterSheetProps {
  visible: boolean;
  filters: CarSearchFilters;
  currency: Currency;
  onApply: (filters: CarSearchFilters) => void;
  onClose: () => void;
}

export function CarFilterSheet({
  visible,
  filters,
  currency,
  onApply,
  onClose,
}: CarFilterSheetProps) {
  const { t } = useTranslation(['cars', 'common']);
  const translateError = useFieldError();
  const [edits, setEdits] = useState<Partial<CarFilter & { rateText: string }>>({});
  const [rateError, setRateError] = useState<string>();
  const appliedRateText =
    filters.maxDailyRate === null ? '' : formatAmountInput(filters.maxDailyRate, currency);
  const { rateText = appliedRateText, ...choices } = { ...filters, ...edits };

  function editFilters(changes: typeof edits) {
    setEdits({ ...edits, ...changes });
    setRateError(undefined);
  }

  function discardEdits() {
    setEdits({});
    setRateError(undefined);
  }

  function applyEdits() {
    if (rateText.trim() === '') return onApply({ ...choices, maxDailyRate: null });
    const rate = parseAmount(rateText, currency);
    if (rate.ok) onApply({ ...choices, maxDailyRate: rate.value });
    else setRateError(rate.code);
  }

  function listOptions<Value>(values: readonly Value[], getLabel: (value: Value) => string) {
    return [
      { value: null, label: t('search.any') },
      ...values.map((value) => ({ value, label: getLabel(value) })),
    ];
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('search.filters')}
      onClose={onClose}
      onHidden={discardEdits}
      footer={<Button label={t('search.apply')} onPress={applyEdits} />}
    >
      <AmountField
        label={t('search.maxRate')}
        placeholder={t('common:optional')}
        currency={currency}
        value={rateText}
        error={translateError(rateError)}
        onChange={(text) => editFilters({ rateText: text })}
      />
      <ChoicePills
        label={t('fields.seats')}
        options={listOptions(MIN_SEAT_OPTIONS, (seatCount) => `${seatCount}+`)}
        value={choices.minSeats}
        onChange={(minSeats) => editFilters({ minSeats })}
      />
      <ChoicePills
        label={t('fields.transmission')}
        options={listOptions(TRANSMISSIONS, (value) => t(`transmissions.${value}`))}
        value={choices.transmission}
        onChange={(transmission) => editFilters({ transmission })}
      />
      <ChoicePills
        label={t('fields.fuel')}
        options={listOptions(FUELS, (value) => t(`fuels.${value}`))}
        value={choices.fuel}
        onChange={(fuel) => editFilters({ fuel })}
      />
    </BottomSheet>
  );
}

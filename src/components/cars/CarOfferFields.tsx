import { getCarToday, getLastListableDate } from '@ayari/domain/rentals/dates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CarFormState } from '../../hooks/cars/useCarForm';
import { useNow } from '../../hooks/useNow';
import { Stack } from '../common/Stack';
import { AmountField } from '../fields/AmountField';
import { DateField } from '../fields/DateField';
import { FormField } from '../forms/FormField';
import { TownField } from '../towns/TownField';

const DATE_FIELDS = ['available_from', 'available_to'] as const;

export function CarOfferFields({ form: { control, currency, setTown } }: { form: CarFormState }) {
  const { t } = useTranslation('cars');
  const townId = useWatch({ control, name: 'town_id' });
  const today = getCarToday({ town_id: townId }, useNow());
  return (
    <Stack gap="lg">
      <TownField label={t('fields.town')} value={townId} onChange={setTown} />
      <FormField
        control={control}
        name="daily_rate"
        render={(field) => (
          <AmountField label={t('fields.dailyRate')} currency={currency} {...field} />
        )}
      />
      {DATE_FIELDS.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={(field) => (
            <DateField
              label={t(`fields.${name}`)}
              minDate={today}
              maxDate={getLastListableDate(today)}
              {...field}
            />
          )}
        />
      ))}
    </Stack>
  );
}

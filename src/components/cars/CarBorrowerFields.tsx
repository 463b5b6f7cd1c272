import { LIMITS } from '@ayari/domain/limits';
import { useTranslation } from 'react-i18next';
import type { CarFormState } from '../../hooks/cars/useCarForm';
import { MenuGroup } from '../common/MenuGroup';
import { Stack } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { FormField } from '../forms/FormField';

export function CarBorrowerFields({ form: { control } }: { form: CarFormState }) {
  const { t } = useTranslation('cars');
  return (
    <Stack gap="lg">
      <MenuGroup>
        <FormField
          control={control}
          name="requires_verified_phone"
          render={({ value, onChange }) => (
            <SwitchRow label={t('fields.verifiedPhone')} value={value} onChange={onChange} />
          )}
        />
        <FormField
          control={control}
          name="required_trip_count"
          render={(field) => (
            <Stepper
              label={t('fields.requiredTrips')}
              description={t('fields.requiredTripsHint')}
              min={0}
              max={LIMITS.carRequiredTrips}
              {...field}
            />
          )}
        />
      </MenuGroup>
      <FormField
        control={control}
        name="rules"
        render={({ onChange, ...field }) => (
          <TextField
            multiline
            label={t('fields.rules')}
            hint={t('fields.rulesHint')}
            characterLimit={LIMITS.carRulesLength}
            onChangeText={onChange}
            {...field}
          />
        )}
      />
    </Stack>
  );
}

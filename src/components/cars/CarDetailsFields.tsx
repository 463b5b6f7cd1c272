import { LIMITS } from '@ayari/domain/limits';
import { FUELS, TRANSMISSIONS } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import type { CarFormState } from '../../hooks/cars/useCarForm';
import { ChoicePills } from '../common/ChoicePills';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { TextField, type TextFieldProps } from '../common/TextField';
import { FormField } from '../forms/FormField';
import { PhotoGridField } from '../photos/PhotoGridField';

export function CarDetailsFields({ form: { control, uploads } }: { form: CarFormState }) {
  const { t } = useTranslation('cars');

  function renderTextField(
    name: 'make' | 'model' | 'year' | 'colour' | 'plate',
    inputProps?: Partial<TextFieldProps>,
  ) {
    return (
      <FormField
        control={control}
        name={name}
        render={({ onChange, ...field }) => (
          <TextField
            label={t(`fields.${name}`)}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={onChange}
            {...field}
            {...inputProps}
          />
        )}
      />
    );
  }

  return (
    <Stack gap="lg">
      <PhotoGridField label={t('fields.photos')} hint={t('fields.photosHint')} uploads={uploads} />
      <Row wrap align="flex-start">
        <Column>{renderTextField('make')}</Column>
        <Column>{renderTextField('model')}</Column>
      </Row>
      <Row wrap align="flex-start">
        <Column>{renderTextField('year', { inputMode: 'numeric' })}</Column>
        <Column>{renderTextField('colour')}</Column>
      </Row>
      {renderTextField('plate', { autoCapitalize: 'characters', hint: t('fields.plateHint') })}
      <FormField
        control={control}
        name="seats"
        render={(field) => (
          <Stepper
            icon="car-seat"
            label={t('fields.seats')}
            description={t('fields.seatsHint')}
            min={1}
            max={LIMITS.carSeats}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="transmission"
        render={(field) => (
          <ChoicePills
            label={t('fields.transmission')}
            options={TRANSMISSIONS.map((value) => ({ value, label: t(`transmissions.${value}`) }))}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="fuel"
        render={(field) => (
          <ChoicePills
            label={t('fields.fuel')}
            options={FUELS.map((value) => ({ value, label: t(`fuels.${value}`) }))}
            {...field}
          />
        )}
      />
    </Stack>
  );
}

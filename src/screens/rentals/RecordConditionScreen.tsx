import { conditionSchema } from '@ayari/domain/rentals/contract';
import { CAR_SIDES, FUEL_LEVELS, type CarSide } from '@ayari/domain/rentals/documents';
import { wholeNumberTextSchema } from '@ayari/domain/rentals/parseWholeNumber';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { PhotoFormFooter } from '../../components/cars/PhotoFormFooter';
import { Callout } from '../../components/common/Callout';
import { ChoicePills } from '../../components/common/ChoicePills';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { FormField } from '../../components/forms/FormField';
import { PhotoSlot } from '../../components/photos/PhotoSlot';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../types/navigation';

const readingsSchema = z.object({
  fuel_level: conditionSchema.shape.fuel_level,
  odometer_km: wholeNumberTextSchema.pipe(conditionSchema.shape.odometer_km),
});

const SIDE_ROWS = [
  ['front', 'back'],
  ['left', 'right'],
] as const;

export function RecordConditionScreen({ navigation, route }: ScreenProps<'RecordCondition'>) {
  const { t } = useTranslation('rentals');
  const { rentalId, stage } = route.params;
  const command = useCommand('recordCondition');
  const { control, formState, handleSubmit } = useZodForm(readingsSchema, { odometer_km: '' });
  const uploads = {
    front: usePhotoUploads({ maxCount: 1 }),
    back: usePhotoUploads({ maxCount: 1 }),
    left: usePhotoUploads({ maxCount: 1 }),
    right: usePhotoUploads({ maxCount: 1 }),
  };
  const hasPhoto = (side: CarSide) => uploads[side].items.length > 0;
  const allowRemoval = useDiscardGuard(formState.isDirty || CAR_SIDES.some(hasPhoto));
  const missingSides = formState.isSubmitted ? CAR_SIDES.filter((side) => !hasPhoto(side)) : [];

  const submitRecord = handleSubmit(async (readings) => {
    const photoUrls = conditionSchema.shape.photo_urls.safeParse(
      Object.fromEntries(CAR_SIDES.map((side) => [side, uploads[side].urls[0]])),
    );
    if (!photoUrls.success) return;
    const condition = { ...readings, photo_urls: photoUrls.data };
    const result = await command.run({ rental_id: rentalId, stage, condition });
    if (!result.ok) return;
    allowRemoval();
    navigation.popTo('Rental', { rentalId });
  });

  return (
    <Screen
      title={t(`condition.record.${stage}`)}
      footer={
        <PhotoFormFooter
          label={t('condition.save')}
          command={command}
          hasErrors={missingSides.length > 0 || Object.keys(formState.errors).length > 0}
          arePhotosSent={CAR_SIDES.every((side) => uploads[side].isComplete)}
          onSubmit={() => void submitRecord()}
        />
      }
    >
      <Callout icon="lock-outline" message={t('condition.intro')} />
      {SIDE_ROWS.map((sides) => (
        <Row key={sides[0]} align="flex-start">
          {sides.map((side) => (
            <Stack key={side} fill>
              <PhotoSlot
                label={t(`condition.sides.${side}`)}
                uploads={uploads[side]}
                error={missingSides.includes(side) ? t('condition.photoRequired') : undefined}
              />
            </Stack>
          ))}
        </Row>
      ))}
      <FormField
        control={control}
        name="fuel_level"
        render={(field) => (
          <ChoicePills
            label={t('condition.fuel')}
            options={FUEL_LEVELS.map((value) => ({
              value,
              label: t(`condition.fuelLevels.${value}`),
            }))}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="odometer_km"
        render={({ onChange, ...field }) => (
          <TextField
            icon="counter"
            inputMode="numeric"
            label={t('condition.odometer')}
            hint={t('condition.odometerHint')}
            onChangeText={onChange}
            {...field}
          />
        )}
      />
    </Screen>
  );
}

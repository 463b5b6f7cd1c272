import { LIMITS } from '@ayari/domain/limits';
import { useTranslation } from 'react-i18next';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Stack } from '../../common/Stack';
import { Text } from '../../common/Text';
import { TextField } from '../../common/TextField';
import { ListedCarPills } from './ListedCarPills';
import { OfferField } from './OfferField';

export function CarFields() {
  const { t } = useTranslation('offer');
  return (
    <>
      <ListedCarPills />
      <OfferField
        name="car.description"
        render={({ onChange, ...field }) => (
          <TextField
            {...field}
            label={t('car.description')}
            placeholder={t('car.placeholder')}
            autoCapitalize="words"
            characterLimit={LIMITS.carTextLength}
            onChangeText={onChange}
          />
        )}
      />
      <Stack gap="sm">
        <Row wrap align="flex-start">
          <Column>
            <OfferField
              name="car.colour"
              render={({ onChange, ...field }) => (
                <TextField {...field} label={t('car.colour')} onChangeText={onChange} />
              )}
            />
          </Column>
          <Column>
            <OfferField
              name="plate"
              render={({ onChange, ...field }) => (
                <TextField
                  {...field}
                  label={t('car.plate')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  onChangeText={onChange}
                />
              )}
            />
          </Column>
        </Row>
        <Text variant="caption" tone="muted">
          {t('car.plateHint')}
        </Text>
      </Stack>
    </>
  );
}

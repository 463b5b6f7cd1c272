import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { DateField } from '../../fields/DateField';
import { TimeField } from '../../fields/TimeField';
import { OfferField } from './OfferField';

export function DepartureFields() {
  const { t } = useTranslation('offer');
  const { origin, minDate, maxDate } = useOfferFields();
  const isOtherTimeZone = origin.time_zone !== getTown(useCurrentUser().home_town_id).time_zone;
  return (
    <Row wrap align="flex-start">
      <Column minWidth={164}>
        <OfferField
          name="date"
          render={(field) => (
            <DateField
              {...field}
              label={t('date')}
              value={field.value || null}
              minDate={minDate}
              maxDate={maxDate}
            />
          )}
        />
      </Column>
      <Column minWidth={112}>
        <OfferField
          name="time"
          render={(field) => (
            <TimeField
              {...field}
              label={t('time')}
              value={field.value || null}
              hint={isOtherTimeZone ? t('localTime', { town: origin.name }) : undefined}
            />
          )}
        />
      </Column>
    </Row>
  );
}

import type { Rental } from '@ayari/domain/rentals/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useRentalPlate } from '../../hooks/rentals/useRentalPlate';
import { useFormatters } from '../../hooks/useFormatters';
import { CarSummary } from '../cars/CarSummary';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Divider } from '../common/Divider';

export function RentalTerms({ rental }: { rental: Rental }) {
  const { t } = useTranslation(['rentals', 'cars']);
  const { formatDate } = useFormatters();
  const plate = useRentalPlate(rental);
  const { car } = rental;
  return (
    <Card>
      <CarSummary
        car={car}
        photoUrl={car.photo_url}
        subtitle={`${car.year} · ${car.colour} · ${getTown(car.town_id).name}`}
      />
      <Divider />
      {plate !== undefined && (
        <DetailRow label={t('cars:fields.plate')} value={plate} tone="accent" />
      )}
      <DetailRow label={t('firstDay')} value={formatDate(rental.start_date)} />
      <DetailRow label={t('lastDay')} value={formatDate(rental.end_date)} />
    </Card>
  );
}

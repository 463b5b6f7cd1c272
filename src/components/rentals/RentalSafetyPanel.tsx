import { getCarName } from '@ayari/domain/rentals/cars';
import type { Rental } from '@ayari/domain/rentals/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useRentalPlate } from '../../hooks/rentals/useRentalPlate';
import { SafetyPanel } from '../safety/SafetyPanel';

export function RentalSafetyPanel({ rental, compact }: { rental: Rental; compact?: boolean }) {
  const { t } = useTranslation('rentals');
  const getDateRangeText = useDateRangeText();
  const plate = useRentalPlate(rental);
  const town = getTown(rental.car.town_id);
  const tripText = t('shareText', {
    car: [getCarName(rental.car), rental.car.colour, plate].filter(Boolean).join(', '),
    town: town.name,
    dates: getDateRangeText(rental),
    owner: rental.owner.display_name,
    borrower: rental.borrower.display_name,
  });
  return <SafetyPanel compact={compact} country={town.country} tripText={tripText} />;
}

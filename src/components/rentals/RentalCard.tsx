import type { Rental } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useRentalView } from '../../hooks/rentals/useRentalView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CarSummary } from '../cars/CarSummary';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PersonRow } from '../common/PersonRow';
import { StatusPill } from '../common/StatusPill';
import { Text } from '../common/Text';
import { RENTAL_PHASE_STYLES } from './phaseStyles';

export function RentalCard({ rental }: { rental: Rental }) {
  const { t } = useTranslation('rentals');
  const navigation = useAppNavigation();
  const getDateRangeText = useDateRangeText();
  const { phase, actions, otherParty, textParams } = useRentalView(rental);
  const needsAction = actions.respond || actions.confirmHandover || actions.denyReturn;
  return (
    <Card
      variant={needsAction ? 'emphasis' : 'default'}
      onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
    >
      <CarSummary
        car={rental.car}
        photoUrl={rental.car.photo_url}
        subtitle={getDateRangeText(rental)}
      >
        <StatusPill label={t(`phases.${phase}.title`)} tone={RENTAL_PHASE_STYLES[phase].tone} />
      </CarSummary>
      <Divider />
      <PersonRow
        compact
        person={otherParty}
        right={
          <Text variant="subtitle" tone="accent">
            {textParams.amount}
          </Text>
        }
      />
    </Card>
  );
}

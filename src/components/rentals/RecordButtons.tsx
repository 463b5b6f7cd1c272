import { canRecordCondition } from '@ayari/domain/rentals/actions';
import { CONDITION_STAGES } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common/Button';

/** A button for each condition record that the user can write now. */
export function RecordButtons({ view: { rental, role, nowMs } }: { view: RentalView }) {
  const { t } = useTranslation('rentals');
  const navigation = useAppNavigation();
  const openStages = CONDITION_STAGES.filter((stage) =>
    canRecordCondition(rental, role, stage, nowMs),
  );
  return openStages.map((stage) => (
    <Button
      key={stage}
      variant="secondary"
      icon="camera-outline"
      label={t(`condition.record.${stage}`)}
      onPress={() => navigation.navigate('RecordCondition', { rentalId: rental.id, stage })}
    />
  ));
}

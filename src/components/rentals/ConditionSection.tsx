import { canRecordCondition } from '@ayari/domain/rentals/actions';
import { getCarTimeZone } from '@ayari/domain/rentals/dates';
import { CONDITION_STAGES } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ConditionComparison } from './ConditionComparison';

export function ConditionSection({ view: { rental, role, nowMs } }: { view: RentalView }) {
  const { t } = useTranslation('rentals');
  const navigation = useAppNavigation();
  const records = rental.condition_records;
  const openStages = CONDITION_STAGES.filter((stage) =>
    canRecordCondition(rental, role, stage, nowMs),
  );
  if (records.length === 0 && openStages.length === 0) return null;
  return (
    <Section title={t('condition.title')}>
      {records.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('condition.intro')}
        </Text>
      )}
      {openStages.map((stage) => (
        <Button
          key={stage}
          variant="secondary"
          icon="camera-outline"
          label={t(`condition.record.${stage}`)}
          onPress={() => navigation.navigate('RecordCondition', { rentalId: rental.id, stage })}
        />
      ))}
      {records.length > 0 && (
        <ConditionComparison records={records} timeZone={getCarTimeZone(rental.car)} />
      )}
    </Section>
  );
}

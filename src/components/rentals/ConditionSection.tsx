import { getCarTimeZone } from '@ayari/domain/rentals/dates';
import type { Rental } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { Section } from '../common/Section';
import { ConditionComparison } from './ConditionComparison';

export function ConditionSection({ rental }: { rental: Rental }) {
  const { t } = useTranslation('rentals');
  if (rental.condition_records.length === 0) return null;
  return (
    <Section title={t('condition.title')}>
      <ConditionComparison
        records={rental.condition_records}
        timeZone={getCarTimeZone(rental.car)}
      />
    </Section>
  );
}

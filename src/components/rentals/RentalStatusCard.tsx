import { getCarTimeZone } from '@ayari/domain/rentals/dates';
import { getNextDeadline } from '@ayari/domain/rentals/lifecycle';
import { isAbortedPhase } from '@ayari/domain/rentals/phases';
import { useTranslation } from 'react-i18next';
import type { RentalView } from '../../hooks/rentals/useRentalView';
import { useFormatters } from '../../hooks/useFormatters';
import { StatusCard } from '../common/StatusCard';
import { RENTAL_PHASE_STYLES } from './phaseStyles';
import { RecordButtons } from './RecordButtons';

export function RentalStatusCard({ view }: { view: RentalView }) {
  const { t } = useTranslation('rentals');
  const { formatDate, formatDateTime } = useFormatters();
  const { rental, phase, role, textParams } = view;

  function getMessage(): string {
    if (isAbortedPhase(phase)) {
      const wasPaid = rental.held_amount + rental.refunded_amount > 0;
      return wasPaid ? t(`outcome.${role}`, textParams) : t('outcome.unpaid');
    }
    const deadline = getNextDeadline(rental);
    return t(`phases.${phase}.${role}`, {
      ...textParams,
      start: formatDate(rental.start_date),
      end: formatDate(rental.end_date),
      deadline: deadline ? formatDateTime(deadline.dueMs, getCarTimeZone(rental.car)) : '',
    });
  }

  return (
    <StatusCard
      {...RENTAL_PHASE_STYLES[phase]}
      title={t(`phases.${phase}.title`)}
      message={getMessage()}
    >
      <RecordButtons view={view} />
    </StatusCard>
  );
}

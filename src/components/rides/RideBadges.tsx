import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripFormatters } from '../../hooks/riding/useTripFormatters';
import { FactChip } from '../common/FactChip';
import { Row } from '../common/Row';

interface RideBadgesProps {
  /** A ride or a booking. */
  trip: { women_only: boolean; delay_minutes: number; instant_booking?: boolean };
  crossesBorder: boolean;
  /** Chips that precede the badges. */
  children?: ReactNode;
}

export function RideBadges({ trip, crossesBorder, children }: RideBadgesProps) {
  const { t } = useTranslation(['rides', 'common']);
  const { formatDuration } = useTripFormatters();
  const isDelayed = trip.delay_minutes > 0;
  if (!(children || isDelayed || trip.women_only || trip.instant_booking || crossesBorder)) {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {children}
      {isDelayed && (
        <FactChip
          icon="clock-alert-outline"
          tone="warning"
          label={t('badges.delay', { duration: formatDuration(trip.delay_minutes) })}
        />
      )}
      {trip.women_only && (
        <FactChip icon="human-female" tone="women" label={t('common:womenOnly')} />
      )}
      {trip.instant_booking && <FactChip icon="flash" tone="accent" label={t('badges.instant')} />}
      {crossesBorder && <FactChip icon="passport" tone="info" label={t('badges.border')} />}
    </Row>
  );
}

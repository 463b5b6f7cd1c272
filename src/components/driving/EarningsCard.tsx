import type { Booking, Ride } from '@ayari/domain/rides/documents';
import { EARNING_STAGES, sumEarnings } from '@ayari/domain/rides/earnings';
import { hasOpenDispute } from '@ayari/domain/rides/lifecycle';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useHomeTimeZone } from '../../hooks/wallet/useHomeTimeZone';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { TotalRow } from '../common/TotalRow';

/** Renders nothing until a passenger has paid. */
export function EarningsCard({ ride, bookings }: { ride: Ride; bookings: Booking[] }) {
  const { t } = useTranslation(['trips', 'common']);
  const { formatAmount, formatDateTime } = useFormatters();
  const timeZone = useHomeTimeZone();
  const earnings = sumEarnings(bookings);
  if (earnings.total === 0) return null;
  const clearingBookings = bookings.filter(
    (booking) => booking.clearing_amount > 0 && !hasOpenDispute(booking),
  );
  const clearsAtMs = Math.max(...clearingBookings.map((booking) => booking.clears_at ?? 0));

  return (
    <Section title={t('earnings.title')}>
      <Card>
        {EARNING_STAGES.filter((stage) => earnings[stage] > 0).map((stage) => (
          <DetailRow
            key={stage}
            label={t(`earnings.${stage}`)}
            value={formatAmount(earnings[stage], ride.currency)}
          />
        ))}
        <TotalRow label={t('common:total')} value={formatAmount(earnings.total, ride.currency)} />
        {earnings.held > 0 && (
          <Text variant="caption" tone="secondary">
            {t('earnings.heldNote')}
          </Text>
        )}
        {earnings.clearing > 0 && (
          <Text variant="caption" tone="secondary">
            {t('earnings.clearingNote', { time: formatDateTime(clearsAtMs, timeZone) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

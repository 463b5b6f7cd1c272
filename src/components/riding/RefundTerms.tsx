import { LIMITS } from '@ayari/domain/limits';
import { isLateCancellation } from '@ayari/domain/rides/pricing';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { TermsLine } from './TermsLine';

interface RefundTermsProps {
  departureMs: number;
  /** The town in whose time zone the deadline is shown. */
  townId: string;
}

export function RefundTerms({ departureMs, townId }: RefundTermsProps) {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  const isLate = isLateCancellation(departureMs, useNow());
  const time = formatDateTime(departureMs - LIMITS.lateCancellationMs, getTown(townId).time_zone);
  return (
    <TermsLine
      icon="cash-refund"
      text={isLate ? t('refundTerms.half') : t('refundTerms.full', { time })}
    />
  );
}

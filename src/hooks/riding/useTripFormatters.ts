import type { RideStop } from '@ayari/domain/rides/documents';
import { applyDelay } from '@ayari/domain/rides/schedule';
import { getStopDate } from '@ayari/domain/rides/search';
import { getLocalTime } from '@ayari/domain/time/zonedTime';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

export type TimedStop = Pick<RideStop, 'town_id' | 'stop_at'>;

export function delayStop<Stop extends TimedStop>(stop: Stop, delayMinutes: number): Stop {
  return { ...stop, stop_at: applyDelay(stop.stop_at, delayMinutes) };
}

/** `useFormatters`, plus durations and the times of stops, each in its own town's time zone. */
export function useTripFormatters() {
  const { t } = useTranslation('rides');
  const formatters = useFormatters();

  function formatDuration(totalMinutes: number): string {
    const hours = String(Math.floor(totalMinutes / 60));
    const minutes = String(totalMinutes % 60);
    if (hours === '0') return t('duration.minutes', { minutes });
    if (minutes === '0') return t('duration.hours', { hours });
    return t('duration.hoursAndMinutes', { hours, minutes });
  }

  function formatStopDateTime(stop: TimedStop): string {
    return formatters.formatRelativeDateTime(stop.stop_at, getTown(stop.town_id).time_zone);
  }

  /** Includes the day only if it differs from the day of `referenceStop`. */
  function formatStopTime(stop: TimedStop, referenceStop: TimedStop): string {
    if (getStopDate(stop) !== getStopDate(referenceStop)) return formatStopDateTime(stop);
    return getLocalTime(stop.stop_at, getTown(stop.town_id).time_zone);
  }

  return { ...formatters, formatDuration, formatStopDateTime, formatStopTime };
}

import type { DateRange } from '@ayari/domain/rentals/documents';
import { formatDate } from '@ayari/domain/time/formatDates';
import { useLanguage } from '../useLanguage';

/** "Sat 9 Jan – Mon 11 Jan", or a single date for a one-day range. */
export function useDateRangeText(): (range: DateRange) => string {
  const language = useLanguage();
  return ({ start_date, end_date }) =>
    [...new Set([start_date, end_date])].map((date) => formatDate(date, language)).join(' – ');
}

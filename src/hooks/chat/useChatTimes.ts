import { formatDate, formatDayAndMonth, formatLongDate } from '@ayari/domain/time/formatDates';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';
import { useNow } from '../useNow';

// A message belongs to no town, so its time is shown in the phone's own zone.

export function formatMessageTime(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm');
}

export function useChatTimes() {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const nowMs = useNow();
  const countDaysAgo = (timeMs: number) => differenceInCalendarDays(nowMs, timeMs);

  function formatDayHeading(timeMs: number): string {
    if (countDaysAgo(timeMs) <= 0) return t('today');
    if (countDaysAgo(timeMs) === 1) return t('yesterday');
    const format = isSameYear(nowMs, timeMs) ? formatDate : formatLongDate;
    return format(lightFormat(timeMs, 'yyyy-MM-dd'), language);
  }

  function formatListTime(timeMs: number): string {
    if (countDaysAgo(timeMs) <= 0) return formatMessageTime(timeMs);
    if (countDaysAgo(timeMs) === 1) return t('yesterday');
    if (!isSameYear(nowMs, timeMs)) return lightFormat(timeMs, 'dd/MM/yyyy');
    return formatDayAndMonth(lightFormat(timeMs, 'yyyy-MM-dd'), language);
  }

  return { formatDayHeading, formatListTime };
}

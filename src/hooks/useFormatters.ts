import type { Currency } from '@ayari/domain/money/currencies';
import { formatAmount, formatSignedAmount } from '@ayari/domain/money/formatAmount';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatMonth,
  formatWeekday,
} from '@ayari/domain/time/formatDates';
import { getLocalDate, getLocalTime } from '@ayari/domain/time/zonedTime';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

/** The amount and date formatters, bound to the current language. */
export function useFormatters() {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const nowMs = useNow();

  return useMemo(() => {
    /** "Today", "Tomorrow" or "Yesterday" in `timeZone`, and otherwise "Sat 9 Jan". */
    function formatRelativeDay(date: string, timeZone: string): string {
      const today = getLocalDate(nowMs, timeZone);
      if (date === today) return t('today');
      if (date === addDaysToDate(today, 1)) return t('tomorrow');
      if (date === addDaysToDate(today, -1)) return t('yesterday');
      return formatDate(date, language);
    }

    /** "Tomorrow, 08:30". */
    function formatRelativeDateTime(instantMs: number, timeZone: string): string {
      const day = formatRelativeDay(getLocalDate(instantMs, timeZone), timeZone);
      return `${day}, ${getLocalTime(instantMs, timeZone)}`;
    }

    return {
      formatAmount: (amount: number, currency: Currency) =>
        formatAmount(amount, currency, language),
      formatSignedAmount: (amount: number, currency: Currency) =>
        formatSignedAmount(amount, currency, language),
      formatDate: (date: string) => formatDate(date, language),
      formatLongDate: (date: string) => formatLongDate(date, language),
      formatMonth: (date: string) => formatMonth(date, language),
      formatWeekday: (date: string) => formatWeekday(date, language),
      formatDateTime: (instantMs: number, timeZone: string) =>
        formatDateTime(instantMs, timeZone, language),
      formatRelativeDay,
      formatRelativeDateTime,
    };
  }, [t, language, nowMs]);
}

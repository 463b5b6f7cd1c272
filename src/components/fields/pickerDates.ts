import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { PickerFieldProps } from './pickerTypes';

// Native pickers exchange Date objects in the device's time zone. Only their wall-clock fields are
// read, so the result is the date or time that the user saw, in any zone.

/** A day without a daylight saving transition, on which every time of day exists. */
const TIME_PICKER_DATE = '2001-01-15';
const DEFAULT_TIME = '08:00';

export function formatPickerDate(date: Date, mode: PickerFieldProps['mode']): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function clampDate(date: string, minDate?: string, maxDate?: string): string {
  const cappedDate = maxDate && date > maxDate ? maxDate : date;
  return minDate && cappedDate < minDate ? minDate : cappedDate;
}

/** The initial value and the range of the native picker. */
export function getPickerOptions({ mode, value, minDate, maxDate }: PickerFieldProps) {
  if (mode === 'time') {
    return { mode, value: parseISO(`${TIME_PICKER_DATE}T${value || DEFAULT_TIME}`) };
  }
  const initialDate = clampDate(value || formatPickerDate(new Date(), mode), minDate, maxDate);
  return {
    mode,
    value: parseISO(`${initialDate}T12:00`),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    // The picker throws if maximumDate precedes minimumDate.
    maximumDate: maxDate ? endOfDay(parseISO(clampDate(maxDate, minDate))) : undefined,
  };
}

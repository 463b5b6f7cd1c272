import { formatDate } from '@ayari/domain/time/formatDates';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { PickerField } from './PickerField';
import type { PickerFieldProps } from './pickerTypes';

type DateFieldProps = Omit<PickerFieldProps, 'mode' | 'icon' | 'displayValue'>;

export function DateField({ error, ...props }: DateFieldProps) {
  const { t } = useTranslation('fields');
  const language = useLanguage();
  const { value, minDate, maxDate } = props;

  // A browser accepts any typed date, and the range can move after a date was picked.
  function getRangeError(): string | null {
    if (value && minDate && value < minDate) {
      return t('validation.date_too_early', { min: formatDate(minDate, language) });
    }
    if (value && maxDate && value > maxDate) {
      return t('validation.date_too_late', { max: formatDate(maxDate, language) });
    }
    return null;
  }

  return (
    <PickerField
      {...props}
      mode="date"
      icon="calendar-month-outline"
      displayValue={value && formatDate(value, language)}
      error={error ?? getRangeError()}
    />
  );
}

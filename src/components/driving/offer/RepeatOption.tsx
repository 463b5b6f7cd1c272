import { listDepartureDates } from '@ayari/domain/rides/schedule';
import { addDaysToDate, dateSchema, getWeekday, listDates } from '@ayari/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { FieldFrame } from '../../common/FieldFrame';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Row';
import { DateField } from '../../fields/DateField';
import { OfferField } from './OfferField';
import { OptionCard } from './OptionCard';

/** Any week from Monday to Sunday, for the names of the weekdays. */
const WEEK_DATES = listDates('2024-01-01', '2024-01-07');
const DEFAULT_REPEAT_DAY_COUNT = 28;

export function RepeatOption() {
  const { t } = useTranslation('offer');
  const { formatDate, formatWeekday } = useFormatters();
  const { values, minDate, maxDate, setField } = useOfferFields();
  const { date, repeat } = values;
  const isInRange = (candidate: string) =>
    dateSchema.safeParse(candidate).success && candidate >= minDate && candidate <= maxDate;

  function toggleRepeat(isOn: boolean) {
    if (isOn && repeat.until_date === '' && isInRange(date)) {
      const untilDate = addDaysToDate(date, DEFAULT_REPEAT_DAY_COUNT);
      setField('repeat', {
        weekdays: [getWeekday(date)],
        until_date: untilDate < maxDate ? untilDate : addDaysToDate(maxDate, -1),
      });
    }
    setField('isRepeated', isOn);
  }

  function toggleWeekday(weekday: number) {
    const others = repeat.weekdays.filter((other) => other !== weekday);
    setField('repeat.weekdays', repeat.weekdays.includes(weekday) ? others : [...others, weekday]);
  }

  function getSummary() {
    if (!isInRange(date) || !isInRange(repeat.until_date)) return undefined;
    return t('repeat.summary', {
      count: listDepartureDates(date, repeat).length,
      day: formatDate(date),
    });
  }

  return (
    <OptionCard
      icon="repeat"
      label={t('repeat.label')}
      description={t('repeat.description')}
      value={values.isRepeated}
      onChange={toggleRepeat}
    >
      <OfferField
        name="repeat.weekdays"
        render={({ error }) => (
          <FieldFrame label={t('repeat.weekdays')} error={error && t('repeat.weekdayRequired')}>
            <Row wrap gap="sm">
              {WEEK_DATES.map((weekDate) => (
                <Pill
                  key={weekDate}
                  label={formatWeekday(weekDate)}
                  selected={repeat.weekdays.includes(getWeekday(weekDate))}
                  onPress={() => toggleWeekday(getWeekday(weekDate))}
                />
              ))}
            </Row>
          </FieldFrame>
        )}
      />
      <OfferField
        name="repeat.until_date"
        render={(field) => (
          <DateField
            {...field}
            label={t('repeat.until')}
            value={field.value || null}
            minDate={isInRange(date) ? date : minDate}
            maxDate={maxDate}
            hint={getSummary()}
          />
        )}
      />
    </OptionCard>
  );
}

import { includesDate, type DayStatus } from '@ayari/domain/rentals/dates';
import type { DateRange } from '@ayari/domain/rentals/documents';
import { addMonths, getMonth, listMonthWeeks } from '@ayari/domain/rentals/monthGrid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  minDate: string;
  maxDate: string;
  range?: DateRange | null;
  getStatus: (date: string) => DayStatus;
  disabledStatuses?: readonly DayStatus[];
  onPressDate: (date: string) => void;
}

export function MonthCalendar({
  minDate,
  maxDate,
  range = null,
  getStatus,
  disabledStatuses = ['unavailable'],
  onPressDate,
}: MonthCalendarProps) {
  const { t } = useTranslation('cars');
  const { formatMonth, formatWeekday } = useFormatters();
  const [month, setMonth] = useState(getMonth(range?.start_date ?? minDate));
  const weeks = listMonthWeeks(month);

  function renderDay(date: string) {
    const status = getStatus(date);
    return (
      <CalendarDay
        date={date}
        status={status}
        isSelected={range !== null && includesDate(range, date)}
        disabled={disabledStatuses.includes(status)}
        onPress={() => onPressDate(date)}
      />
    );
  }

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          disabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="subtitle" align="center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        <Row aria-hidden gap="none" style={styles.weekdays}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="micro"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
              style={styles.column}
            >
              {formatWeekday(date)}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="none">
            {week.map((date) => (
              <View key={date} style={styles.column}>
                {getMonth(date) === month && renderDay(date)}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On a 320 px phone the grid extends into the gutters, to keep seven 44 px targets.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * 44 },
  weekdays: { paddingVertical: spacing.xs },
  column: { flex: 1 },
});

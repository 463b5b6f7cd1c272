import { findRangeRefusal, getLastListableDate } from '@ayari/domain/rentals/dates';
import type { DateRange } from '@ayari/domain/rentals/documents';
import { selectRangeDate } from '@ayari/domain/rentals/monthGrid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { MonthCalendar } from './MonthCalendar';

interface DateRangeSheetProps {
  visible: boolean;
  today: string;
  range: DateRange | null;
  onApply: (range: DateRange | null) => void;
  onClose: () => void;
}

export function DateRangeSheet({ visible, today, range, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation('cars');
  const getFailureText = useFailureText();
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const selection = editedRange ?? range;
  const refusal = selection && findRangeRefusal(selection, today);
  return (
    <BottomSheet
      visible={visible}
      title={t('search.dates')}
      onClose={onClose}
      onHidden={() => setEditedRange(null)}
      footer={
        <>
          {refusal && <Callout tone="danger" message={getFailureText(refusal)} />}
          <Button
            label={t('search.apply')}
            disabled={refusal !== null}
            onPress={() => onApply(selection)}
          />
          {range && (
            <Button variant="text" label={t('search.anyDates')} onPress={() => onApply(null)} />
          )}
        </>
      }
    >
      <Text variant="caption" tone="secondary">
        {t('calendar.rangeHint')}
      </Text>
      <MonthCalendar
        minDate={today}
        maxDate={getLastListableDate(today)}
        range={selection}
        getStatus={(date) => (date < today ? 'unavailable' : 'free')}
        onPressDate={(date) => setEditedRange(selectRangeDate(editedRange, date))}
      />
    </BottomSheet>
  );
}

import type { DayStatus } from '@ayari/domain/rentals/dates';
import { formatLongDate } from '@ayari/domain/time/formatDates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type TextTone } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CalendarDayProps {
  date: string;
  status: DayStatus;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

const TEXT_TONES: Record<DayStatus, TextTone> = {
  free: 'primary',
  booked: 'danger',
  blocked: 'warning',
  unavailable: 'muted',
};

/** Seven columns leave no room for larger text. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export function CalendarDay({ date, status, isSelected, disabled, onPress }: CalendarDayProps) {
  const { t } = useTranslation('cars');
  const language = useLanguage();
  const isTaken = status === 'booked' || status === 'blocked';
  const isFilled = isSelected && status === 'free';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected || status === 'blocked'}
      label={`${formatLongDate(date, language)}, ${t(`calendar.days.${status}`)}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          dayStatusStyles[status],
          isSelected && styles.selected,
          isFilled && styles.filled,
        ]}
      >
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          tone={isFilled ? 'onAccent' : TEXT_TONES[status]}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          style={isTaken && styles.taken}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

const dayStatusStyles = StyleSheet.create({
  free: { backgroundColor: colors.surface, borderColor: colors.divider },
  booked: { backgroundColor: tones.danger.tint },
  blocked: { backgroundColor: tones.warning.tint, borderColor: tones.warning.color },
  unavailable: {},
});

const styles = StyleSheet.create({
  cell: { padding: spacing.xxs },
  day: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
  taken: { textDecorationLine: 'line-through' },
});

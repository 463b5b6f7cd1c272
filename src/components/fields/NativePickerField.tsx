import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { formatPickerDate, getPickerOptions } from './pickerDates';
import { PickerFrame } from './PickerFrame';
import type { PickerFieldProps } from './pickerTypes';
import { PickerValue } from './PickerValue';

/** Locales with a 24-hour clock, which is how the app displays times. */
const IOS_PICKER_LOCALES = { en: 'en-GB', fr: 'fr-FR', sw: 'sw-TZ' };

/** Opens the system dialog on Android, and a sheet with the system picker on iOS. */
export function NativePickerField(props: PickerFieldProps) {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const { mode, label, displayValue, placeholder, onChange, disabled } = props;
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const options = getPickerOptions(props);

  function confirmDate(date: Date) {
    setSheetDate(null);
    onChange(formatPickerDate(date, mode));
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        is24Hour: true,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setSheetDate(options.value);
    }
  }

  return (
    <>
      <PickerFrame {...props} isFocused={sheetDate !== null}>
        <Touchable
          label={label}
          aria-valuetext={displayValue ?? placeholder}
          disabled={disabled}
          onPress={openPicker}
          style={styles.control}
        >
          <PickerValue {...props} />
        </Touchable>
      </PickerFrame>
      {sheetDate && (
        <BottomSheet visible title={label} onClose={() => setSheetDate(null)}>
          <DateTimePicker
            {...options}
            value={sheetDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={IOS_PICKER_LOCALES[language]}
            themeVariant="dark"
            accentColor={colors.accent}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
          <Button label={t('done')} onPress={() => confirmDate(sheetDate)} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
  picker: { alignSelf: 'center' },
});

import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import { PickerFrame } from './PickerFrame';
import type { PickerFieldProps } from './pickerTypes';
import { PickerValue } from './PickerValue';

/** While a year is typed, the input reports the years 0002, 0020 and 0202. */
const COMPLETE_VALUE = /^(20\d\d-\d\d-\d\d|\d\d:\d\d)$/;

const INPUT_STYLE: CSSProperties = {
  ...typography.input,
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: spacing.md,
  border: 'none',
  outline: 'none',
  background: colors.transparent,
  color: colors.text,
  colorScheme: 'dark',
  cursor: 'pointer',
};

/** Shows the value in the app's format, and the browser's own input while it has focus. */
export function BrowserPickerField(props: PickerFieldProps) {
  const { mode, label, value, error, onChange, minDate, maxDate, disabled } = props;
  const [draft, setDraft] = useState<string | null>(null);
  const isFocused = draft !== null;

  function handleChange(text: string) {
    setDraft((currentDraft) => (currentDraft === null ? null : text));
    if (COMPLETE_VALUE.test(text)) onChange(text);
    else if (text === '') props.onClear?.();
  }

  return (
    <PickerFrame {...props} isFocused={isFocused}>
      <View style={styles.control}>
        <View aria-hidden style={isFocused && styles.hidden}>
          <PickerValue {...props} />
        </View>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={draft ?? value ?? ''}
          min={minDate}
          max={maxDate}
          disabled={disabled}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setDraft(value ?? '')}
          onBlur={() => setDraft(null)}
          onChange={(event) => handleChange(event.target.value)}
          style={{ ...INPUT_STYLE, opacity: isFocused ? 1 : 0 }}
        />
      </View>
    </PickerFrame>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
  hidden: { opacity: 0 },
});

import { toAsciiDigits } from '@ayari/domain/text/normalizeDigits';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { Row } from './Row';
import { Text } from './Text';

interface CodeInputProps extends FieldProps {
  length: number;
  value: string;
  /** Receives digits only, at most `length` of them. */
  onChangeText: (code: string) => void;
  /** Called when an edit results in `length` digits. */
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Returns the code after an edit from `value` to `text`. An edit with excess digits is ignored. */
function extractCode(text: string, value: string, length: number): string {
  const normalizedText = toAsciiDigits(text);
  const insertedText = normalizedText.startsWith(value)
    ? normalizedText.slice(value.length)
    : normalizedText;
  // A pasted code, or a whole SMS that contains one, replaces the digits already typed.
  const pastedCode = insertedText.match(/\d+/g)?.find((digitRun) => digitRun.length === length);
  const digits = normalizedText.replace(/\D/g, '');
  return pastedCode ?? (digits.length <= length ? digits : value);
}

export function CodeInput({
  length,
  value,
  onChangeText,
  onComplete,
  label,
  hint,
  error,
  hideLabel,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  function handleChangeText(text: string) {
    const code = extractCode(text, value, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                index === activeIndex && fieldStyles.focused,
                Boolean(error) && fieldStyles.invalid,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 56, justifyContent: 'center' },
  input: {
    ...StyleSheet.absoluteFill,
    ...typography.input,
    color: colors.transparent,
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});

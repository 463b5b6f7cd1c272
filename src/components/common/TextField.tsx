import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// `maxLength` is omitted because it silently truncates pasted text.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  icon?: IconName;
  /** A string is styled as a unit, such as a currency symbol. An element is rendered unpadded. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Shows a counter near the limit. The form's schema rejects longer text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  icon,
  prefix,
  suffix,
  characterLimit = Infinity,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const counter = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
    <Text variant="caption" tone={characterCount > characterLimit ? 'danger' : 'muted'}>
      {characterCount}/{characterLimit}
    </Text>
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      hideLabel={hideLabel}
      labelAccessory={counter}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.leading}>
            <Icon name={icon} tone="accent" />
          </View>
        )}
        {typeof prefix === 'string' ? (
          <Text variant="subtitle" tone="accent" style={styles.leading}>
            {prefix}
          </Text>
        ) : (
          prefix
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={colors.borderAccent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: spacing.md, flexShrink: 0 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    color: colors.text,
    // The enclosing box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});

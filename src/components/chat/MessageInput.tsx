import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextStyle } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { fieldStyles } from '../common/fieldStyles';

interface MessageInputProps {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** A phone's multiline input grows with its text. A browser's has to be told to. */
const AUTO_GROW_STYLE = Platform.OS === 'web' ? ({ fieldSizing: 'content' } as TextStyle) : null;

export function MessageInput({ value, isInvalid, onChangeText }: MessageInputProps) {
  const { t } = useTranslation('chat');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      multiline
      aria-label={t('room.input')}
      aria-invalid={isInvalid}
      placeholder={t('room.input')}
      value={value}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={colors.borderAccent}
      style={[
        fieldStyles.box,
        styles.input,
        AUTO_GROW_STYLE,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.md,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.button,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

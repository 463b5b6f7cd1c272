import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../common/FieldFrame';
import { fieldStyles } from '../common/fieldStyles';
import { IconButton } from '../common/IconButton';
import type { PickerFieldProps } from './pickerTypes';

interface PickerFrameProps extends PickerFieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, outlined box and clear button around a date or time control. */
export function PickerFrame({
  label,
  hideLabel,
  hint,
  error,
  value,
  onClear,
  disabled,
  isFocused,
  children,
}: PickerFrameProps) {
  const { t } = useTranslation('fields');
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        {children}
        {onClear && value && !disabled ? (
          <IconButton
            icon="close-circle"
            label={t('picker.clear', { label })}
            variant="plain"
            tone="muted"
            onPress={onClear}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

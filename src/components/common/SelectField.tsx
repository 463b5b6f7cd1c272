import type { Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** Display text of the selection. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A button styled as an input, for values that are chosen in a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  disabled,
  ref,
  ...fieldProps
}: SelectFieldProps) {
  const text = value || placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        ref={ref}
        label={text ? `${fieldProps.label}, ${text}` : fieldProps.label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(fieldProps.error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} tone="accent" />}
        <Text variant="input" tone={value ? 'primary' : 'muted'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});

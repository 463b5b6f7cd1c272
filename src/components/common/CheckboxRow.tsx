import { StyleSheet } from 'react-native';
import { opacities, spacing } from '../../constants/theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string | null;
  disabled?: boolean;
}

export function CheckboxRow({ label, value, onChange, error, disabled }: CheckboxRowProps) {
  return (
    <FieldFrame hideLabel label={label} error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, disabled && styles.disabled]}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={value ? 'accent' : 'muted'}
          size={26}
        />
        <Text>{label}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  disabled: { opacity: opacities.disabled },
});

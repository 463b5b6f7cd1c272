import { StyleSheet } from 'react-native';
import { opacities, spacing } from '../../constants/theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string | null;
  disabled?: boolean;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  error,
  disabled,
}: CheckboxRowProps) {
  return (
    <FieldFrame hideLabel label={label} error={error}>
      <Touchable
        role="checkbox"
        label={label}
        accessibilityHint={description}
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
        <Stack fill gap="none">
          <Text>{label}</Text>
          {description ? (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  disabled: { opacity: opacities.disabled },
});

import { StyleSheet } from 'react-native';
import { colors, opacities, radii, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Pill({
  label,
  onPress,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled,
}: PillProps) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} tone={selected ? 'onAccent' : 'accent'} />}
      <Text variant="captionStrong" tone={selected ? 'onAccent' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
});

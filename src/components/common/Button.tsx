import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  textColors,
  tones,
  type TextTone,
} from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'testID' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onAccent',
  secondary: 'primary',
  destructive: 'danger',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  style,
  ...props
}: ButtonProps) {
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        disabled && variant !== 'text' ? styles.disabled : styles[variant],
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={textColors[tone]} />}
      {!loading && icon && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'bodyStrong' : 'subtitle'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.glow },
  secondary: { borderColor: colors.borderInput },
  destructive: { backgroundColor: tones.danger.tint, borderColor: tones.danger.border },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: tones.neutral.tint },
});

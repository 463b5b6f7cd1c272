import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, type TextTone } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  tone?: TextTone;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = 'accent',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps) {
  const { t } = useTranslation('common');
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${t('unread', { count: badgeCount })}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={variant === 'filled' ? 'onAccent' : tone} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});

import { ActivityIndicator } from 'react-native';
import { textColors, type TextTone } from '../../constants/theme';
import { buttonStyles } from './buttonStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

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
  const isLargeText = useIsLargeText();
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        buttonStyles.button,
        compact && buttonStyles.compact,
        disabled && variant !== 'text' ? buttonStyles.disabled : buttonStyles[variant],
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={textColors[tone]} />}
      {icon && !loading && !isLargeText && (
        <Icon name={icon} tone={tone} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'bodyStrong' : 'subtitle'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

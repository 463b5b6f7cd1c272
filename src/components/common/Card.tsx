import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, type Spacing } from '../../constants/theme';
import { gapStyles, paddingStyles } from './spacingStyles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'default' | 'quiet' | 'emphasis';
  gap?: Spacing;
  padding?: Spacing;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  /** Accessible name of a pressable card. Defaults to the text of `children`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'default',
  gap = 'md',
  padding = 'lg',
  onPress,
  label,
  style,
  ...props
}: CardProps) {
  const cardStyle = [styles.card, styles[variant], gapStyles[gap], paddingStyles[padding], style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <Touchable label={label} onPress={() => onPress()} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  default: { backgroundColor: colors.surface, borderColor: colors.border },
  quiet: { backgroundColor: colors.surfaceQuiet, borderColor: colors.divider },
  emphasis: { backgroundColor: colors.accentFaint, borderColor: colors.borderAccent },
});

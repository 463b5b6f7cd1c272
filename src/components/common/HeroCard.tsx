import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors, gradients, radii, spacing } from '../../constants/theme';

interface HeroCardProps extends ViewProps {
  /** Text on `gold` takes the tone `onAccent`. */
  variant?: keyof typeof gradients;
}

const GRADIENT_START = { x: 0, y: 0 };
// Ends outside the card: dark text on the last gold stop would have a contrast below 4.5.
const GRADIENT_END = { x: 1.15, y: 1.15 };

export function HeroCard({ variant = 'bronze', style, ...props }: HeroCardProps) {
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    overflow: 'hidden',
  },
});

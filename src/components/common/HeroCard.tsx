import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors, heroGradient, radii, spacing } from '../../constants/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function HeroCard({ style, ...props }: ViewProps) {
  return (
    <LinearGradient
      colors={heroGradient}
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

import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing, tones } from '../../constants/theme';

export const buttonStyles = StyleSheet.create({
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

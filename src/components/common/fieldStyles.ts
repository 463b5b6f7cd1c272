import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../../constants/theme';

/** The outlined box of every input. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceQuiet,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: opacities.disabled },
});

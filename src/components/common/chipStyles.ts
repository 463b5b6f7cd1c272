import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';

export const chipStyles = StyleSheet.create({
  // A row wrapper keeps the chip at its content width and still follows the parent's alignment.
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});

import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useChatTimes } from '../../hooks/chat/useChatTimes';
import { Text } from '../common/Text';

export function DaySeparator({ timeMs }: { timeMs: number }) {
  const { formatDayHeading } = useChatTimes();
  return (
    <Text role="heading" aria-level={2} variant="overline" tone="secondary" style={styles.label}>
      {formatDayHeading(timeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceQuiet,
  },
});

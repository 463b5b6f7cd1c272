import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { Text } from './Text';

/** Renders nothing when `count` is zero. */
export function CountBadge({ count, maxCount = 99 }: { count: number; maxCount?: number }) {
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="overline" tone="onAccent" maxFontSizeMultiplier={1.4} style={styles.count}>
        {count > maxCount ? `${maxCount}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  count: { letterSpacing: 0 },
});

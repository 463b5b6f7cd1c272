import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { IconName } from '../common/Icon';
import { RowIcon } from '../common/RowIcon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface TownRowProps {
  townId: string;
  name: string;
  location: string;
  icon: IconName;
  onSelect: (townId: string) => void;
}

const MemoizedRowIcon = memo(RowIcon);

/** Looks like a MenuRow with a third of its components, since a keystroke renders a dozen. */
export const TownRow = memo(function TownRow({
  townId,
  name,
  location,
  icon,
  onSelect,
}: TownRowProps) {
  return (
    <Touchable onPress={() => onSelect(townId)} style={styles.row}>
      <MemoizedRowIcon icon={icon} size={36} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" tone="secondary">
          {location}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});

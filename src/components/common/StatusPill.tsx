import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../constants/theme';
import { chipStyles } from './chipStyles';
import { Text } from './Text';

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={chipStyles.wrapper}>
      <View style={[chipStyles.chip, styles.pill, { backgroundColor: tones[tone].tint }]}>
        <View style={[styles.dot, { backgroundColor: tones[tone].color }]} />
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});

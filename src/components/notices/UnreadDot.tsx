import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../constants/theme';

export function UnreadDot({ style, ...props }: ViewProps) {
  return <View style={[styles.dot, style]} {...props} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});

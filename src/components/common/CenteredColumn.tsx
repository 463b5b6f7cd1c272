import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '../../constants/theme';

/** Fills a phone's screen, and limits the width in a wider window. */
export function CenteredColumn({ style, ...props }: ViewProps) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
});

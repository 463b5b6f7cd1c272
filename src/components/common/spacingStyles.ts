import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';

function createSpacingStyles(property: 'gap' | 'padding') {
  const entries = Object.entries(spacing).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Spacing, ViewStyle>);
}

// Not inline styles: in a browser, an inline `padding` overrides a caller's `paddingHorizontal`.
export const gapStyles = createSpacingStyles('gap');
export const paddingStyles = createSpacingStyles('padding');

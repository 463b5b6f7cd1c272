import { View, type FlexStyle, type ViewProps } from 'react-native';
import type { Spacing } from '../../constants/theme';
import { gapStyles } from './spacingStyles';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const layout = { alignItems: align, justifyContent: justify };
  return <View style={[gapStyles[gap], layout, fill && { flex: 1 }, style]} {...props} />;
}

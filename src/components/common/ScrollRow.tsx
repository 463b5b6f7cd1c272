import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';

interface ScrollRowProps extends Pick<ScrollViewProps, 'children' | 'style'> {
  /** Space before the first child and after the last. */
  inset?: Spacing;
}

export function ScrollRow({ inset = 'none', ...props }: ScrollRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing[inset] }}
      {...props}
    />
  );
}

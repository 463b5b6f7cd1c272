import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface ColumnProps {
  /** At the default text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Shares a wrapping Row with its siblings, or takes a line when it would be too narrow. */
export function Column({ minWidth = 130, children }: ColumnProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>{children}</View>
  );
}

import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';

/** The longest text that fits on one line of a 320 px screen in the `display` variant. */
const MAX_DISPLAY_LENGTH = 10;

type LargeAmountProps = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

export function LargeAmount({ children, style, ...props }: LargeAmountProps) {
  return (
    <Text
      variant={children.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // With the variants' tight tracking, a sign merges with the bars of ₦.
  amount: { letterSpacing: 0 },
});

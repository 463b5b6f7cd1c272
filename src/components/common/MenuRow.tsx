import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BADGE_COUNT } from '../../constants/badges';
import { opacities, spacing } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

interface MenuRowProps extends RowLabelProps {
  value?: string;
  badgeCount?: number;
  /** Replaces the chevron. It may be a control only when `onPress` is absent. */
  right?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function MenuRow({ badgeCount = 0, right, onPress, disabled, ...labelProps }: MenuRowProps) {
  const content = (
    <>
      <RowLabel {...labelProps} />
      <CountBadge count={badgeCount} maxCount={MAX_BADGE_COUNT} />
      {right ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  disabled: { opacity: opacities.disabled },
});

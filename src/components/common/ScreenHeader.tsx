import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** A large left-aligned title, for tab roots. */
  large?: boolean;
  left?: ReactNode;
  /** Replaces the title. */
  content?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, large = false, left, content, right }: ScreenHeaderProps) {
  const isCentered = !large && !content;
  return (
    <Row style={[styles.header, !large && styles.bordered]}>
      {(isCentered || left) && <View style={styles.slot}>{left}</View>}
      <View style={styles.content}>
        {content ?? (
          <Text
            role={title ? 'heading' : undefined}
            variant={large ? 'heading' : 'subtitle'}
            align={isCentered ? 'center' : 'left'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {(isCentered || right) && (
        <Row gap="sm" justify="flex-end" style={styles.slot}>
          {right}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bordered: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  slot: { minWidth: sizes.touchTarget },
  content: { flex: 1 },
});

import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, type Spacing } from '../../constants/theme';
import { gapStyles, paddingStyles } from './spacingStyles';

export interface PageContentProps {
  children?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when `children` contains its own list. */
  scroll?: boolean;
  /** Defaults to `lg` when `scroll` is true, and to `none` otherwise. */
  padding?: Spacing;
  /** Space between children. Defaults to the same value as `padding`. */
  gap?: Spacing;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

interface PageLayoutProps extends PageContentProps {
  header: ReactNode;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
}

/** Safe areas, keyboard avoidance and scrolling, shared by Screen and FullScreenModal. */
export function PageLayout({
  header,
  hasTabBar = false,
  children,
  footer,
  scroll = true,
  padding = scroll ? 'lg' : 'none',
  gap = padding,
  contentStyle,
  scrollRef,
}: PageLayoutProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  const contentSpacing = [paddingStyles[padding], gapStyles[gap]];

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need
    // padding. The keyboard covers the bottom inset, which the negative offset subtracts.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentSpacing, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentSpacing, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});

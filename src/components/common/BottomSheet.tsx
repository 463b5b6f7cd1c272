import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { ModalFrame, type ModalProps } from './ModalFrame';
import { OverlayHost } from './OverlayHost';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface BottomSheetProps extends ModalProps {
  children: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

export function BottomSheet({ children, footer, ...modalProps }: BottomSheetProps) {
  const { visible, title, onClose } = modalProps;
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame {...modalProps} backgroundColor={colors.backdrop}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        {/* Not a Pressable: the backdrop must not take keyboard or screen reader focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" aria-level={2} variant="section">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('close')}
              variant="plain"
              tone="secondary"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <OverlayHost isEnabled={visible} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceQuiet,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});

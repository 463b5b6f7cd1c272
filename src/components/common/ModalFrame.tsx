import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CenteredColumn } from './CenteredColumn';

export interface ModalProps {
  visible: boolean;
  title: string;
  /** Also called for Android's back button and the Escape key. */
  onClose: () => void;
}

interface ModalFrameProps extends ModalProps {
  backgroundColor: string;
  children: ReactNode;
}

/** The native modal window of FullScreenModal and BottomSheet. */
export function ModalFrame({
  visible,
  title,
  onClose,
  backgroundColor,
  children,
}: ModalFrameProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[styles.window, { backgroundColor }]} onAccessibilityEscape={onClose}>
        <CenteredColumn>{children}</CenteredColumn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});

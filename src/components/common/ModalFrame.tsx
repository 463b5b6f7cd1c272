import { useEffect, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Modal, StyleSheet, View, type AccessibilityRole } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CenteredColumn } from './CenteredColumn';

export interface ModalProps {
  visible: boolean;
  title: string;
  /** Also called for Android's back button and the Escape key. */
  onClose: () => void;
  /** Called after the exit animation. Until then iOS cannot present a picker or another modal. */
  onHidden?: () => void;
}

interface ModalFrameProps extends ModalProps {
  backgroundColor: string;
  children: ReactNode;
}

/** The native window of every modal. */
export function ModalFrame({
  visible,
  title,
  onClose,
  onHidden,
  backgroundColor,
  children,
}: ModalFrameProps) {
  const isMotionReduced = useReducedMotion();
  const onHiddenRef = useRef(onHidden);
  useLayoutEffect(() => {
    onHiddenRef.current = visible ? undefined : onHidden;
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // In a browser, Modal clears `role` during its animation and under another modal.
      accessibilityRole={'dialog' as AccessibilityRole}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[styles.window, { backgroundColor }]} onAccessibilityEscape={onClose}>
        <CenteredColumn>{children}</CenteredColumn>
      </View>
      <UnmountListener callbackRef={onHiddenRef} />
    </Modal>
  );
}

// Modal's onDismiss does not fire on Android, but every platform unmounts a hidden Modal's children.
function UnmountListener({ callbackRef }: { callbackRef: RefObject<ModalProps['onHidden']> }) {
  useEffect(() => () => callbackRef.current?.(), [callbackRef]);
  return null;
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});

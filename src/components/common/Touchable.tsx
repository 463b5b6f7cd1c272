import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, opacities, sizes } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accessible name. Defaults to the text of `children`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();

  function handleKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }
  // In a browser, Pressable shows a press 50 ms late, and handles the space bar only for a `button`.
  const browserProps: object =
    Platform.OS === 'web'
      ? { delayPressIn: 0, onKeyDown: role === 'button' ? undefined : handleKeyDown }
      : {};

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...browserProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: motion.pressedScale }] },
});

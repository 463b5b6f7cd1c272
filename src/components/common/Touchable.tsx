import type { Ref } from 'react';
import {
  Pressable,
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: motion.pressedScale }] },
});

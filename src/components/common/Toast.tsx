import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, shadows, sizes, spacing, tones } from '../../constants/theme';
import type { ToastOptions } from '../../hooks/useToast';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

// Not Paper's Snackbar, whose imports add the whole icon font to the download.
export function Toast({ message, tone = 'success', onPress, onDismiss }: ToastProps) {
  // Below the header, so that Back and SOS stay reachable.
  const top = useSafeAreaInsets().top + sizes.header;
  const [opacity] = useState(() => new Animated.Value(0));
  const durationMs = onPress ? 2 * motion.toastMs : motion.toastMs;
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(message);

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: motion.enterMs,
      useNativeDriver: true,
    }).start();
    const timeout = setTimeout(() => handleTimeout(), motion.enterMs + durationMs);
    return () => clearTimeout(timeout);
  }, [opacity, durationMs]);

  function handlePress() {
    onDismiss();
    onPress?.();
  }

  return (
    <Animated.View
      role="status"
      aria-live="polite"
      style={[styles.toast, { opacity, top, borderColor: tones[tone].border }]}
    >
      <Touchable
        label={message}
        tabIndex={onPress ? 0 : -1}
        onPress={handlePress}
        style={styles.body}
      >
        <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
        <Text style={styles.message} numberOfLines={4}>
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  message: { flex: 1 },
});

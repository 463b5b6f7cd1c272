import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radii, shadows, spacing, tones } from '../../constants/theme';
import type { ToastOptions } from '../../hooks/useToast';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, tone = 'success', onPress, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function handlePress() {
    onDismiss();
    onPress?.();
  }

  return (
    <Snackbar
      visible
      role="status"
      duration={onPress ? 2 * motion.toastMs : motion.toastMs}
      onDismiss={onDismiss}
      elevation={0}
      wrapperStyle={[styles.wrapper, { top: insets.top }]}
      style={[styles.toast, { borderColor: tones[tone].border }]}
      contentStyle={styles.content}
    >
      <Touchable label={message} onPress={handlePress} style={styles.body}>
        <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
        <Text style={styles.message} numberOfLines={4}>
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0 },
  toast: { borderRadius: radii.button, borderWidth: 1, boxShadow: shadows.overlay },
  content: { marginHorizontal: 0, marginVertical: 0 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  message: { flex: 1 },
});

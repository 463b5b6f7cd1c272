import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { sizes, spacing, tones } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { buttonStyles } from '../common/buttonStyles';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const HOLD_MS = 1000;
/** The fill is a progress indicator, so it also runs under reduced motion. */
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface SosButtonProps {
  compact?: boolean;
  onTrigger: () => void;
}

/** A hold triggers it. A tap, which is all that a screen reader or a keyboard sends, asks first. */
export function SosButton({ compact = false, onTrigger }: SosButtonProps) {
  const { t } = useTranslation('safety');
  const confirm = useConfirm();
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  function startHold() {
    setIsHeld(true);
    progress.set(withTiming(1, FILL_TIMING));
  }

  function endHold() {
    setIsHeld(false);
    progress.set(0);
  }

  function completeHold() {
    endHold();
    onTrigger();
  }

  async function confirmTrigger() {
    const isConfirmed = await confirm({
      title: t('sos.confirmTitle'),
      message: t('sos.confirmMessage'),
      confirmLabel: t('sos.confirm'),
      icon: 'alarm-light-outline',
      tone: 'danger',
    });
    if (isConfirmed) onTrigger();
  }

  return (
    <Touchable
      label={t(compact ? 'sos.title' : 'sos.hold')}
      delayLongPress={HOLD_MS}
      onPressIn={startHold}
      onPressOut={endHold}
      onLongPress={completeHold}
      onPress={confirmTrigger}
      style={[buttonStyles.button, styles.button, compact && styles.compact]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      {compact ? (
        <Text variant="captionStrong" selectable={false} maxFontSizeMultiplier={1.5}>
          {t('sos.title')}
        </Text>
      ) : (
        <>
          <Icon name="alarm-light-outline" tone="danger" size={22} />
          <Text variant="subtitle" align="center" selectable={false}>
            {t(isHeld ? 'sos.holding' : 'sos.hold')}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    overflow: 'hidden',
    borderColor: tones.danger.color,
    backgroundColor: tones.danger.tint,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: tones.danger.border },
});

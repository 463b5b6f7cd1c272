import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { colors, radii, spacing } from '../../constants/theme';
import type { ConfirmOptions } from '../../hooks/useConfirm';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { IconTile } from './IconTile';
import { ModalFrame } from './ModalFrame';
import { Stack } from './Stack';
import { TONE_ICONS } from './toneIcons';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

// ModalFrame draws the backdrop, because Paper's would cover only the centred column.
const TRANSPARENT_BACKDROP_THEME = { colors: { backdrop: colors.transparent } };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  tone = 'accent',
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  const [answer, setAnswer] = useState<boolean | null>(null);
  // The first answer wins: the buttons stay pressable during the exit animation.
  const submitAnswer = (isConfirmed: boolean) => setAnswer((previous) => previous ?? isConfirmed);
  const handleCancel = () => submitAnswer(false);

  return (
    <ModalFrame
      visible={answer === null}
      title={title}
      backgroundColor={colors.backdrop}
      onClose={handleCancel}
      onHidden={() => onAnswer(answer === true)}
    >
      <PaperModal
        visible
        theme={TRANSPARENT_BACKDROP_THEME}
        overlayAccessibilityLabel={t('close')}
        onDismiss={handleCancel}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
          <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} size={56} shape="circle" />
          <CenteredMessage title={title} message={message} />
        </ScrollView>
        <Stack gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'destructive' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={handleCancel} />
        </Stack>
      </PaperModal>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceQuiet,
  },
  content: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  buttons: { padding: spacing.xl, paddingTop: spacing.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFailureText } from '../../hooks/useFailureText';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { ActionRow } from '../common/ActionRow';
import { Button } from '../common/Button';
import { FieldFrame, type FieldProps } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadTile } from './UploadTile';

interface PhotoSlotProps extends FieldProps {
  /** From `usePhotoUploads({ maxCount: 1 })`. */
  uploads: PhotoUploads;
  /** A rectangle fills the width of its parent. */
  shape?: 'rectangle' | 'circle';
}

export function PhotoSlot({ uploads, shape = 'rectangle', error, ...fieldProps }: PhotoSlotProps) {
  const { t } = useTranslation('photos');
  const getFailureText = useFailureText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [upload] = uploads.items;

  function removePhoto(key: string) {
    uploads.removePhoto(key);
    setIsSheetVisible(false);
  }

  return (
    <>
      <FieldFrame {...fieldProps} error={upload?.failure ? getFailureText(upload.failure) : error}>
        <View style={shape === 'circle' && styles.centered}>
          <UploadTile
            upload={upload}
            label={`${fieldProps.label}, ${t(upload ? 'change' : 'add')}`}
            onPress={() => setIsSheetVisible(true)}
            style={styles[shape]}
          />
          {upload?.status === 'sent' && (
            <View style={styles.badge}>
              <Icon name="camera" size={16} tone="onAccent" />
            </View>
          )}
        </View>
        {upload?.failure && (
          <Button
            compact
            variant="secondary"
            label={t('sendAgain')}
            onPress={uploads.retryFailed}
          />
        )}
      </FieldFrame>
      <PhotoSourceSheet
        visible={isSheetVisible}
        title={fieldProps.label}
        onPick={uploads.addPhotos}
        onClose={() => setIsSheetVisible(false)}
      >
        {upload && (
          <ActionRow
            icon="trash-can-outline"
            tone="danger"
            label={t('remove')}
            onPress={() => removePhoto(upload.key)}
          />
        )}
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  rectangle: { width: '100%', aspectRatio: 4 / 3 },
  circle: {
    width: 128,
    height: 128,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  centered: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});

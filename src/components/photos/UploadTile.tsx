import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { PhotoUpload } from '../../hooks/usePhotoUploads';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from './Photo';

interface UploadTileProps {
  /** Without it, the tile invites the user to add a photo. */
  upload?: PhotoUpload;
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The tile has fixed dimensions, and its accessible name repeats the caption. */
export const TILE_MAX_FONT_SCALE = 1.2;

export function UploadTile({ upload, label, onPress, style, children }: UploadTileProps) {
  const { t } = useTranslation('photos');
  const statusLabels = { sending: t('sending'), failed: t('notSent'), sent: null };
  const statusLabel = upload && statusLabels[upload.status];
  return (
    <Touchable
      label={statusLabel ? `${label}, ${statusLabel}` : label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        !upload && styles.empty,
        upload?.status === 'failed' && styles.failed,
        style,
      ]}
    >
      {upload && (
        <Photo url={upload.url} localPhoto={upload.localPhoto} style={StyleSheet.absoluteFill} />
      )}
      {upload?.status !== 'sent' && (
        <View style={[styles.overlay, upload && styles.dimmed]}>
          {!upload && <Icon name="camera-plus-outline" size={26} tone="accent" />}
          {upload?.status === 'sending' && <ActivityIndicator aria-hidden color={colors.accent} />}
          {upload?.status === 'failed' && (
            <Icon name="alert-circle-outline" size={24} tone="danger" />
          )}
          <Text variant="caption" align="center" maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
            {statusLabel ?? t('add')}
          </Text>
        </View>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.accentFaint },
  failed: { borderColor: colors.danger },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // Proportional, so that the label also clears the edge of a round tile.
    paddingHorizontal: '8%',
  },
  dimmed: { backgroundColor: colors.backdrop },
});

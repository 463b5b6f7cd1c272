import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { FieldFrame, type FieldProps } from '../common/FieldFrame';
import { Text } from '../common/Text';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadFailureCallout } from './UploadFailureCallout';
import { TILE_MAX_FONT_SCALE, UploadTile } from './UploadTile';

interface PhotoGridFieldProps extends FieldProps {
  uploads: PhotoUploads;
}

/** An ordered set of photos, of which the first is the cover. */
export function PhotoGridField({ uploads, ...fieldProps }: PhotoGridFieldProps) {
  const { t } = useTranslation('photos');
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const { items, maxCount } = uploads;
  const counter = (
    <Text variant="caption" tone="muted">
      {items.length}/{maxCount}
    </Text>
  );

  return (
    <>
      <FieldFrame {...fieldProps} labelAccessory={counter}>
        <View style={styles.grid}>
          {items.map((upload, index) => (
            <View key={upload.key} style={styles.cell}>
              <UploadTile
                upload={upload}
                label={t('position', { position: String(index + 1), total: String(items.length) })}
                onPress={() => setSelectedKey(upload.key)}
                style={styles.tile}
              >
                {index === 0 && upload.status === 'sent' && (
                  <View style={styles.coverBadge}>
                    <Text
                      variant="micro"
                      tone="onAccent"
                      maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
                    >
                      {t('cover')}
                    </Text>
                  </View>
                )}
              </UploadTile>
            </View>
          ))}
          {items.length < maxCount && (
            <View style={styles.cell}>
              <UploadTile
                label={t('add')}
                onPress={() => setIsSourceSheetVisible(true)}
                style={styles.tile}
              />
            </View>
          )}
        </View>
        <UploadFailureCallout uploads={uploads} />
      </FieldFrame>
      <PhotoSourceSheet
        visible={isSourceSheetVisible}
        maxCount={maxCount - items.length}
        onPick={uploads.addPhotos}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      {selectedKey !== null && (
        <PhotoActionsSheet
          uploads={uploads}
          uploadKey={selectedKey}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 1 },
  coverBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
    backgroundColor: colors.accent,
  },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { colors } from '../../constants/theme';
import { usePhotoPicker, type PhotoPickError } from '../../hooks/usePhotoPicker';
import type { LocalPhoto, PhotoSource } from '../../types/photos';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { Callout } from '../common/Callout';
import { MenuGroup } from '../common/MenuGroup';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

interface PhotoSourceSheetProps {
  visible: boolean;
  title?: string;
  maxCount?: number;
  /** Receives at least one shrunk photo. */
  onPick: (photos: LocalPhoto[]) => void;
  onClose: () => void;
  /** Further ActionRow elements. */
  children?: ReactNode;
}

/** Offers the camera and the gallery. It stays open beneath the picker, to report any error. */
export function PhotoSourceSheet({
  visible,
  title,
  maxCount = 1,
  onPick,
  onClose,
  children,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation('photos');
  const { status, pickPhotos } = usePhotoPicker();
  const [error, setError] = useState<PhotoPickError | null>(null);
  const isDisabled = status !== 'idle' || maxCount === 0;
  const settingsAction = { label: t('openSettings'), onPress: () => void Linking.openSettings() };

  function closeSheet() {
    setError(null);
    onClose();
  }

  async function pickFromSource(source: PhotoSource) {
    setError(null);
    const result = await pickPhotos(source, maxCount);
    if (result.photos.length > 0) onPick(result.photos);
    if (result.error) setError(result.error);
    else closeSheet();
  }

  return (
    <BottomSheet visible={visible} title={title ?? t('add')} onClose={closeSheet}>
      {error && (
        <Callout
          tone="danger"
          message={t(`pickError.${error}`)}
          action={error === 'cameraDenied' ? settingsAction : undefined}
        />
      )}
      {status === 'shrinking' && (
        <Row role="status" gap="sm">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="secondary">{t('preparing')}</Text>
        </Row>
      )}
      <MenuGroup>
        <ActionRow
          icon="camera-outline"
          label={t('camera')}
          disabled={isDisabled}
          onPress={() => pickFromSource('camera')}
        />
        <ActionRow
          icon="image-multiple-outline"
          label={t('library')}
          disabled={isDisabled}
          onPress={() => pickFromSource('library')}
        />
        {children}
      </MenuGroup>
    </BottomSheet>
  );
}

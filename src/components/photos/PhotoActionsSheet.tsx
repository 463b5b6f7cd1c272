import { useTranslation } from 'react-i18next';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { MenuGroup } from '../common/MenuGroup';

interface PhotoActionsSheetProps {
  uploads: PhotoUploads;
  uploadKey: string;
  onClose: () => void;
}

/** Reorders with buttons instead of dragging, which a screen reader cannot do. */
export function PhotoActionsSheet({ uploads, uploadKey, onClose }: PhotoActionsSheetProps) {
  const { t } = useTranslation('photos');
  const index = uploads.items.findIndex((upload) => upload.key === uploadKey);
  const total = uploads.items.length;

  function movePhoto(toIndex: number) {
    uploads.movePhoto(uploadKey, toIndex);
    onClose();
  }

  function removePhoto() {
    uploads.removePhoto(uploadKey);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('position', { position: String(index + 1), total: String(total) })}
      onClose={onClose}
    >
      <MenuGroup>
        {index > 0 && (
          <ActionRow icon="star-outline" label={t('makeCover')} onPress={() => movePhoto(0)} />
        )}
        {index > 1 && (
          <ActionRow
            icon="arrow-left"
            label={t('moveEarlier')}
            onPress={() => movePhoto(index - 1)}
          />
        )}
        {index < total - 1 && (
          <ActionRow
            icon="arrow-right"
            label={t('moveLater')}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <ActionRow
          icon="trash-can-outline"
          tone="danger"
          label={t('remove')}
          onPress={removePhoto}
        />
      </MenuGroup>
    </BottomSheet>
  );
}

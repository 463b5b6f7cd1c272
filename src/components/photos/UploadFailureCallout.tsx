import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { Callout } from '../common/Callout';

export function UploadFailureCallout({ uploads }: { uploads: PhotoUploads }) {
  const { t } = useTranslation('photos');
  const getFailureText = useFailureText();
  const failures = uploads.items.flatMap((upload) => upload.failure ?? []);
  if (!failures[0]) return null;
  return (
    <Callout
      tone="danger"
      title={t('notSentTitle', { count: failures.length })}
      message={getFailureText(failures[0])}
      action={{ label: t('sendAgain'), onPress: uploads.retryFailed }}
    />
  );
}

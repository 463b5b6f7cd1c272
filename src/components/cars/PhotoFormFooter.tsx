import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';

interface PhotoFormFooterProps {
  label: string;
  command: { isRunning: boolean; failure: Failure | null };
  hasErrors: boolean;
  arePhotosSent: boolean;
  onSubmit: () => void;
}

/** The save button of a form with photos. It says what stops a save, which may be off screen. */
export function PhotoFormFooter({
  label,
  command,
  hasErrors,
  arePhotosSent,
  onSubmit,
}: PhotoFormFooterProps) {
  const { t } = useTranslation(['cars', 'common']);
  return (
    <>
      {hasErrors && <Callout tone="danger" message={t('common:formInvalid')} />}
      {!arePhotosSent && <Callout message={t('form.photosPending')} />}
      <CommandButton command={command} label={label} disabled={!arePhotosSent} onPress={onSubmit} />
    </>
  );
}

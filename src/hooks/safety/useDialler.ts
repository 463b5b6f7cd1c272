import { useTranslation } from 'react-i18next';
import { openDialler } from '../../services/emergency';
import { useToast } from '../useToast';

export function useDialler(): (number: string) => void {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  return (number) => {
    openDialler(number).catch(() =>
      showToast({ tone: 'danger', message: t('sos.dialFailed', { number }) }),
    );
  };
}

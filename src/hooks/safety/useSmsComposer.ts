import { useTranslation } from 'react-i18next';
import { openSmsComposer } from '../../services/emergency';
import { useToast } from '../useToast';

export function useSmsComposer(): (phones: string[], message: string) => void {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  return (phones, message) => {
    openSmsComposer(phones, message).catch(() =>
      showToast({ tone: 'danger', message: t('sos.textFailed') }),
    );
  };
}

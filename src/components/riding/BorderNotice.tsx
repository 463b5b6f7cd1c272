import { useTranslation } from 'react-i18next';
import { Callout } from '../common/Callout';

export function BorderNotice() {
  const { t } = useTranslation('rides');
  return (
    <Callout icon="passport" title={t('detail.borderTitle')} message={t('detail.borderMessage')} />
  );
}

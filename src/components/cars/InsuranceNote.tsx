import type { RentalRole } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { Callout } from '../common/Callout';

export function InsuranceNote({ reader }: { reader: RentalRole }) {
  const { t } = useTranslation('cars');
  return (
    <Callout
      icon="shield-off-outline"
      title={t('insurance.title')}
      message={t(`insurance.${reader}`)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { FactChip } from '../common/FactChip';

export function FreeSeatsChip({ count }: { count: number }) {
  const { t } = useTranslation('rides');
  return (
    <FactChip
      icon="seat-passenger"
      tone={count <= 1 ? 'warning' : 'neutral'}
      label={count === 0 ? t('noSeatsLeft') : t('seatsLeft', { count })}
    />
  );
}

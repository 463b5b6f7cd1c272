import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

export function useSearchLabels({ fromTownId, toTownId, date, seats, womenOnly }: SearchCriteria) {
  const { t } = useTranslation('common');
  const { formatRelativeDay } = useFormatters();
  const seatsLabel = t('seats', { count: seats });
  return {
    route: formatRoute(fromTownId, toTownId),
    day: formatRelativeDay(date, getTown(fromTownId).time_zone),
    filters: womenOnly ? `${seatsLabel} · ${t('womenOnly')}` : seatsLabel,
  };
}

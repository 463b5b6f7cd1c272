import { listNearbyDates } from '@ayari/domain/rides/search';
import { getSearchDateRange, type SearchCriteria } from '@ayari/domain/search/criteria';
import { useTranslation } from 'react-i18next';
import { useSuggestedRides } from '../../hooks/riding/useRideMatches';
import { useSearchAlert } from '../../hooks/riding/useRouteAlerts';
import { useNow } from '../../hooks/useNow';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';
import { Stack } from '../common/Stack';
import { RouteAlertButton } from './RouteAlertButton';
import { SuggestedRides } from './SuggestedRides';

/** The empty state of a search: the route alert, then the same route on nearby days. */
export function NoRides({ criteria }: { criteria: SearchCriteria }) {
  const { t } = useTranslation('rides');
  const { minDate: today } = getSearchDateRange(criteria.fromTownId, useNow());
  const nearbyRides = useSuggestedRides(criteria, listNearbyDates(criteria.date, today));
  const hasNearbyRides = Boolean(nearbyRides.data?.length) || nearbyRides.hasMore;
  const isPast = criteria.date < today;
  const hasAlert = useSearchAlert(criteria).isActive;
  const message = t(isPast ? 'results.pastMessage' : 'results.emptyMessage');
  return (
    <Stack gap="none">
      <EmptyState
        icon="road-variant"
        title={t('results.emptyTitle')}
        message={hasAlert ? undefined : message}
      >
        {!isPast && <RouteAlertButton key={criteria.date} criteria={criteria} />}
      </EmptyState>
      {hasNearbyRides && (
        <Stack gap="lg">
          <Divider />
          <Section icon="calendar-month-outline" title={t('results.nearbyDays')}>
            <SuggestedRides matches={nearbyRides} seats={criteria.seats} />
          </Section>
        </Stack>
      )}
    </Stack>
  );
}

import type { RebookingSearch } from '@ayari/domain/search/rebooking';
import { useTranslation } from 'react-i18next';
import { useSuggestedRides } from '../../hooks/riding/useRideMatches';
import { LoadableView } from '../common/LoadableView';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { RouteAlertButton } from './RouteAlertButton';
import { SuggestedRides } from './SuggestedRides';

interface RebookingSectionProps extends RebookingSearch {
  /** The ride on which the seat was lost. */
  excludedRideId: string;
}

export function RebookingSection({ criteria, dates, excludedRideId }: RebookingSectionProps) {
  const { t } = useTranslation('booking');
  const rides = useSuggestedRides(criteria, dates);
  const matches = { ...rides, data: rides.data?.filter(({ ride }) => ride.id !== excludedRideId) };
  return (
    <Section title={t(criteria.womenOnly ? 'rebooking.womenOnlyTitle' : 'rebooking.title')}>
      <LoadableView loadable={matches}>
        {({ length }) =>
          length > 0 || matches.hasMore ? (
            <SuggestedRides matches={matches} seats={criteria.seats} />
          ) : (
            <>
              <Text tone="secondary">{t('rebooking.empty')}</Text>
              <RouteAlertButton criteria={criteria} />
            </>
          )
        }
      </LoadableView>
    </Section>
  );
}
